import { type RawBuilder, sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import type { Database } from '@/db/tables';

import { calculateControlTotals } from './control-totals';
import {
  BACKUP_FORMAT,
  type DocumentFormat,
  type DocumentHeader,
  FORMAT_VERSION,
  ORGANISATION_TABLE,
} from './format';
import { countTableRows, type TableSchema } from './table-schemas';

const CHUNK_ROW_COUNT = 500;

/** The values of a table's `storageKey`. */
type RowKey = unknown[];

function selectKey({ storageKey }: TableSchema): RawBuilder<unknown> {
  return sql.raw(storageKey.join(', '));
}

/** The FROM, WHERE and ORDER BY clauses of the rows from `startKey`, or from the first row if it is null. */
function buildRowSource(table: TableSchema, startKey: RowKey | null): RawBuilder<unknown> {
  const condition = startKey ? sql`(${selectKey(table)}) >= (${sql.join(startKey)})` : sql`true`;
  return sql`from ${sql.id(table.storageName)} where ${condition} order by ${selectKey(table)}`;
}

/** One JSON object on each line, separated by commas. SQLite builds it faster than JavaScript could. */
async function readChunkText(
  database: Database,
  table: TableSchema,
  startKey: RowKey | null,
): Promise<string> {
  const members = sql.raw(table.columns.map(({ name }) => `'${name}', "${name}"`).join(', '));
  const { rows } = await sql<{ text: string | null }>`
    select group_concat(rowJson, ',' || char(10)) as text from (
      select json_object(${members}) as rowJson ${buildRowSource(table, startKey)} limit ${sql.lit(CHUNK_ROW_COUNT)}
    )`.execute(database);
  return rows[0]?.text ?? '';
}

/** Returns the key of the row after the chunk that starts at `startKey`, or null if there is none. */
async function findNextKey(
  database: Database,
  table: TableSchema,
  startKey: RowKey | null,
): Promise<RowKey | null> {
  const { rows } = await sql<{ keyJson: string }>`
    select json_array(${selectKey(table)}) as keyJson ${buildRowSource(table, startKey)}
    limit 1 offset ${sql.lit(CHUNK_ROW_COUNT)}`.execute(database);
  return rows[0] ? (JSON.parse(rows[0].keyJson) as RowKey) : null;
}

/** Describes the current rows of `tables`. */
export async function createHeader(
  { database, clock }: CoreContext,
  format: DocumentFormat,
  tables: TableSchema[],
): Promise<DocumentHeader> {
  const rowCounts = await countTableRows(database, tables);
  const controlTotals = format === BACKUP_FORMAT ? await calculateControlTotals(database, tables) : undefined;
  const exportedAt = clock.now().toISOString();
  return { format, version: FORMAT_VERSION, exportedAt, controlTotals, rowCounts };
}

/**
 * Passes the document to `appendText` in parts that each end with a line feed. `tables` must not change between
 * the creation of `header` and the last part.
 */
export async function writeDocument(
  database: Database,
  { header, tables }: { header: DocumentHeader; tables: TableSchema[] },
  appendText: (text: string) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = Object.values(header.rowCounts).reduce((sum, rowCount) => sum + rowCount, 0);
  let completedCount = 0;

  async function appendRows(table: TableSchema): Promise<void> {
    const rowCount = header.rowCounts[table.name] ?? 0;
    let startKey: RowKey | null = null;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += CHUNK_ROW_COUNT) {
      const nextKey = await findNextKey(database, table, startKey);
      await appendText(`${await readChunkText(database, table, startKey)}${nextKey ? ',' : ''}\n`);
      startKey = nextKey;
      completedCount += Math.min(CHUNK_ROW_COUNT, rowCount - rowIndex);
      onProgress?.({ completedCount, totalCount });
    }
  }

  await appendText(`${JSON.stringify(header).slice(0, -1)},\n`);
  for (const table of tables) {
    const separator = table === tables.at(-1) ? '' : ',';
    if (table.name === ORGANISATION_TABLE) {
      await appendText(`"${table.name}":${await readChunkText(database, table, null)}${separator}\n`);
      completedCount += 1;
    } else {
      await appendText(`"${table.name}":[\n`);
      await appendRows(table);
      await appendText(`]${separator}\n`);
    }
  }
  await appendText('}\n');
}
