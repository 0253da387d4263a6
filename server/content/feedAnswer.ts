// A feed answer, serialised and compressed once and then sent many times.
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

export interface FeedAnswer {
  tag: string;
  plain: Buffer;
  gzipped: Buffer;
}

const ENCODINGS = ['gzip'];

export async function prepareAnswer(records: unknown): Promise<FeedAnswer> {
  const plain = Buffer.from(JSON.stringify(records));
  const tag = `"${hash('sha1', plain, 'base64url')}"`;
  return { tag, plain, gzipped: await promisify(gzip)(plain) };
}

/** `no-cache` has clients ask each time, so a corrected result shows at once; most asks get a 304. */
export function sendAnswer(reply: FastifyReply, { tag, plain, gzipped }: FeedAnswer): void {
  const { headers } = reply.request;
  reply.headers({ etag: `W/${tag}`, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(tag)) return void reply.status(304).send();
  const compress = negotiate(headers['accept-encoding'] ?? '', ENCODINGS) === 'gzip';
  if (compress) reply.header('content-encoding', 'gzip');
  reply.header('content-type', 'application/json; charset=utf-8').send(compress ? gzipped : plain);
}
