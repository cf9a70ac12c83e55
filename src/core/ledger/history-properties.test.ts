import * as fc from 'fast-check';

import { unwrapResult } from '@/core/common/result';
import { TRANSACTION_TYPES } from '@/db/tables/ledger';
import { insertAccount, insertCategory, insertPerson, insertTransaction } from '@test/support/factories';
import { listStoredTransactions } from '@test/support/import-factories';
import { createTestContext } from '@test/support/test-context';

import { getHistoryPage, getHistorySummary, HISTORY_PAGE_SIZE } from './history';
import { voidTransaction } from './transaction-commands';

// Compares History under random filters with a model that filters and totals the stored rows in TypeScript.

const DATES = ['2026-04-01', '2026-04-02', '2026-04-03', '2026-04-04'];

let context, accounts, person, categoryIds, transactions;

beforeAll(async () => {
  context = await createTestContext();
  accounts = [];
  for (const openingDate of DATES.slice(0, 3)) accounts.push(await insertAccount(context, { openingDate }));
  person = await insertPerson(context);
  categoryIds = {};
  for (const appliesTo of ['income', 'expense', 'investment'] as const) {
    categoryIds[appliesTo] = (await insertCategory(context, { appliesTo })).id;
  }
  const anyEntry = fc.record({
    type: fc.constantFrom(...TRANSACTION_TYPES),
    date: fc.constantFrom(...DATES),
    amount: fc.integer({ min: 1, max: 1e9 }),
    sides: fc.shuffledSubarray(accounts, { minLength: 2 }),
    personId: fc.constantFrom(null, person.id),
    note: fc.constantFrom(null, 'seed', '["seed"]\\', 'खाद'),
    isVoid: fc.constantFrom(false, false, false, true),
  });
  const entries = await fc.sample(anyEntry, { seed: 1, numRuns: 6 * HISTORY_PAGE_SIZE });
  for (const { sides, isVoid, ...fields } of entries) {
    const { id } = await insertTransaction(context, {
      ...fields,
      accountId: sides[0].id,
      toAccountId: fields.type === 'transfer' ? sides[1].id : null,
      categoryId: categoryIds[fields.type],
    });
    if (isVoid) unwrapResult(await voidTransaction(context, id));
  }
  transactions = await listStoredTransactions(context);
});

function createFilterArbitrary() {
  const allowAbsence = (arbitrary) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
  const accountIds = accounts.map(({ id }) => id);
  return fc.record({
    startDate: allowAbsence(fc.constantFrom(...DATES)),
    endDate: allowAbsence(fc.constantFrom(...DATES)),
    type: allowAbsence(fc.constantFrom(...TRANSACTION_TYPES)),
    categoryId: allowAbsence(fc.constant(categoryIds.expense)),
    personId: allowAbsence(fc.constantFrom(null, person.id)),
    search: allowAbsence(fc.constant('seed')),
    accountIds: fc.option(fc.subarray(accountIds, { minLength: 1 }), { nil: undefined, freq: 2 }),
    isBalance: allowAbsence(fc.constant(true)),
    status: fc.constantFrom(undefined, 'all', 'void'),
  });
}

function isFilteredSide({ accountIds, isBalance }, { date }, accountId) {
  if (!accountIds.includes(accountId)) return false;
  return !isBalance || date >= accounts.find(({ id }) => id === accountId).openingDate;
}

function isSelected(filter, row) {
  const { startDate = '', endDate = '9999', status = 'active', search } = filter;
  return (
    row.date >= startDate &&
    row.date <= endDate &&
    [row.status, 'all'].includes(status) &&
    ['type', 'categoryId', 'personId'].every((key) => [undefined, row[key]].includes(filter[key])) &&
    (!search || row.note?.includes(search)) &&
    (!filter.accountIds || [row.accountId, row.toAccountId].some((id) => isFilteredSide(filter, row, id)))
  );
}

function getNetAmount(filter, row) {
  if (filter.status === 'all' && row.status === 'void') return 0;
  if (row.type !== 'transfer') return row.type === 'income' ? row.amount : -row.amount;
  if (!filter.accountIds) return 0;
  const getSideAmount = (accountId) => (isFilteredSide(filter, row, accountId) ? row.amount : 0);
  return getSideAmount(row.toAccountId) - getSideAmount(row.accountId);
}

function listExpectedRows(filter) {
  return transactions
    .filter((row) => isSelected(filter, row))
    .sort((first, second) => second.date.localeCompare(first.date) || second.sequence - first.sequence)
    .map((row) => ({ id: row.id, date: row.date, note: row.note, netAmount: getNetAmount(filter, row) }));
}

function sumNetAmounts(rows) {
  return rows.reduce((total, { netAmount }) => total + netAmount, 0);
}

async function listPages(filter, cursor = null) {
  const page = await getHistoryPage(context, filter, cursor);
  return page.nextCursor ? [page, ...(await listPages(filter, page.nextCursor))] : [page];
}

function assertForAnyFilter(check) {
  return fc.assert(
    fc.asyncProperty(createFilterArbitrary(), (filter) => check(filter, listExpectedRows(filter))),
    { seed: 1, numRuns: 150 },
  );
}

test('lists each row of a filter once, newest first', () =>
  assertForAnyFilter(async (filter, expectedRows) => {
    expect((await listPages(filter)).flatMap(({ rows }) => rows)).toMatchObject(expectedRows);
  }));

test('gives the total of each whole day once', () =>
  assertForAnyFilter(async (filter, expectedRows) => {
    const dates = [...new Set(expectedRows.map(({ date }) => date))];

    expect((await listPages(filter)).flatMap(({ dayTotals }) => Object.entries(dayTotals))).toEqual(
      dates.map((date) => [date, sumNetAmounts(expectedRows.filter((row) => row.date === date))]),
    );
  }));

test('counts and totals the rows of a filter', () =>
  assertForAnyFilter(async (filter, expectedRows) => {
    expect(await getHistorySummary(context, filter)).toMatchObject({
      transactionCount: expectedRows.length,
      total: sumNetAmounts(expectedRows),
    });
  }));
