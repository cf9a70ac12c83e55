import { type RawBuilder, sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { getBaseCurrency } from '@/core/settings/organisation';

import { buildRangeClauses, type ExportRange, findNextKey, FIRST_KEY, type RowKey } from './export-range';
import { runWithLabelLookup } from './label-lookup';
import { loadMasterLabels } from './master-labels';
import { HEADER_TEXT, selectLineText } from './transaction-columns';

const CHUNK_ROW_COUNT = 2000;

async function getWholeRange(context: CoreContext, filter: TransactionFilter): Promise<ExportRange> {
  const { rowCount } = await context.database
    .selectFrom('transactions')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where(buildFilterCondition(filter))
    .executeTakeFirstOrThrow();
  return { startKey: FIRST_KEY, rowCount };
}

/** `selectLines` is a query for the column `line`, without the clauses of `buildRangeClauses`. */
async function readLines(
  context: CoreContext,
  selectLines: RawBuilder<unknown>,
  filter: TransactionFilter,
  range: ExportRange,
): Promise<string> {
  const { rows } = await sql<{ text: string | null }>`
    select group_concat(line, '') as text from (${selectLines} ${buildRangeClauses(filter, range)})
  `.execute(context.database);
  return rows[0]?.text ?? '';
}

/** Writes the rows of `filter`, or only those of `range`, oldest first and from one snapshot. */
export function writeTransactionsCsv(
  context: CoreContext,
  { filter, range }: { filter: TransactionFilter; range?: ExportRange },
  file: WritableFile,
  onProgress?: ProgressListener,
): Promise<void> {
  return context.database.transaction().execute(async (database) => {
    const snapshot = { ...context, database };
    const { decimals } = await getBaseCurrency(snapshot);
    const { startKey: firstKey, rowCount: totalCount } = range ?? (await getWholeRange(snapshot, filter));

    await runWithLabelLookup(database, await loadMasterLabels(snapshot), async (lookup) => {
      const selectLines = sql`select ${selectLineText(lookup, decimals)} as line from transactions ${lookup.joins}`;
      let startKey: RowKey | null = firstKey;
      let completedCount = 0;
      let unwrittenText = HEADER_TEXT;
      while (startKey && completedCount < totalCount) {
        const chunk: ExportRange = {
          startKey,
          rowCount: Math.min(CHUNK_ROW_COUNT, totalCount - completedCount),
        };
        // The previous chunk is written while this one is read. Both end before a failure rolls back.
        const writing = file.appendText(unwrittenText);
        const reading = readLines(snapshot, selectLines, filter, chunk);
        await Promise.allSettled([writing, reading]);
        await writing;
        unwrittenText = await reading;
        startKey = await findNextKey(snapshot, filter, chunk);
        completedCount += chunk.rowCount;
        onProgress?.({ completedCount, totalCount });
      }
      await file.appendText(unwrittenText);
    });
  });
}
