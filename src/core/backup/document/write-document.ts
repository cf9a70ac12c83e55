import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import type { Database } from '@/db/tables';

import { type DocumentFormat, type DocumentHeader, FORMAT_VERSION, ORGANISATION_TABLE } from './format';
import { countTableRows, listTableSchemas, type TableSchema } from './table-schemas';

const CHUNK_ROW_COUNT = 500;

/** The values of a table's `storageKey`. */
type RowKey = unknown[];

interface RowChunk {
  /** One JSON object on each line, separated by commas. */
  text: string;
  /** The key of the row after the chunk. */
  nextKey: RowKey | null;
}

/** SQLite builds the JSON, which saves converting each value to JavaScript and back. */
async function readRowChunk(
  database: Database,
  table: TableSchema,
  startKey: RowKey | null,
): Promise<RowChunk> {
  const key = sql.join(table.storageKey.map((name) => sql.raw(name)));
  const members = sql.raw(table.columns.map(({ name }) => `'${name}', "${name}"`).join(', '));
  const source = sql`${sql.id(table.name)} where ${startKey ? sql`(${key}) >= (${sql.join(startKey)})` : sql`true`}
    order by ${key}`;
  const rowCount = sql.lit(CHUNK_ROW_COUNT);
  const { rows } = await sql<{ text: string; nextKey: string | null }>`
    select group_concat(json_object(${members}), ',' || char(10)) as text,
      (select json_array(${key}) from ${source} limit 1 offset ${rowCount}) as nextKey
    from (select * from ${source} limit ${rowCount})`.execute(database);
  const { text = '', nextKey } = rows[0] ?? {};
  return { text, nextKey: nextKey ? (JSON.parse(nextKey) as RowKey) : null };
}

/**
 * Passes the document to `appendText` in parts that each end with a line feed. `context.database` must be a
 * database transaction, so that every table is read from one snapshot.
 */
export async function writeDocument(
  { database, clock }: CoreContext,
  format: DocumentFormat,
  appendText: (text: string) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<DocumentHeader> {
  const tables = await listTableSchemas(database, format);
  const rowCounts = await countTableRows(database, tables);
  const header = { format, version: FORMAT_VERSION, exportedAt: clock.now().toISOString(), rowCounts };
  const totalCount = Object.values(rowCounts).reduce((sum, rowCount) => sum + rowCount, 0);
  let completedCount = 0;

  async function appendRows(table: TableSchema): Promise<void> {
    const rowCount = rowCounts[table.name] ?? 0;
    let startKey: RowKey | null = null;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += CHUNK_ROW_COUNT) {
      const chunk: RowChunk = await readRowChunk(database, table, startKey);
      await appendText(chunk.text + (chunk.nextKey ? ',\n' : '\n'));
      startKey = chunk.nextKey;
      completedCount += Math.min(CHUNK_ROW_COUNT, rowCount - rowIndex);
      onProgress?.({ completedCount, totalCount });
    }
  }

  await appendText(`${JSON.stringify(header).slice(0, -1)},\n`);
  for (const table of tables) {
    const separator = table === tables.at(-1) ? '' : ',';
    if (table.name === ORGANISATION_TABLE) {
      const { text } = await readRowChunk(database, table, null);
      await appendText(`"${table.name}":${text}${separator}\n`);
      completedCount += 1;
    } else {
      await appendText(`"${table.name}":[\n`);
      await appendRows(table);
      await appendText(`]${separator}\n`);
    }
  }
  await appendText('}\n');
  return header;
}
