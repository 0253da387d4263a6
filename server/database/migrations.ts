// The schema's history. A released migration never changes: add the next one.
import type { Kysely, Migration } from 'kysely';

import { addAddOnRules } from './addOnRules';
import { addContentHistory } from './contentHistory';
import { addRunningTime } from './runningTime';

async function createTables(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const records = (table: string): ReturnType<typeof schema.createTable> =>
    schema
      .createTable(table)
      .addColumn('id', 'text', (c) => c.primaryKey())
      .addColumn('record', 'text', (c) => c.notNull());
  await records('news').execute();
  await records('games')
    .addColumn('position', 'integer', (c) => c.notNull())
    .execute();
  await records('draws')
    .addColumn('game_id', 'text', (c) => c.notNull())
    .addColumn('date', 'text', (c) => c.notNull())
    .execute();
  await schema.createIndex('draws_by_date').on('draws').columns(['game_id', 'date']).execute();

  await schema
    .createTable('content_revision')
    .addColumn('revision', 'integer', (c) => c.notNull())
    .execute();
  await (db as Kysely<{ content_revision: { revision: number } }>)
    .insertInto('content_revision')
    .values({ revision: 0 })
    .execute();

  await schema
    .createTable('handovers')
    .addColumn('id', 'text', (c) => c.primaryKey())
    .addColumn('token', 'text', (c) => c.notNull().unique())
    .addColumn('key_hash', 'text', (c) => c.notNull().unique())
    .addColumn('body_hash', 'text', (c) => c.notNull())
    .addColumn('status', 'text', (c) => c.notNull())
    .addColumn('created_at', 'double precision', (c) => c.notNull())
    .addColumn('changed_at', 'double precision', (c) => c.notNull())
    .addColumn('attempt_hash', 'text')
    .addColumn('return_url', 'text', (c) => c.notNull())
    .addColumn('language', 'text', (c) => c.notNull())
    .addColumn('outcome', 'text')
    .addColumn('items', 'text', (c) => c.notNull())
    .execute();
  await schema
    .createIndex('handovers_by_status')
    .on('handovers')
    .columns(['status', 'changed_at'])
    .execute();

  await schema
    .createTable('claims')
    .addColumn('item_id', 'text', (c) => c.primaryKey())
    .addColumn('handover_id', 'text', (c) => c.notNull())
    .execute();
  await schema.createIndex('claims_by_handover').on('claims').column('handover_id').execute();
}

/** SQLite gets no transaction from the migrator, and a kill must not leave half a schema. */
function allOrNothing(steps: (db: Kysely<unknown>) => Promise<void>): Migration {
  return {
    up: (db: Kysely<unknown>) => (db.isTransaction ? steps(db) : db.transaction().execute(steps)),
  };
}

export const MIGRATIONS: Record<string, Migration> = {
  '001-tables': allOrNothing(createTables),
  '002-content-history': allOrNothing(async (db) => {
    await addContentHistory(db);
    await addRunningTime(db);
    await addAddOnRules(db);
  }),
};
