import type { Insertable } from 'kysely';

import type { Database, Tables } from './tables';

/** Far below SQLite's limit of 32,766, so that compiling one statement is a short JavaScript task. */
const MAX_PARAMETER_COUNT = 4000;

/** Inserts any number of `rows`, which must all have the same keys, in multi-row statements. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / Object.keys(firstRow).length);
  for (let start = 0; start < rows.length; start += chunkSize) {
    await database
      .insertInto(table)
      .values(rows.slice(start, start + chunkSize) as never)
      .execute();
  }
}
