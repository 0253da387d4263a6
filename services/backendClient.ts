// The app's calls to its backend. Every answer is validated before it is used.
import {
  create as createAxios,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type * as z from 'zod';

import {
  handoverCreatedSchema,
  handoverRefusalSchema,
  handoverStateSchema,
  type HandoverCreated,
  type HandoverRequest,
  type ItemProblem,
} from '../domain/basket/handover';
import type { BackendAnswer } from '../domain/basket/settlement';
import { backendTimeSchema } from '../domain/common/backendTime';
import { errorBodySchema } from '../domain/common/errorBody';
import { isConsistent } from '../domain/orders/answerConsistency';
import {
  receiptAnswerSchema,
  type CheckSource,
  type ReceiptAnswer,
} from '../domain/orders/receipt';
import { logFailure, type FailureEvent } from './log';

const DEADLINE_MS = 10_000;
/** A full round of slips is over a megabyte, which a slow uplink needs longer for. */
const EXTRA_MS_PER_SLIP = 50;

export type CreateResult =
  | { kind: 'created'; handover: HandoverCreated }
  | { kind: 'problems'; problems: ItemProblem[] }
  | { kind: 'failed'; reason: 'noAnswer' | 'busy' | 'rejected' };

export type CheckResult =
  | { kind: 'answered'; answer: ReceiptAnswer }
  | { kind: 'busy'; retryAfterMs: number }
  | { kind: 'failed' };

/** No call throws. Undefined stands for a timeout, a refusal or an answer that is not valid. */
export interface BackendClient {
  fetchFeed: <T>(path: string, schema: z.ZodType<T>) => Promise<T | undefined>;
  fetchTime: () => Promise<number | undefined>;
  checkReceipt: (orderNumber: string, source: CheckSource) => Promise<CheckResult>;
  createHandover: (key: string, request: HandoverRequest) => Promise<CreateResult>;
  askHandover: (id: string, options: { cancel: boolean }) => Promise<BackendAnswer>;
}

interface Reply {
  /** 0 when nothing came back. */
  status: number;
  data?: unknown;
  headers?: Record<string, unknown>;
  /** Why nothing came back. */
  error?: unknown;
}

/** The wait that a busy backend asks for. A proxy in front of it may give a date instead of seconds. */
function retryAfterMs({ status, headers }: Reply): number | undefined {
  const value = headers?.['retry-after'];
  if ((status !== 429 && status !== 503) || typeof value !== 'string') return undefined;
  const wait = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return wait > 0 ? wait : 0;
}

/** For a refusal that the caller expects. Undefined if the reply is anything else. */
function refusalIn<T>(
  { status, data }: Reply,
  expected: number,
  schema: z.ZodType<T>
): T | undefined {
  return status === expected ? schema.safeParse(data).data : undefined;
}

/** The body of a successful reply. For any other it logs the cause, and gives undefined. */
function read<T>(
  event: FailureEvent,
  reply: Reply,
  expected: number,
  schema: z.ZodType<T>
): T | undefined {
  const { status, data, error } = reply;
  if (status !== expected) {
    logFailure(event, error ?? { status, code: errorBodySchema.safeParse(data).data?.code });
    return undefined;
  }
  const body = schema.safeParse(data);
  if (!body.success) logFailure(event, body.error);
  return body.data;
}

export function backendClient(baseURL: string, adapter?: AxiosAdapter): BackendClient {
  // Set up at the first call, which comes after the first screen.
  let http: AxiosInstance | undefined;

  // axios's own timeout only measures silence on some platforms, so a signal sets the deadline.
  async function send(
    request: AxiosRequestConfig,
    deadlineMs: number = DEADLINE_MS
  ): Promise<Reply> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), deadlineMs);
    try {
      http ??= createAxios({ baseURL, validateStatus: null, ...(adapter && { adapter }) });
      return await http.request({ ...request, signal: abort.signal });
    } catch (error) {
      return { status: 0, error };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    fetchFeed: async (url, schema) => read('backend.feed', await send({ url }), 200, schema),

    async fetchTime() {
      const askedAt = Date.now();
      const answer = read('backend.time', await send({ url: '/time' }), 200, backendTimeSchema);
      // An answer that waited while the app was suspended is out of date.
      return answer && Date.now() - askedAt <= DEADLINE_MS ? Date.parse(answer.now) : undefined;
    },

    async checkReceipt(orderNumber, source) {
      const reply = await send({
        method: 'POST',
        url: '/receipt-checks',
        data: { orderNumber, source },
      });
      const answer = read('backend.checkReceipt', reply, 200, receiptAnswerSchema);
      if (answer && isConsistent(answer)) return { kind: 'answered', answer };
      if (answer) logFailure('backend.checkReceipt', { code: 'inconsistentAnswer' });
      const wait = retryAfterMs(reply);
      return wait === undefined ? { kind: 'failed' } : { kind: 'busy', retryAfterMs: wait };
    },

    async createHandover(key, data) {
      const reply = await send(
        { method: 'POST', url: '/handovers', headers: { 'Idempotency-Key': key }, data },
        DEADLINE_MS + data.items.length * EXTRA_MS_PER_SLIP
      );
      const refusal = refusalIn(reply, 422, handoverRefusalSchema);
      if (refusal) return { kind: 'problems', problems: refusal.problems };
      const handover = read('backend.createHandover', reply, 201, handoverCreatedSchema);
      if (handover) return { kind: 'created', handover };
      if (reply.status === 429) return { kind: 'failed', reason: 'busy' };
      return { kind: 'failed', reason: reply.status >= 400 ? 'rejected' : 'noAnswer' };
    },

    async askHandover(id, { cancel }) {
      const url = `/handovers/${encodeURIComponent(id)}`;
      const reply = await send(
        cancel ? { method: 'POST', url: `${url}/cancel`, data: {} } : { url }
      );
      // A proxy's or a hotspot's 404 says nothing about the handover.
      if (refusalIn(reply, 404, errorBodySchema)?.code === 'unknownHandover')
        return { status: 'unknown' };
      return read('backend.askHandover', reply, 200, handoverStateSchema) ?? { status: 'noAnswer' };
    },
  };
}
