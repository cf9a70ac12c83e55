import { listDates } from '@/core/common/date-range';
import { listAccountBalances } from '@/core/ledger/balances';
import { countSuspectedDuplicates, findDuplicatePair } from '@/core/ledger/duplicate-review';
import { voidTransaction } from '@/core/ledger/transaction-commands';
import { importCsv, listStoredTransactions, previewCsv } from '@test/support/import-factories';
import { createTestContext } from '@test/support/test-context';

import { undoImport } from '../import-batches';
import { clearImportFlags, findFlaggedImport } from '../import-flags';

const OPTIONS = { createsMissingParties: true };

/** Each of `rows` is `date,party,reference,note` of an income of 1,800.00 to Cash. */
function createLines(rows) {
  return ['type,amount,account,date,party,reference,note', ...rows.map((row) => `income,1800,Cash,${row}`)];
}

async function createLedger(rows) {
  const context = await createTestContext();
  const batch = await importCsv(context, createLines(rows), OPTIONS);
  return { ...context, batch };
}

async function listOutcomes(context, rows) {
  const preview = await previewCsv(context, createLines(rows), OPTIONS);
  return preview.rows.map(({ status, notices }) =>
    notices[0]?.code.startsWith('resembles') ? 'suspected' : status,
  );
}

test.each([
  ['the same reference a day later', '2026-04-10,Dairy,B1', '2026-04-11,,b1', 'duplicate'],
  ['the same reference two days later', '2026-04-10,Dairy,B1', '2026-04-12,Dairy,B1', 'valid'],
  ['the same party and date', '2026-04-10,Dairy,,morning', '2026-04-10,Dairy,,evening', 'duplicate'],
  ['the same party and date, with one reference', '2026-04-10,Dairy,B1', '2026-04-10,Dairy,', 'duplicate'],
  [
    'the same party and date, with differing references',
    '2026-04-10,Dairy,B1',
    '2026-04-10,Dairy,B2',
    'suspected',
  ],
  ['the same party a day earlier', '2026-04-10,Dairy', '2026-04-09,Dairy', 'suspected'],
  ['every column equal, with no party or reference', '2026-04-10,,,milk', '2026-04-10,,,milk', 'duplicate'],
  ['another note, with no party or reference', '2026-04-10,,,milk', '2026-04-10,,,ghee', 'valid'],
])('classifies a row with %s', async (_, storedRow, row, outcome) => {
  expect(await listOutcomes(await createLedger([storedRow]), [row])).toEqual([outcome]);
});

test('matches a record to at most one row', async () => {
  expect(await listOutcomes(await createLedger(['2026-04-10']), ['2026-04-10', '2026-04-10'])).toEqual([
    'duplicate',
    'valid',
  ]);
});

test('matches a record to the row that is most like it', async () => {
  const outcomes = await listOutcomes(await createLedger(['2026-04-10,,B1']), [
    '2026-04-09,,B1',
    '2026-04-10,,B1',
  ]);

  expect(outcomes).toEqual(['suspected', 'duplicate']);
});

test('prefers invalid to duplicate', async () => {
  const outcomes = await listOutcomes(await createLedger(['2026-04-10,,B1']), [
    `2026-04-10,,B1,${'x'.repeat(1001)}`,
  ]);

  expect(outcomes).toEqual(['invalid']);
});

test('flags only the later of two rows of the file', async () => {
  const context = await createLedger(['2026-04-10,Dairy', '2026-04-10,Dairy']);

  expect(await listStoredTransactions(context)).toMatchObject([
    { duplicateFlag: 'none' },
    { duplicateFlag: 'suspected' },
  ]);
});

test('imports 30 daily milk sales although the sale of 31 March exists', async () => {
  const context = await createLedger(['2026-03-31,Dairy']);
  const rows = listDates({ start: '2026-04-01', end: '2026-04-30' }).map((date) => `${date},Dairy`);

  await importCsv(context, createLines(rows));

  expect(await listAccountBalances(context)).toMatchObject([{ balance: 1_800_00 + 54_000_00 }]);
});

describe('an exact copy that is imported anyway', () => {
  async function importCopy() {
    const context = await createLedger(['2026-04-10']);
    await importCsv(context, createLines(['2026-04-10']), { includedRowNumbers: [2] });
    const [original, copy] = await listStoredTransactions(context);
    return { context, original, copy };
  }

  test('is paired with its original for review', async () => {
    const { context, original, copy } = await importCopy();

    expect(await findDuplicatePair(context, copy.id)).toMatchObject({ match: { id: original.id } });
  });

  test('loses its flag when the original is voided', async () => {
    const { context, original } = await importCopy();

    await voidTransaction(context, original.id);

    expect(await countSuspectedDuplicates(context)).toBe(0);
  });
});

test('clears the flags of one import only', async () => {
  const context = await createLedger(['2026-04-01,Dairy', '2026-04-02,Dairy', '2026-04-03,Dairy']);
  const otherBatch = await importCsv(context, createLines(['2026-04-04,Dairy']));

  expect(await clearImportFlags(context, context.batch.id)).toEqual({ ok: true, value: 2 });
  expect(await findFlaggedImport(context, context.batch.id)).toBeNull();
  expect(await findFlaggedImport(context, otherBatch.id)).toEqual({
    fileName: 'book.csv',
    suspectedCount: 1,
  });
});

describe('undoImport', () => {
  test('voids the transactions of that import only', async () => {
    const context = await createLedger(['2026-04-01,Dairy']);
    await importCsv(context, createLines(['2026-04-02,Dairy']));

    await undoImport(context, context.batch.id);

    expect(await listStoredTransactions(context)).toMatchObject([
      { status: 'void' },
      { status: 'active', duplicateFlag: 'none' },
    ]);
  });

  test('lets the same file be imported again', async () => {
    const context = await createLedger(['2026-04-01,Dairy,B1']);

    await undoImport(context, context.batch.id);

    expect(await listOutcomes(context, ['2026-04-01,Dairy,B1'])).toEqual(['valid']);
  });

  test('refuses an import that is already undone', async () => {
    const context = await createLedger(['2026-04-01']);
    await undoImport(context, context.batch.id);

    expect(await undoImport(context, context.batch.id)).toMatchObject({
      errors: [{ code: 'importNotUndoable' }],
    });
  });
});
