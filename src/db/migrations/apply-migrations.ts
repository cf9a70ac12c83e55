import { sql } from 'kysely';

import { DatabaseTooNewError } from '../errors';
import type { Database } from '../tables';
import { createInitialSchema } from './initial/create-initial-schema';

// `kysely/migration` does not compile for Hermes, so `user_version` counts the applied migrations.
const MIGRATIONS = [createInitialSchema];

export async function applyMigrations(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseTooNewError(version, MIGRATIONS.length);
  if (version === MIGRATIONS.length) return;

  await database.transaction().execute(async (transaction) => {
    for (const applyMigration of MIGRATIONS.slice(version)) await applyMigration(transaction);
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
