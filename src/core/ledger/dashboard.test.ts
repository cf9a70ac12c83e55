import { sql } from 'kysely';

import { UnsafeTotalError } from '@/core/common/money';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import {
  insertAccount,
  insertCategory,
  insertExpense,
  insertIncome,
  insertTransaction,
  insertTransfer,
} from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { getAccountBalance } from './balances';
import { getDashboard } from './dashboard';
import { listMonthlyTotals } from './monthly-totals';
import { voidTransaction } from './transaction-commands';

const TODAY = '2026-04-30';

describe('account balance', () => {
  test.each([
    ['income', 5_100_00],
    ['expense', 4_900_00],
    ['investment', 4_900_00],
  ])('is changed by an %s to %i', async (type, expected) => {
    const context = await createTestContext({ openingBalance: 5_000_00 });

    await insertTransaction(context, { type, amount: 100_00 });

    expect(await getAccountBalance(context, context.cash.id)).toBe(expected);
  });

  test('excludes a void transfer from both accounts', async () => {
    const context = await createTestContext();
    const transfer = await insertTransfer(context, { toAccountId: (await insertAccount(context)).id });

    await voidTransaction(context, transfer.id);

    expect((await getDashboard(context, TODAY)).activeAccounts.accounts).toMatchObject([
      { balance: 0 },
      { balance: 0 },
    ]);
  });

  test.each([
    ['2026-03-31', 0],
    ['2026-04-01', -100_00],
  ])('with opening date 2026-04-01 and an expense on %s is %i', async (date, expected) => {
    const context = await createTestContext({ openingDate: '2026-04-01' });

    await insertExpense(context, { date, amount: 100_00 });

    expect(await getAccountBalance(context, context.cash.id)).toBe(expected);
  });

  test('tests each side of a transfer against its own opening date', async () => {
    const context = await createTestContext();
    const bank = await insertAccount(context, { openingDate: '2026-04-01' });

    await insertTransfer(context, { date: '2026-03-31', amount: 500_00, toAccountId: bank.id });

    expect((await getDashboard(context, TODAY)).activeAccounts.accounts).toMatchObject([
      { balance: -500_00 },
      { balance: 0 },
    ]);
  });

  test('throws instead of rounding a total above 2^53', async () => {
    const context = await createTestContext();
    await insertIncome(context, { amount: 1e12 });
    await sql`
      with recursive copies(number) as (select 1 union all select number + 1 from copies where number < 9100)
      insert into transactions (id, type, date, amount, status, duplicateFlag, accountId, categoryId, source, createdAt, updatedAt)
      select 'copy' || number, type, date, amount, status, duplicateFlag, accountId, categoryId, source, createdAt, updatedAt
      from transactions, copies
    `.execute(context.database);

    await expect(getAccountBalance(context, context.cash.id)).rejects.toThrow(UnsafeTotalError);
  });
});

test('separates archived accounts from the total', async () => {
  const context = await createTestContext({ openingBalance: 5_000_00 });
  const { id } = await insertAccount(context, { openingBalance: 700_00 });
  await archiveMaster(context, { table: 'accounts', id });

  expect(await getDashboard(context, TODAY)).toMatchObject({
    activeAccounts: { total: 5_000_00 },
    archivedAccounts: { total: 700_00 },
  });
});

test('counts an expense before the opening date in the month', async () => {
  const context = await createTestContext({ openingDate: '2026-04-10' });
  await insertExpense(context, { date: '2026-04-01', amount: 100_00 });

  expect((await getDashboard(context, TODAY)).cashFlow.expense).toBe(100_00);
});

test('ranks the five largest operating expense categories', async () => {
  const context = await createTestContext();
  const drawings = await insertCategory(context, { isOperating: false });
  await insertExpense(context, { amount: 99, categoryId: drawings.id });
  for (const amount of [3, 1, 6, 2, 5, 4]) await insertExpense(context, { amount });

  const { topExpenses } = await getDashboard(context, TODAY);

  expect(topExpenses.map(({ total }) => total)).toEqual([6, 5, 4, 3, 2]);
});

test('totals active operating money by month', async () => {
  const context = await createTestContext();
  const loan = await insertCategory(context, { appliesTo: 'income', isOperating: false });
  await insertIncome(context, { date: '2026-03-31', amount: 10 });
  await insertIncome(context, { date: '2026-04-01', amount: 99, categoryId: loan.id });
  await insertExpense(context, { date: '2026-04-01', amount: 3 });
  await voidTransaction(context, (await insertExpense(context)).id);

  expect(await listMonthlyTotals(context, TODAY, 2)).toMatchObject([
    { start: '2026-03-01', income: 10, expense: 0 },
    { start: '2026-04-01', income: 0, expense: 3 },
  ]);
});
