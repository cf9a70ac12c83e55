import type { CoreContext } from '@/core/common/context';
import { processInChunks } from '@/core/common/progress';
import { loadDuplicateCandidates } from '@/core/ledger/find-duplicates';
import { IS_ACTIVE } from '@/core/ledger/transaction-sql';
import type { NewTransaction } from '@/core/ledger/write-transactions';
import { selectValues } from '@/db/select-values';

import type { PlannedRow } from '../import-plan';
import { createDuplicateIndex } from './duplicate-index';
import { matchRepeats } from './match-repeats';

const CHUNK_SIZE = 500;

export interface TransactionRowData {
  transaction: NewTransaction;
  /** The `id` cell of an exported file. The imported transaction gets a new id. */
  exportedId: string | null;
}

export type TransactionRow = PlannedRow<TransactionRowData>;

interface StoredRecords {
  /** The active records that could meet the duplicate rule with a row, or equal it. */
  candidates: NewTransaction[];
  /** The date of each active record whose id is in the file. */
  datesByExportedId: Map<string | null, string>;
}

async function loadStoredRecords(context: CoreContext, rows: TransactionRow[]): Promise<StoredRecords> {
  const candidatesById = new Map<string, NewTransaction>();
  const datesByExportedId = new Map<string | null, string>();
  await processInChunks(rows, CHUNK_SIZE, async (chunk) => {
    const groups = await loadDuplicateCandidates(context, chunk.map(({ data }) => data.transaction));
    for (const record of [...groups.values()].flat()) candidatesById.set(record.id, record);

    const ids = chunk.flatMap(({ data }) => data.exportedId ?? []);
    if (ids.length === 0) return;
    const query = context.database.selectFrom('transactions').select(['id', 'date']).where(IS_ACTIVE);
    for (const { id, date } of await query.where('id', 'in', selectValues(ids)).execute()) datesByExportedId.set(id, date);
  });
  return { candidates: [...candidatesById.values()], datesByExportedId };
}

async function markRepeats(rows: TransactionRow[], { candidates, datesByExportedId }: StoredRecords): Promise<void> {
  const repeatedRecords = await matchRepeats(
    rows.filter(({ data }) => !datesByExportedId.has(data.exportedId)).map(({ data }) => data.transaction),
    candidates.filter(({ id }) => !datesByExportedId.has(id)),
  );
  for (const { preview, data } of rows) {
    const date = datesByExportedId.get(data.exportedId) ?? repeatedRecords.get(data.transaction)?.date;
    if (!date) continue;
    preview.status = 'duplicate';
    preview.notices.unshift({ code: 'repeatsRecord', params: { date } });
    data.transaction.duplicateFlag = 'suspected';
  }
}

async function markSuspects(validRows: TransactionRow[], candidates: NewTransaction[]): Promise<void> {
  const index = createDuplicateIndex();
  const rowNumbersById = new Map<string, number>();
  await processInChunks(candidates, CHUNK_SIZE, (chunk) => chunk.forEach(index.addTransaction));
  await processInChunks(validRows, CHUNK_SIZE, (chunk) => {
    for (const { preview, data } of chunk) {
      const match = index.findDuplicate(data.transaction);
      index.addTransaction(data.transaction);
      rowNumbersById.set(data.transaction.id, preview.rowNumber);
      if (!match) continue;
      const rowNumber = rowNumbersById.get(match.id);
      preview.notices.unshift(
        rowNumber ? { code: 'resemblesRow', params: { rowNumber } } : { code: 'resemblesRecord', params: { date: match.date } },
      );
      data.transaction.duplicateFlag = 'suspected';
    }
  });
}

/**
 * Gives the status `duplicate` to the rows that repeat an active record. Flags those, and each other row that meets
 * the duplicate rule with a record or with an earlier valid row, as suspected.
 */
export async function markDuplicates(context: CoreContext, rows: TransactionRow[]): Promise<void> {
  const storedRecords = await loadStoredRecords(context, rows);
  await markRepeats(rows, storedRecords);
  await markSuspects(rows.filter(({ preview }) => preview.status === 'valid'), storedRecords.candidates);
}
