import type { CoreContext } from '@/core/common/context';
import { processInChunks } from '@/core/common/progress';
import { isFlaggablePair } from '@/core/ledger/duplicate-rule';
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
  /** Set when the row repeats a record by `exportedId` alone, because one of them was edited after the export. */
  originalId?: string;
}

export type TransactionRow = PlannedRow<TransactionRowData>;

interface StoredRecords {
  /** The active records that could meet the duplicate rule with a row, or equal it. */
  candidates: NewTransaction[];
  /** The active records whose ids are in the file. */
  recordsByExportedId: Map<string | null, NewTransaction>;
}

async function loadStoredRecords(context: CoreContext, rows: TransactionRow[]): Promise<StoredRecords> {
  const candidatesById = new Map<string, NewTransaction>();
  const recordsByExportedId = new Map<string | null, NewTransaction>();
  await processInChunks(rows, CHUNK_SIZE, async (chunk) => {
    const groups = await loadDuplicateCandidates(
      context,
      chunk.map(({ data }) => data.transaction),
    );
    for (const record of [...groups.values()].flat()) candidatesById.set(record.id, record);

    const ids = chunk.flatMap(({ data }) => data.exportedId ?? []);
    if (ids.length === 0) return;
    const query = context.database.selectFrom('transactions').selectAll().where(IS_ACTIVE);
    for (const record of await query.where('id', 'in', selectValues(ids)).execute())
      recordsByExportedId.set(record.id, record);
  });
  return { candidates: [...candidatesById.values()], recordsByExportedId };
}

async function markRepeats(
  rows: TransactionRow[],
  { candidates, recordsByExportedId }: StoredRecords,
): Promise<void> {
  const repeatedRecords = await matchRepeats(
    rows.filter(({ data }) => !recordsByExportedId.has(data.exportedId)).map(({ data }) => data.transaction),
    candidates.filter(({ id }) => !recordsByExportedId.has(id)),
  );
  for (const { preview, data } of rows) {
    const record = recordsByExportedId.get(data.exportedId) ?? repeatedRecords.get(data.transaction);
    if (!record) continue;
    preview.status = 'duplicate';
    preview.notices.unshift({ code: 'repeatsRecord', params: { date: record.date } });
    data.transaction.duplicateFlag = 'suspected';
    if (!isFlaggablePair(data.transaction, record)) data.originalId = record.id;
  }
}

async function markSuspects(validRows: TransactionRow[], candidates: NewTransaction[]): Promise<void> {
  const index = createDuplicateIndex();
  const rowNumbersById = new Map<string, number>();
  await processInChunks(candidates, CHUNK_SIZE, (chunk) => chunk.forEach(index.addTransaction));
  await processInChunks(validRows, CHUNK_SIZE, (chunk) => {
    for (const { preview, data } of chunk) {
      const match = index.addTransaction(data.transaction);
      rowNumbersById.set(data.transaction.id, preview.rowNumber);
      if (!match) continue;
      const rowNumber = rowNumbersById.get(match.id);
      preview.notices.unshift(
        rowNumber
          ? { code: 'resemblesRow', params: { rowNumber } }
          : { code: 'resemblesRecord', params: { date: match.date } },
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
  await markSuspects(
    rows.filter(({ preview }) => preview.status === 'valid'),
    storedRecords.candidates,
  );
}
