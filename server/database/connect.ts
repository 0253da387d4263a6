// Opens SQLite or PostgreSQL and brings the schema up to date.
import { mkdirSync } from 'node:fs';
import { Socket } from 'node:net';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { Pool } from 'pg';

import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

/** Short enough for an answer to reach the app, which gives up after 10 seconds. */
const DEADLINE_MS = 5000;
/** A migration may be long, or wait for another instance's. */
const MIGRATION_DEADLINE_MS = 600_000;

export function openSqlite(file: string): Sqlite.Database {
  if (file !== ':memory:') mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // An acknowledged outcome must outlive a power cut too.
  sqlite.pragma('synchronous = FULL');
  return sqlite;
}

/** After `deadlineMs`, PostgreSQL ends a statement or idle transaction, and we close a silent connection. */
function connectPostgres(connectionString: string, deadlineMs: number): Database {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: DEADLINE_MS,
    idleTimeoutMillis: deadlineMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: DEADLINE_MS,
    // pg's own `query_timeout` would hand the stuck connection to the next query.
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(deadlineMs * 1.2, () => {
        socket.destroy(Object.assign(new Error('PostgreSQL is silent'), { code: 'ETIMEDOUT' }));
      });
    },
    // Not as start-up parameters, which poolers such as PgBouncer refuse.
    onConnect: (client) =>
      client.query(
        `set statement_timeout = ${deadlineMs}; set idle_in_transaction_session_timeout = ${deadlineMs}`
      ),
  });
  // A connection that the server drops raises an event, which ends the process if unhandled. The
  // query in flight still fails, and the pool replaces the connection.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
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

export async function connectDatabase(place: {
  url?: string;
  file: string;
  deadlineMs?: number;
}): Promise<Database> {
  const { url, file, deadlineMs = DEADLINE_MS } = place;
  const db: Database = url
    ? connectPostgres(url, MIGRATION_DEADLINE_MS)
    : new Kysely({ dialect: new SqliteDialect({ database: openSqlite(file) }) });
  try {
    await migrate(db, Boolean(url));
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database: ${message || code}`, { cause: error });
  }
  if (!url) return db;
  await db.destroy();
  return connectPostgres(url, deadlineMs);
}
