// Reads what the back office sends, and names every record and field at fault.
import * as z from 'zod';

import type { GameFault } from '../../domain/games/game';
import { HttpError } from '../http/httpError';
import { shortened } from './differences';
import { MAX_FAULTS, publicationSchema, type Publication } from './publicationSchema';

export const contentFaultSchema = z.object({
  record: z.string(),
  field: z.string(),
  message: z.string(),
});
export type ContentFault = z.infer<typeof contentFaultSchema>;

function refusalOf(faults: readonly ContentFault[]): HttpError {
  const problems = faults.slice(0, MAX_FAULTS);
  const lines = problems.map(({ record, field, message }) =>
    [record, field, message].filter(Boolean).join(': ')
  );
  if (faults.length > MAX_FAULTS) lines.push('and more');
  return new HttpError(422, 'invalidContent', lines.join('\n'), { problems });
}

function recordName(list: string, position: number, id: unknown): string {
  return `${list}[${position}]${typeof id === 'string' ? ` (${id.slice(0, 100)})` : ''}`;
}

export function readPublication(body: unknown): Publication {
  const result = publicationSchema.safeParse(body);
  if (result.success) {
    const lists = ['games', 'draws', 'news'] as const;
    refuseAny(lists.flatMap((list) => namedTwice(list, result.data[list])));
    return result.data;
  }
  throw refusalOf(
    result.error.issues.map(({ path: [list = 'body', position, ...field], ...issue }) => {
      const message = shortened(issue.message);
      if (typeof position !== 'number') return { record: String(list), field: '', message };
      const id = (body as Record<PropertyKey, ({ id?: unknown } | null)[]>)[list][position]?.id;
      const record = recordName(String(list), position, id);
      return { record, field: shortened(field.join('.')), message };
    })
  );
}

/** `start` is the position of the first of these records in their list. */
export function faultsIn<T extends { id: string }>(
  list: string,
  records: readonly T[],
  check: (record: T) => GameFault[],
  start = 0
): ContentFault[] {
  return records.flatMap((record, position) =>
    check(record).map((fault) => ({
      record: recordName(list, start + position, record.id),
      ...fault,
    }))
  );
}

export function refuseAny(faults: readonly ContentFault[]): void {
  if (faults.length > 0) throw refusalOf(faults);
}

function namedTwice(list: string, records: readonly { id: string }[]): ContentFault[] {
  const seen = new Set<string>();
  return faultsIn(list, records, ({ id }) => {
    const faults = seen.has(id) ? [{ field: 'id', message: 'Named twice' }] : [];
    seen.add(id);
    return faults;
  });
}
