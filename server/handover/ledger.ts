// Handover rows and claims. Every change of status is one conditional update.
import { PAYMENT_OVERDUE_MS, type HandoverStatus } from '../../domain/basket/handover';
import { MINUTE_MS } from '../../domain/common/dates';
import { idSchema } from '../../domain/games/game';
import type { Database, HandoverRow } from '../database/tables';

export const LIFETIME_MS = { created: 10 * MINUTE_MS, opened: 60 * MINUTE_MS } as const;
export const FINAL: readonly HandoverStatus[] = ['completed', 'cancelled', 'refused', 'expired'];

const HEAD = ['id', 'status', 'changed_at', 'attempt_hash', 'outcome'] as const;
export type HandoverHead = Pick<HandoverRow, (typeof HEAD)[number]>;

type Change = Pick<HandoverRow, 'status'> & Partial<Pick<HandoverRow, 'attempt_hash' | 'outcome'>>;

export function changeAt(change: Change, now: number): Partial<HandoverRow> {
  return { ...change, changed_at: now, ...(FINAL.includes(change.status) && { items: '[]' }) };
}

/** True only for the caller whose update changed the row. */
export async function advance(
  db: Database,
  id: string,
  from: readonly HandoverStatus[],
  change: Change,
  now: number
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('handovers')
    .set(changeAt(change, now))
    .where('id', '=', id)
    .where('status', 'in', from)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/**
 * The handover as it stands now. Expiry is written before it is reported, so that an instance whose
 * clock is behind cannot take a payment that the app has been told will never come.
 */
export async function findHandover(
  db: Database,
  by: 'id' | 'token',
  value: string,
  now: number
): Promise<HandoverHead | undefined> {
  if (!idSchema.safeParse(value).success) return undefined;
  const head = await db
    .selectFrom('handovers')
    .select(HEAD)
    .where(by, '=', value)
    .executeTakeFirst();
  if (head?.status !== 'created' && head?.status !== 'opened') return head;
  if (now < head.changed_at + LIFETIME_MS[head.status]) return head;
  await advance(db, head.id, [head.status], { status: 'expired' }, now);
  return findHandover(db, by, value, now);
}

export async function claimedAmong(db: Database, itemIds: readonly string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('claims')
    .select('item_id')
    .where('item_id', 'in', itemIds)
    .execute();
  return new Set(rows.map((row) => row.item_id));
}

/** False if another handover holds any of them. Sorted, so that rival claims cannot deadlock. */
export async function claim(
  db: Database,
  id: string,
  itemIds: readonly string[]
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('claims')
    .values([...itemIds].sort().map((itemId) => ({ item_id: itemId, handover_id: id })))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Number(numInsertedOrUpdatedRows) === itemIds.length;
}

export async function release(db: Database, id: string, entered: readonly string[]): Promise<void> {
  await db
    .deleteFrom('claims')
    .where('handover_id', '=', id)
    .$if(entered.length > 0, (query) => query.where('item_id', 'not in', entered))
    .execute();
}

export async function overdueHandovers(db: Database, now: number): Promise<HandoverHead[]> {
  return db
    .selectFrom('handovers')
    .select(HEAD)
    .where('status', '=', 'paying')
    .where('changed_at', '<', now - PAYMENT_OVERDUE_MS)
    .orderBy('changed_at')
    .execute();
}
