// A feed answer, serialised and compressed once, headers included, and then sent many times.
import { hash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

import { SECURITY_HEADERS } from '../http/securityHeaders';

interface Variant {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

export interface FeedAnswer extends Record<'unchanged' | 'plain' | 'gzip', Variant> {
  tag: string;
  /** The memory that it holds. */
  bytes: number;
}

const ENCODINGS = ['gzip' as const];

export async function prepareAnswer(records: unknown): Promise<FeedAnswer> {
  const plain = Buffer.from(JSON.stringify(records));
  const tag = `"${hash('sha1', plain, 'base64url')}"`;
  // `no-cache` has clients ask each time, so a corrected result shows at once. Most asks get a 304.
  const headers = {
    ...SECURITY_HEADERS,
    etag: `W/${tag}`,
    'cache-control': 'public, no-cache',
    vary: 'accept-encoding',
  };
  const carrying = (body: Buffer, more?: OutgoingHttpHeaders): Variant => ({
    status: 200,
    body,
    headers: {
      ...headers,
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
      ...more,
    },
  });
  const compressed = await promisify(gzip)(plain);
  return {
    tag,
    // Small buffers are slices of larger ones, which they keep alive.
    bytes: plain.buffer.byteLength + compressed.buffer.byteLength,
    unchanged: { status: 304, headers },
    plain: carrying(plain),
    gzip: carrying(compressed, { 'content-encoding': 'gzip' }),
  };
}

export function sendAnswer(reply: FastifyReply, answer: FeedAnswer): void {
  const { 'if-none-match': known, 'accept-encoding': accepted = '' } = reply.request.headers;
  const variant = known?.includes(answer.tag)
    ? 'unchanged'
    : (negotiate(accepted, ENCODINGS) ?? 'plain');
  const { status, headers, body } = answer[variant];
  reply.hijack().raw.writeHead(status, headers).end(body);
}
