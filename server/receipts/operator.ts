// One look-up of a play order at the operator, and the ways in which it can fail.
import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';

import type { SoldOrder } from '../../domain/orders/receipt';
import { HttpError } from '../http/httpError';
import type { BackendSettings } from '../settings';
import { orderAnswerSchema, soldOrderOf } from './orderAnswer';

const MAX_ANSWER_BYTES = 256 * 1024;

const FAILURES = {
  timeout: 'gave no answer in time',
  abandoned: 'had not answered when the last caller left',
  unreachable: 'cannot be reached',
  secretRefused: "refused the backend's secret",
  unexpectedStatus: 'answered with an unexpected status',
  foreignNotFound: 'answered 404 with neither JSON nor an empty body',
  tooLarge: `answered with more than ${MAX_ANSWER_BYTES} bytes`,
  notJson: 'did not answer in JSON',
  invalidOrder: 'described the order wrongly',
  notEvaluable: 'described an order that cannot be evaluated',
};

/** It goes to the log, so it never holds anything that the operator or the player wrote. */
interface FailureDetail {
  status?: number;
  code?: string;
  field?: string;
  problem?: string;
}

export function operatorFailure(cause: keyof typeof FAILURES, detail?: FailureDetail): HttpError {
  const refusal = new HttpError(502, 'operatorFailed', `The operator's system ${FAILURES[cause]}`);
  refusal.logged = { cause, ...detail };
  return refusal;
}

export type OperatorAccess = Pick<BackendSettings, 'OPERATOR_API_URL' | 'OPERATOR_SECRET'>;

/** Not `fetch`, whose streams outlive each slow look-up and fill the heap on a draw night. */
function responseTo(url: URL, options: RequestOptions): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    options.signal?.throwIfAborted();
    const request = (url.protocol === 'https:' ? https : http).get(url, options, resolve);
    let isAnswered = false;
    request.once('response', () => (isAnswered = true));
    request.on('error', (error: NodeJS.ErrnoException) => {
      // The operator closed an idle connection just as it was used again.
      const wasStale = request.reusedSocket && !isAnswered && error.code === 'ECONNRESET';
      if (wasStale) resolve(responseTo(url, options));
      else reject(error);
    });
  });
}

async function readText(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  // Leaving the loop early cancels the download.
  for await (const chunk of response as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    if (bytes > MAX_ANSWER_BYTES)
      throw operatorFailure('tooLarge', { status: response.statusCode });
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

async function ask(
  access: OperatorAccess,
  orderNumber: string,
  signal: AbortSignal
): Promise<{ status: number; text: string }> {
  try {
    const url = new URL(`${access.OPERATOR_API_URL}/orders/${orderNumber}`);
    const response = await responseTo(url, {
      headers: {
        authorization: `Bearer ${access.OPERATOR_SECRET}`,
        accept: 'application/json',
        'accept-encoding': 'identity',
        'user-agent': 'lottery-companion',
      },
      signal,
    });
    return { status: response.statusCode as number, text: await readText(response) };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if (signal.aborted)
      throw operatorFailure(signal.reason === 'abandoned' ? 'abandoned' : 'timeout');
    throw operatorFailure('unreachable', { code: (error as NodeJS.ErrnoException).code });
  }
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null for an order that the operator does not know. */
export async function lookUpOrder(
  access: OperatorAccess,
  orderNumber: string,
  deadline: AbortSignal
): Promise<SoldOrder | null> {
  const { status, text } = await ask(access, orderNumber, deadline);
  const json = jsonIn(text);
  if (status === 404) {
    // A proxy's error page says nothing about the order.
    if (json === undefined && text.trim()) throw operatorFailure('foreignNotFound');
    return null;
  }
  if (status === 401 || status === 403) throw operatorFailure('secretRefused', { status });
  if (status >= 300) throw operatorFailure('unexpectedStatus', { status });
  if (json === undefined) throw operatorFailure('notJson');
  const { data, error } = orderAnswerSchema.safeParse(json);
  if (!error) return soldOrderOf(data);
  const [{ path, message }] = error.issues;
  throw operatorFailure('invalidOrder', { field: path.join('.'), problem: message });
}
