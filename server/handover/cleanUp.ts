// Expires abandoned handovers, and deletes ended ones after 400 days.
import { sql } from 'kysely';

import { DAY_MS } from '../../domain/common/dates';
import type { Database } from '../database/tables';
import { changeAt, FINAL, LIFETIME_MS } from './ledger';

const KEPT_MS = 400 * DAY_MS;
/** A longer gap between two clean-ups is downtime or a wrong clock, so it is not counted. */
const LONGEST_STEP_MS = DAY_MS;

/** Adds the time since the last clean-up of any instance, unless the clock has jumped. */
async function runningTime(db: Database, now: number): Promise<number> {
  const step = sql`${now} - seen_at`;
  const { total_ms } = await db
    .updateTable('running_time')
    .set({
      total_ms: sql`total_ms + case when ${step} between 0 and ${LONGEST_STEP_MS} then ${step} else 0 end`,
      seen_at: now,
    })
    .returning('total_ms')
    .executeTakeFirstOrThrow();
  return total_ms;
}

/** Claims on entered slips outlive their handover, so that no basket is ever old enough to pay twice. */
export async function cleanUp(db: Database, now: number): Promise<void> {
  for (const status of ['created', 'opened'] as const) {
    await db
      .updateTable('handovers')
      .set(changeAt({ status: 'expired' }, now))
      .where('status', '=', status)
      .where('changed_at', '<=', now - LIFETIME_MS[status])
      .execute();
  }
  const running = await runningTime(db, now);
  await db
    .updateTable('handovers')
    .set({ kept_since: running })
    .where('kept_since', 'is', null)
    .where('status', 'in', FINAL)
    .execute();
  // Also checks the age by the clock, since instances whose clocks differ make the running time run fast.
  await db
    .deleteFrom('handovers')
    .where('kept_since', '<', running - KEPT_MS)
    .where('changed_at', '<', now - KEPT_MS)
    .execute();
}
