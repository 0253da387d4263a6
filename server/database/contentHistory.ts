// The migration to version 2, which keeps the history of what was published.
import { sql, type Kysely } from 'kysely';

export async function addContentHistory(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  // Revisions outgrow PostgreSQL's integer.
  await schema
    .createTable('publications')
    .addColumn('revision', 'double precision', (c) => c.primaryKey())
    .execute();
  await sql`insert into publications select revision from content_revision`.execute(db);
  await schema.dropTable('content_revision').execute();
  await schema
    .createTable('content_revision')
    .addColumn('revision', 'double precision', (c) => c.notNull())
    .execute();
  await sql`insert into content_revision select revision from publications`.execute(db);

  const columns = { revision: 'double precision', corrected: 'integer' } as const;
  for (const [name, type] of Object.entries(columns)) {
    await schema
      .alterTable('draws')
      .addColumn(name, type, (c) => c.notNull().defaultTo(0))
      .execute();
  }
  await schema.createIndex('draws_by_revision').on('draws').column('revision').execute();
}
