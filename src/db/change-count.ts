import { CompiledQuery } from 'kysely';

import type { Database } from './tables';

const TOTAL_COUNT_QUERY = CompiledQuery.raw('select total_changes() as changeCount');
const LAST_COUNT_QUERY = CompiledQuery.raw('select changes() as changeCount');

async function readChangeCount(database: Database, query: CompiledQuery): Promise<number> {
  const { rows } = await database.executeQuery<{ changeCount: number }>(query);
  return rows[0]?.changeCount ?? 0;
}

/** Returns the number of rows that have been inserted, updated or deleted since `database` was opened. */
export function getChangeCount(database: Database): Promise<number> {
  return readChangeCount(database, TOTAL_COUNT_QUERY);
}

/** Returns the number of rows that the last write changed, without those of its triggers. */
export function getLastChangeCount(database: Database): Promise<number> {
  return readChangeCount(database, LAST_COUNT_QUERY);
}
