import { CompiledQuery, type Insertable } from 'kysely';

import type { Database, Tables } from './tables';

/** Far below SQLite's limit of 32,766, so that binding one statement is a short JavaScript task. */
const MAX_PARAMETER_COUNT = 4000;

/** Inserts any number of `rows`, which must all have the same keys, in multi-row statements. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  // The text is built here because the query builder creates and visits a node for each value.
  const columns = Object.keys(firstRow) as (keyof typeof firstRow & string)[];
  const insertClause = `insert into "${table}" (${columns.map((column) => `"${column}"`).join(', ')})`;
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += chunkSize) {
    const chunk = rows.slice(start, start + chunkSize);
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column] ?? null);
    const statement = `${insertClause} values ${chunk.map(() => placeholders).join(', ')}`;
    await database.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
