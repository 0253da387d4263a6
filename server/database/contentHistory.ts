// The migration to version 2, which keeps the history of what was published. It uses none of the
// product's rules, so that it does the same in every later version.
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

const ROWS_AT_ONCE = 500;

interface StoredGame {
  id: string;
  timeZone: string;
  drawDays: string[];
  drawTimes: Record<string, string>;
  deadlineOffsetMin: number;
}

type Stored = Record<string, string>;

async function addRevisions(db: Kysely<unknown>): Promise<void> {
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

  for (const [name, type, value] of [
    ['revision', 'double precision', 0],
    ['corrected', 'integer', 0],
    ['own_times', 'integer', 1],
  ] as const) {
    await schema
      .alterTable('draws')
      .addColumn(name, type, (c) => c.notNull().defaultTo(value))
      .execute();
  }
  await schema.createIndex('draws_by_revision').on('draws').column('revision').execute();
  await schema.createIndex('draws_by_own_times').on('draws').columns(['own_times', 'id']).execute();
}

async function addVersions(db: Kysely<unknown>): Promise<void> {
  const versions = (table: string, time: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(table)
      .addColumn('id', 'text', (c) => c.notNull())
      .addColumn('revision', 'double precision', (c) => c.notNull())
      .addColumn(time, 'double precision', (c) => c.notNull())
      .addColumn('record', 'text', (c) => c.notNull())
      .addPrimaryKeyConstraint(`${table}_key`, ['id', 'revision']);
  await versions('replaced_draws', 'replaced_at').execute();
  await versions('game_versions', 'published_at')
    .addColumn('position', 'integer', (c) => c.notNull())
    .execute();
  await sql`insert into game_versions select id, 0, 0, record, position from games`.execute(db);
  await db.schema.dropTable('games').execute();
}

/** A time beyond the years that every zone can write, such as "forever", stays as it is. */
function inZone(time: string, timeZone: string): string {
  return time > '1950' && time < '9999' ? formatISO(new TZDate(Date.parse(time), timeZone)) : time;
}

function isOnSchedule({ id, drawAt, deadlineAt }: Stored, game: StoredGame): boolean {
  const time = new TZDate(Date.parse(drawAt), game.timeZone);
  const weekday = format(time, 'EEE').toLowerCase();
  return (
    game.drawDays.includes(weekday) &&
    drawAt.startsWith(`${id.slice(-10)}T${game.drawTimes[weekday]}:00`) &&
    time.getTime() - Date.parse(deadlineAt) === game.deadlineOffsetMin * 60_000
  );
}

async function* recordsOf(db: Kysely<unknown>, table: string): AsyncGenerator<Stored> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const { rows }: { rows: Stored[] } = await sql<Stored>`
      select id, record from ${sql.table(table)} where id > ${after} order by id limit ${ROWS_AT_ONCE}
    `.execute(db);
    yield* rows.map(({ record }) => JSON.parse(record) as Stored);
    after = rows.at(-1)?.id;
  }
}

/** Version 1 kept each time with the offset that it came with. */
async function mendTimes(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Stored>`select record from games order by position`.execute(db);
  const games = rows.map(({ record }) => JSON.parse(record) as StoredGame);
  for (const [table, fields] of [
    ['draws', ['drawAt', 'deadlineAt']],
    ['news', ['validFrom', 'validTo']],
  ] as const) {
    for await (const old of recordsOf(db, table)) {
      const game = games.find(({ id }) => id === old.gameId) ?? games.at(0);
      if (!game) continue;
      const mended = { ...old };
      for (const field of fields) mended[field] = inZone(old[field], game.timeZone);
      if (fields.some((field) => mended[field] !== old[field])) {
        const record = JSON.stringify(mended);
        await sql`update ${sql.table(table)} set record = ${record} where id = ${old.id}`.execute(
          db
        );
      }
      if (mended.status === 'upcoming' && isOnSchedule(mended, game)) {
        await sql`update draws set own_times = 0 where id = ${old.id}`.execute(db);
      }
    }
  }
}

export async function addContentHistory(db: Kysely<unknown>): Promise<void> {
  await addRevisions(db);
  await mendTimes(db);
  await addVersions(db);
}
