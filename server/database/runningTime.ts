// Part of the migration to version 2: an age for handovers that does not trust the clock.
import { sql, type Kysely } from 'kysely';

export async function addRunningTime(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('running_time')
    .addColumn('total_ms', 'double precision', (c) => c.notNull())
    .addColumn('seen_at', 'double precision', (c) => c.notNull())
    .execute();
  await schema.alterTable('handovers').addColumn('kept_since', 'double precision').execute();
  // Ended handovers keep their age, counted back from the latest one.
  await sql`insert into running_time
    select coalesce(max(changed_at), 0), 0 from handovers`.execute(db);
  await sql`update handovers set kept_since = changed_at
    where status not in ('created', 'opened', 'paying')`.execute(db);
  await schema.createIndex('handovers_by_age').on('handovers').column('kept_since').execute();
}
