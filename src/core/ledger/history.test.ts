import { createAprilFarm } from '@test/support/april-farm';
import { insertAccount, insertCategory, insertExpense, insertTransfer } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { getHistoryPage, getHistorySummary, HISTORY_PAGE_SIZE } from './history';
import { voidTransaction } from './transaction-commands';

describe('filters on the April cash book', () => {
  let farm;

  beforeAll(async () => {
    farm = await createAprilFarm();
  });

  test.each([
    [{}, 11, 3_69_222_00],
    [{ startDate: '2026-04-03', endDate: '2026-04-10' }, 4, 29_900_00],
    [{ type: 'transfer' }, 1, 0],
    [{ type: 'income', isOperating: true }, 2, 30_640_00],
    [{ isOperating: false }, 2, 4_00_000_00],
    [{ type: 'expense', zoneId: null }, 3, -218_00],
    [{ search: 'DIESEL' }, 1, -1_200_00],
    [{ search: 'inv-7' }, 1, 30_000_00],
    [{ search: 'भंडार' }, 1, -15_000_00],
    [{ search: '%' }, 0, 0],
    [{ search: '_' }, 0, 0],
  ])('%j selects %i rows with the total %i', async (filter, transactionCount, total) => {
    expect(await getHistorySummary(farm, filter)).toMatchObject({ transactionCount, total });
  });

  test.each([
    ['categoryId', 'Refreshments', -100_00],
    ['subcategoryId', 'Diesel', -1_200_00],
    ['personId', 'Pune Market', 30_000_00],
    ['costCentreId', 'Turmeric', -15_000_00],
    ['zoneId', 'North field', 28_800_00],
  ])('%s of %s has the total %i', async (field, name, total) => {
    expect((await getHistorySummary(farm, { [field]: farm.getId(name) })).total).toBe(total);
  });

  test.each([
    [['Cash'], 68_700_00],
    [['Bank'], 5_50_522_00],
    [['Cash', 'Bank'], 6_19_222_00],
  ])('the balance filter of %j totals %i', async (names, total) => {
    expect(
      (await getHistorySummary(farm, { accountIds: names.map(farm.getId), isBalance: true })).total,
    ).toBe(total);
  });
});

test('counts one side of a transfer that precedes the other opening date', async () => {
  const context = await createTestContext();
  const bank = await insertAccount(context, { openingDate: '2026-04-01' });
  await insertTransfer(context, { date: '2026-03-31', amount: 500_00, toAccountId: bank.id });

  const summary = await getHistorySummary(context, {
    accountIds: [context.cash.id, bank.id],
    isBalance: true,
  });

  expect(summary.total).toBe(-500_00);
});

test('applies the current values of a filter object that an earlier page used', async () => {
  const context = await createTestContext();
  await insertExpense(context, { note: 'diesel' });
  const filter = { search: 'diesel' };
  await getHistoryPage(context, filter);

  filter.search = 'seeds';

  expect((await getHistoryPage(context, filter)).rows).toEqual([]);
});

test('marks a row that precedes the opening date', async () => {
  const context = await createTestContext({ openingDate: '2026-04-01' });
  await insertExpense(context, { date: '2026-03-31' });
  await insertExpense(context, { date: '2026-04-01' });

  expect((await getHistoryPage(context, {})).rows).toMatchObject([
    { isBeforeOpening: false },
    { isBeforeOpening: true },
  ]);
});

test.each([
  [undefined, 1, -1],
  ['void', 1, -10],
  ['all', 2, -1],
])('the status filter %s selects %i rows with the total %i', async (status, transactionCount, total) => {
  const context = await createTestContext();
  await insertExpense(context, { amount: 1 });
  await voidTransaction(context, (await insertExpense(context, { amount: 10 })).id);

  expect(await getHistorySummary(context, { status })).toMatchObject({ transactionCount, total });
});

describe('a day that spans two pages', () => {
  const rowCount = HISTORY_PAGE_SIZE + 5;
  let context;
  let firstPage;

  beforeAll(async () => {
    context = await createTestContext();
    const categoryId = (await insertCategory(context)).id;
    for (let index = 0; index < rowCount; index += 1) await insertExpense(context, { amount: 1, categoryId });
    firstPage = await getHistoryPage(context, {});
  });

  test('has its whole total on the first page', () => {
    expect(firstPage.dayTotals).toEqual({ '2026-04-30': -rowCount });
  });

  test('continues on the second page with no row repeated or skipped', async () => {
    const secondPage = await getHistoryPage(context, {}, firstPage.nextCursor);

    expect(secondPage.rows.map(({ sequence }) => sequence)).toEqual([5, 4, 3, 2, 1]);
    expect(secondPage.nextCursor).toBeNull();
  });
});
