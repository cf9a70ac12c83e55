import { type RawBuilder, sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { getBaseCurrency } from '@/core/settings/organisation';

import { buildRangeClauses, type ExportRange, findNextKey, FIRST_KEY, type RowKey } from './export-range';
import { loadMasterLabels, runWithLabelTables } from './master-labels';
import { HEADER_TEXT, LABEL_JOINS, selectLineText } from './transaction-columns';

const CHUNK_ROW_COUNT = 2000;

async function getWholeRange(context: CoreContext, filter: TransactionFilter): Promise<ExportRange> {
  const { rowCount } = await context.database
    .selectFrom('transactions')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where(buildFilterCondition(filter))
    .executeTakeFirstOrThrow();
  return { startKey: FIRST_KEY, rowCount };
}

async function readLines(
  context: CoreContext,
  lineText: RawBuilder<string>,
  filter: TransactionFilter,
  range: ExportRange,
): Promise<string> {
  const { rows } = await sql<{ text: string | null }>`
    select group_concat(line, '') as text
    from (select ${lineText} as line from transactions ${LABEL_JOINS} ${buildRangeClauses(filter, range)})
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
    const lineText = selectLineText((await getBaseCurrency(snapshot)).decimals);
    const { startKey: firstKey, rowCount: totalCount } = range ?? (await getWholeRange(snapshot, filter));

    await file.appendText(HEADER_TEXT);
    await runWithLabelTables(database, await loadMasterLabels(snapshot), async () => {
      let startKey: RowKey | null = firstKey;
      let completedCount = 0;
      while (startKey && completedCount < totalCount) {
        const chunk: ExportRange = {
          startKey,
          rowCount: Math.min(CHUNK_ROW_COUNT, totalCount - completedCount),
        };
        await file.appendText(await readLines(snapshot, lineText, filter, chunk));
        startKey = await findNextKey(snapshot, filter, chunk);
        completedCount += chunk.rowCount;
        onProgress?.({ completedCount, totalCount });
      }
    });
  });
}
