import { CompiledQuery } from 'kysely';

import type { Database } from './tables';

const CHANGE_COUNT_QUERY = CompiledQuery.raw('select total_changes() as changeCount');

/** Returns the number of rows that have been inserted, updated or deleted since `database` was opened. */
export async function getChangeCount(database: Database): Promise<number> {
  const { rows } = await database.executeQuery<{ changeCount: number }>(CHANGE_COUNT_QUERY);
  return rows[0]?.changeCount ?? 0;
}
