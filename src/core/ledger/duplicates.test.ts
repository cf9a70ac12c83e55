import {
  insertAccount,
  insertCategory,
  insertExpense,
  insertIncome,
  insertPerson,
} from '@test/support/factories';
import { importCsv, listStoredTransactions } from '@test/support/import-factories';
import { createTestContext } from '@test/support/test-context';

import { clearDuplicateFlag, countSuspectedDuplicates, findDuplicatePair } from './duplicate-review';
import { getHistorySummary } from './history';
import {
  createTransaction,
  restoreTransaction,
  updateTransaction,
  voidTransaction,
} from './transaction-commands';
import { requireTransaction } from './write-transactions';

let context;
let input;
let original;

beforeEach(async () => {
  context = await createTestContext();
  const personId = (await insertPerson(context)).id;
  const categoryId = (await insertCategory(context)).id;
  input = {
    type: 'expense',
    date: '2026-03-03',
    amount: 300_00,
    accountId: context.cash.id,
    categoryId,
    personId,
    reference: 'B-1',
  };
  original = await insertExpense(context, input);
});

async function getFlag({ id }) {
  return (await requireTransaction(context, id)).duplicateFlag;
}

test.each([
  [{ date: '2026-03-01' }, 'none'],
  [{ date: '2026-03-02' }, 'suspected'],
  [{ date: '2026-03-04' }, 'suspected'],
  [{ date: '2026-03-05' }, 'none'],
  [{ amount: 300_01 }, 'none'],
  [{ reference: 'B-2' }, 'suspected'],
  [{ personId: null, reference: ' b-1' }, 'suspected'],
  [{ personId: null, reference: 'B-2' }, 'none'],
])('flags a copy with %j as %s', async (overrides, expected) => {
  expect(await getFlag(await insertExpense(context, { ...input, ...overrides }))).toBe(expected);
});

test('does not match another account', async () => {
  const accountId = (await insertAccount(context)).id;

  expect(await getFlag(await insertExpense(context, { ...input, accountId }))).toBe('none');
});

test('does not match another type', async () => {
  expect(await getFlag(await insertIncome(context, { ...input, categoryId: null }))).toBe('none');
});

test('does not match on an empty party and reference', async () => {
  await insertExpense(context, { amount: 50_00, reference: '' });

  expect(await getFlag(await insertExpense(context, { amount: 50_00, reference: ' ' }))).toBe('none');
});

test('does not match a void transaction', async () => {
  await voidTransaction(context, original.id);

  expect(await getFlag(await insertExpense(context, input))).toBe('none');
});

test('returns the matches of an unconfirmed duplicate and writes nothing', async () => {
  const result = await createTransaction(context, input);

  expect(result.value).toMatchObject({ status: 'duplicate', matches: [{ id: original.id }] });
  expect((await getHistorySummary(context, {})).transactionCount).toBe(1);
});

test('returns the matches of an edit that creates a duplicate', async () => {
  const { id } = await insertExpense(context, { ...input, amount: 30_00 });

  const result = await updateTransaction(context, { id, amount: 300_00 });

  expect(result.value).toMatchObject({ status: 'duplicate', matches: [{ id: original.id }] });
});

test('flags only the record being saved', async () => {
  await insertExpense(context, input);

  expect(await countSuspectedDuplicates(context)).toBe(1);
});

test('pairs a flagged record with its match', async () => {
  const copy = await insertExpense(context, input);

  expect(await findDuplicatePair(context, copy.id)).toMatchObject({
    suspect: { id: copy.id },
    match: { id: original.id },
  });
});

test('keeps a cleared flag after a note edit', async () => {
  const copy = await insertExpense(context, input);
  await clearDuplicateFlag(context, copy.id);

  await updateTransaction(context, { id: copy.id, note: 'Second load' });

  expect(await getFlag(copy)).toBe('cleared');
});

test('flags a cleared record again after an edit of a compared field', async () => {
  const copy = await insertExpense(context, input);
  await clearDuplicateFlag(context, copy.id);

  await updateTransaction(context, { id: copy.id, date: '2026-03-04', allowsDuplicate: true });

  expect(await getFlag(copy)).toBe('suspected');
});

test('unflags a record whose match is voided', async () => {
  const copy = await insertExpense(context, input);

  await voidTransaction(context, original.id);

  expect(await getFlag(copy)).toBe('none');
});

test('unflags a record whose match is edited to differ', async () => {
  const copy = await insertExpense(context, input);

  await updateTransaction(context, { id: original.id, amount: 1_00 });

  expect(await getFlag(copy)).toBe('none');
});

test('keeps the flag while another match is active', async () => {
  const copy = await insertExpense(context, input);
  await insertExpense(context, input);

  await voidTransaction(context, original.id);

  expect(await getFlag(copy)).toBe('suspected');
});

test('flags a restored record that has gained a match', async () => {
  await voidTransaction(context, original.id);
  await insertExpense(context, input);

  await restoreTransaction(context, original.id);

  expect(await getFlag(original)).toBe('suspected');
});

test.each([
  ['original', 0],
  ['copy', 1],
])('unflags an imported exact copy after a note edit of the %s', async (_name, index) => {
  const emptyContext = await createTestContext();
  const lines = ['date,type,amount,account,note', '2026-04-10,expense,50,Cash,Tea'];
  await importCsv(emptyContext, lines);
  await importCsv(emptyContext, lines, { includedRowNumbers: [2] });
  const { id } = (await listStoredTransactions(emptyContext))[index];

  await updateTransaction(emptyContext, { id, note: 'Evening tea' });

  expect(await countSuspectedDuplicates(emptyContext)).toBe(0);
});

test('keeps a suspected flag after a note edit', async () => {
  const copy = await insertExpense(context, input);

  await updateTransaction(context, { id: copy.id, note: 'Diesel' });

  expect(await getFlag(copy)).toBe('suspected');
});
