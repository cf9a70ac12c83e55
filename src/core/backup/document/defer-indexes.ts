import { sql } from 'kysely';

import { selectValues } from '@/db/select-values';
import type { Database } from '@/db/tables';

/** SQLite builds an index by sorting it in memory, which takes about 100 bytes for each row. */
const MAX_SORTED_ROW_COUNT = 600_000;

/**
 * Runs `loadRows` without the indexes of the tables in `rowCounts` and then builds them, which is faster than
 * updating them for each row. Unique indexes stay, because they reject rows. `database` must be a transaction.
 */
export async function deferIndexes(
  database: Database,
  rowCounts: Record<string, number>,
  loadRows: () => Promise<void>,
): Promise<void> {
  const tableNames = Object.entries(rowCounts)
    .filter(([, rowCount]) => rowCount <= MAX_SORTED_ROW_COUNT)
    .map(([name]) => name);
  const { rows: indexes } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_schema
    where tbl_name in ${selectValues(tableNames)} and sql like 'create index %'
    order by rowid`.execute(database);
  for (const { name } of indexes) await database.schema.dropIndex(name).execute();
  await loadRows();
  for (const { definition } of indexes) await sql.raw(definition).execute(database);
}
