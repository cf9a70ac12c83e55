import memoizeOne from 'memoize-one';

import { type CalendarDate, getLatestEntryDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { processInChunks } from '@/core/common/progress';
import { createTransactionValidator } from '@/core/ledger/transaction-schema';
import { buildTransaction, insertFlaggedTransactions } from '@/core/ledger/write-transactions';

import {
  type ImportPlan,
  type PlanRequest,
  readRows,
  WRITE_CHUNK_SIZE,
  type WriteRequest,
} from '../import-plan';
import type { FileRow } from '../read-import-file';
import { markDuplicates, type TransactionRowData } from './mark-duplicates';
import { createMissingParties } from './missing-parties';
import { readTransactionRow } from './read-transaction-row';
import { loadTransactionMasters } from './transaction-masters';

/** One validator for the preview and the commit of a file, whose field results depend on `latestDate` alone. */
const getFileValidator = memoizeOne((_rows: FileRow[], latestDate: CalendarDate) =>
  createTransactionValidator({ latestDate }),
);

export async function planTransactions(context: CoreContext, request: PlanRequest): Promise<ImportPlan> {
  const masters = await loadTransactionMasters(context);
  const missingParties = createMissingParties(masters.byId);
  const rowContext = {
    masters,
    validateFields: getFileValidator(request.rows, getLatestEntryDate(context.clock)),
    missingParties: request.createsMissingParties ? missingParties : null,
  };
  const { previews, plannedRows } = await readRows(request, (reader): TransactionRowData | null => {
    const fields = readTransactionRow(reader, rowContext);
    if (!fields) return null;
    reader.preview.notices.push(...missingParties.listNotices(fields.personId));
    // A real id takes a native call on a phone, so only a row that is written gets one.
    const generateId = (): string => `provisional:${reader.preview.rowNumber}`;
    const transaction = buildTransaction({ ...context, generateId }, fields, {
      source: 'import',
      sourceRef: null,
    });
    return { transaction, exportedId: reader.readText('id')?.toLowerCase() ?? null };
  });
  await markDuplicates(context, plannedRows);

  async function writeRows(
    writeContext: WriteContext,
    { batchId, rowNumbers, onProgress }: WriteRequest,
  ): Promise<void> {
    const rows = plannedRows
      .filter(({ preview }) => rowNumbers.has(preview.rowNumber))
      .map(({ data }) => data);
    const storedPartyIds = await missingParties.insertParties(
      writeContext,
      rows.map(({ transaction }) => transaction),
    );
    function insertChunk(chunk: TransactionRowData[]): Promise<void> {
      const originalIds = new Map<string, string>();
      const records = chunk.map(({ transaction, originalId }) => {
        const id = writeContext.generateId();
        if (originalId) originalIds.set(id, originalId);
        const personId = storedPartyIds.get(transaction.personId) ?? transaction.personId;
        return { ...transaction, id, personId, sourceRef: batchId };
      });
      return insertFlaggedTransactions(writeContext, records, 'import', originalIds);
    }
    await processInChunks(rows, WRITE_CHUNK_SIZE, insertChunk, onProgress);
  }

  return { rows: previews, writeRows };
}
