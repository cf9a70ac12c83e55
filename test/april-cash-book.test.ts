import { getMonthRange } from '@/core/common/date-range';
import { listAccountBalances } from '@/core/ledger/balances';
import { calculateCashFlow, listCategoryTotals } from '@/core/ledger/category-totals';
import { getHistoryPage } from '@/core/ledger/history';
import { createAprilFarm } from '@test/support/april-farm';

test('gives the account balances of the April cash book', async () => {
  const accounts = await listAccountBalances(await createAprilFarm());

  expect(accounts).toMatchObject([
    { name: 'Cash', balance: 68_700_00 },
    { name: 'Bank', balance: 5_50_522_00 },
  ]);
});

test('separates the loan and the capital from income', async () => {
  const totals = await listCategoryTotals(await createAprilFarm(), getMonthRange('2026-04-01'));

  expect(calculateCashFlow(totals)).toEqual({
    income: 30_640_00,
    expense: 16_418_00,
    investment: 45_000_00,
    otherIncome: 4_00_000_00,
    otherExpense: 0,
  });
});

test('flags no duplicate in the April cash book', async () => {
  const page = await getHistoryPage(await createAprilFarm(), { duplicateFlag: 'suspected' });

  expect(page.rows).toEqual([]);
});
