import { sql } from 'kysely';

import type { WriteContext } from '@/core/common/context';
import { CURRENCIES } from '@/core/common/currency';
import { createNameKey } from '@/core/common/name-key';
import type { ProgressListener } from '@/core/common/progress';
import { rejectInput } from '@/core/common/result';
import { listMasters } from '@/core/masters/master-records';
import { requireOrganisation } from '@/core/settings/organisation';
import { getLastChangeCount } from '@/db/change-count';
import type { Database } from '@/db/tables';
import { SYSTEM_CATEGORY_KEYS } from '@/db/tables/masters';

import type { InspectedDocument } from '../inspect-backup';
import { checkReferences } from './check-references';
import type { RowBatch } from './check-rows';
import { checkControlTotals } from './control-totals';
import { type DocumentFormat, ORGANISATION_TABLE } from './format';
import { readDocument } from './read-document';
import { listTableSchemas } from './table-schemas';

/** One array of values for each row: those of `table.columns`, then the keys of `table.keySourceNames`. */
function serialiseRows({ table, rows }: RowBatch): string {
  const valueLists = rows.map((row) => {
    const values = table.columns.map(({ name }) => row[name]);
    for (const name of table.keySourceNames) {
      values.push(createNameKey((row[name] as string | null) ?? '') || null);
    }
    return values;
  });
  return JSON.stringify(valueLists);
}

/** Rejects the first row of `batch` that was not inserted. If all are present, one occurs twice. */
async function rejectSkippedRow(database: Database, batch: RowBatch): Promise<never> {
  const { name: table, columns } = batch.table;
  const isSameRow = columns
    .map(({ name }, index) => `"${name}" is fileRows.value ->> ${index}`)
    .join(' and ');
  const { rows } = await sql<{ rowIndex: number }>`
    select key as rowIndex from json_each(${serialiseRows(batch)}) as fileRows
    where not exists (select 1 from ${sql.id(table)} where ${sql.raw(isSameRow)})
    limit 1`.execute(database);
  const [skippedRow] = rows;
  if (!skippedRow) rejectInput({ code: 'backupRowRepeated', params: { table } });
  const rowNumber = batch.firstRowNumber + skippedRow.rowIndex;
  return rejectInput({ code: 'backupRowInvalid', params: { table, rowNumber } });
}

async function insertBatch(database: Database, batch: RowBatch): Promise<void> {
  if (batch.rows.length === 0) return;
  const { name, columns, keySourceNames } = batch.table;
  const names = [...columns.map((column) => column.name), ...keySourceNames.map((source) => `${source}Key`)];
  const values = sql.raw(names.map((_, index) => `value ->> '$[${index}]'`).join(', '));
  // Values are extracted from JSONB twice as fast as from text. OFFSET keeps the subquery from being flattened,
  // which would convert a row once for each value.
  const fileRows = sql`select jsonb(value) as value from json_each(${serialiseRows(batch)}) limit -1 offset 0`;
  // `or ignore` skips a row that breaks a constraint. An error could not be told from a storage failure.
  await sql`insert or ignore into ${sql.id(name)} (${sql.raw(names.map((column) => `"${column}"`).join(', '))})
    select ${values} from (${fileRows})`.execute(database);
  if ((await getLastChangeCount(database)) !== batch.rows.length) await rejectSkippedRow(database, batch);
}

/** Checks what first run guarantees and the screens rely on. */
async function checkRequiredRecords(context: WriteContext): Promise<void> {
  const { currencyCode } = await requireOrganisation(context);
  if (!CURRENCIES.some(({ code }) => code === currencyCode)) {
    rejectInput({ code: 'backupRowInvalid', params: { table: ORGANISATION_TABLE, rowNumber: 1 } });
  }
  if ((await listMasters(context, 'accounts')).length === 0) {
    rejectInput({ code: 'backupRecordMissing', params: { table: 'accounts' } });
  }
  const systemCategories = (await listMasters(context, 'categories')).filter(({ systemKey }) => systemKey);
  if (systemCategories.length < SYSTEM_CATEGORY_KEYS.length) {
    rejectInput({ code: 'backupRecordMissing', params: { table: 'categories' } });
  }
}

/** Fills the empty tables of `format` with the rows of a document. It must run inside `runLoad`. */
export async function loadDocument(
  context: WriteContext,
  { source }: InspectedDocument,
  format: DocumentFormat,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database } = context;
  // The inspection has checked the fields and types of every row.
  const processBatch = (batch: RowBatch<unknown>): Promise<void> => insertBatch(database, batch as RowBatch);
  const { controlTotals } = await readDocument(database, source, format, processBatch, onProgress);
  await checkReferences(database);
  await checkRequiredRecords(context);
  if (controlTotals)
    await checkControlTotals(database, await listTableSchemas(database, format), controlTotals);
}
