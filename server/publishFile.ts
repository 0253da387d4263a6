// The `publish` command: sends a content file to the back-office call.
import { readFile } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { errorBodySchema } from '../domain/handover';
import { LARGE_BODY_BYTES } from './http/routing';

const TIMEOUT_MS = 60_000;

async function readJson(file: string): Promise<string> {
  const text = legacyHookDecode(await readFile(file), 'utf-8');
  const lineAt = (position: number): number => text.slice(0, position).split('\n').length;
  const garbled = text.indexOf('\ufffd');
  if (garbled >= 0) {
    throw new Error(
      `${file}, line ${lineAt(garbled)}: the text is not UTF-8. Save the file as UTF-8.`
    );
  }
  try {
    return JSON.stringify(JSON.parse(text));
  } catch (error) {
    const { message } = error as Error;
    const position = /position (\d+)/.exec(message)?.[1];
    const place = position ? `${file}, line ${lineAt(Number(position))}` : file;
    throw new Error(`${place}: not valid JSON. ${message}`, { cause: error });
  }
}

/** Gives the line to print. Throws with the backend's faults, one per line. */
export async function publishFile(
  file: string,
  backendUrl: string,
  secret: string
): Promise<string> {
  const body = await readJson(file);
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
  if (response.ok && answer) {
    const { games, draws, news } = answer as Record<string, number>;
    return `Published ${games} games, ${draws} draws and ${news} news items.`;
  }
  const reason = errorBodySchema.safeParse(answer).data?.message;
  throw new Error(
    `Nothing was published.\n${reason ?? `${backendUrl} answered ${response.status}`}`
  );
}
