// The `publish` command: sends a content file to the back-office call.
import { readFile } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { errorBodySchema } from '../domain/common/errorBody';
import { LARGE_BODY_BYTES } from './http/routing';

const TIMEOUT_MS = 60_000;

async function readJson(file: string): Promise<unknown> {
  const text = legacyHookDecode(await readFile(file), 'utf-8');
  const lineAt = (position: number): number => text.slice(0, position).split('\n').length;
  const garbled = text.indexOf('\ufffd');
  if (garbled >= 0) {
    throw new Error(
      `${file}, line ${lineAt(garbled)}: the text is not UTF-8. Save the file as UTF-8.`
    );
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as Error;
    const position = /position (\d+)/.exec(message)?.[1];
    const place = position ? `${file}, line ${lineAt(Number(position))}` : file;
    throw new Error(`${place}: not valid JSON. ${message.replace(/\s+/g, ' ')}`, { cause: error });
  }
}

interface PublishOptions {
  dryRun?: boolean;
  corrections?: string[];
}

function bodyOf(content: unknown, file: string, { dryRun, corrections }: PublishOptions): string {
  if (typeof content !== 'object' || content === null || Array.isArray(content)) {
    throw new Error(`${file}: put the records into {"games": […], "draws": […], "news": […]}`);
  }
  const named = (content as { corrections?: unknown }).corrections ?? [];
  return JSON.stringify({
    ...content,
    ...(dryRun && { dryRun }),
    ...(corrections && { corrections: [named, corrections].flat() }),
  });
}

function summaryOf(answer: object): string {
  const { games, draws, news, changes } = answer as Record<string, number> & { changes?: string[] };
  if (!changes) return `Published ${games} games, ${draws} draws and ${news} news items.`;
  const lines = changes.length > 0 ? changes : ['Nothing would change.'];
  return [...lines, 'This was a dry run. Nothing was published.'].join('\n');
}

/** Gives the text to print. Throws with the backend's faults, one per line. */
export async function publishFile(
  file: string,
  { url: backendUrl, secret }: { url: string; secret: string },
  options: PublishOptions
): Promise<string> {
  const body = bodyOf(await readJson(file), file, options);
  if (Buffer.byteLength(body) > LARGE_BODY_BYTES) {
    throw new Error(
      `${file} holds more than ${LARGE_BODY_BYTES / 2 ** 20} MB. Split it into several files.`
    );
  }
  const response = await fetch(`${backendUrl}/backoffice/content`, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new Error(`No answer from ${backendUrl}. Check BACKEND_URL.`, { cause: error });
  });
  const answer: unknown = await response.json().catch(() => null);
  if (response.ok && answer) return summaryOf(answer);
  const reason = errorBodySchema.safeParse(answer).data?.message;
  throw new Error(
    `Nothing was published.\n${reason ?? `${backendUrl} answered ${response.status}`}`
  );
}
