// Opens SQLite or PostgreSQL and brings the schema up to date.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

export function openSqlite(file: string): Sqlite.Database {
  if (file !== ':memory:') mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // An acknowledged outcome must outlive a power cut too.
  sqlite.pragma('synchronous = FULL');
  return sqlite;
}

function postgresDialect(connectionString: string): Dialect {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A connection that the server drops raises an event, which would end the process unheard. The
  // query in flight still fails, and the pool replaces the connection.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

async function migrate(db: Database, isPostgres: boolean): Promise<void> {
  // Unless it is told its schema, the migrator mistakes another schema's tables for its own.
  const own = isPostgres
    ? await sql<{ name: string }>`select current_schema() as name`.execute(db)
    : undefined;
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS };
  const { error } = await new Migrator({
    db,
    provider,
    migrationTableSchema: own?.rows[0].name,
  }).migrateToLatest();
  if (error) throw error;
}

export async function connectDatabase(place: { url?: string; file: string }): Promise<Database> {
  const dialect = place.url
    ? postgresDialect(place.url)
    : new SqliteDialect({ database: openSqlite(place.file) });
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, Boolean(place.url));
    return db;
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database: ${message || code}`, { cause: error });
  }
}
