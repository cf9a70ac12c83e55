import { Kysely, sql } from 'kysely';

import { booleanPlugin } from './boolean-plugin';
import { createDialect } from './dialect';
import { applyMigrations } from './migrations/apply-migrations';
import type { SqliteConnection } from './sqlite-connection';
import type { Database, Tables } from './tables';

/** Configures and migrates `connection`. On failure it closes `connection` and leaves the file intact. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection), plugins: [booleanPlugin] });
  try {
    // Applies to a new database only. Twice the default, which halves the file operations of a restore.
    await sql`pragma page_size = 8192`.execute(database);
    await sql`pragma journal_mode = wal`.execute(database);
    await sql`pragma synchronous = full`.execute(database);
    // A large import grows the write-ahead log. This shrinks it afterwards.
    await sql`pragma journal_size_limit = 8388608`.execute(database);
    // The default of expo-sqlite's build, but not of Node's.
    await sql`pragma temp_store = memory`.execute(database);
    // 16 MB. A bulk write of attendance touches one index page for each worker, which exceeds the default 2 MB.
    await sql`pragma cache_size = -16000`.execute(database);
    await sql`pragma foreign_keys = on`.execute(database);
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
