import { MAX_AMOUNT, UnsafeTotalError } from '@/core/common/money';
import { unwrapResult } from '@/core/common/result';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { getSystemCategory } from '@/core/masters/system-categories';
import { insertRows } from '@/db/insert-rows';
import {
  insertAccount,
  insertAsset,
  insertCategory,
  insertExpense,
  insertIncome,
  insertPerson,
  insertSubcategory,
  insertTransaction,
  insertTransfer,
  insertZone,
} from '@test/support/factories';
import { buildTestReport, ENGLISH_LOCALE, getFigures, listCells } from '@test/support/report-helpers';
import { createTestContext } from '@test/support/test-context';

import { listChartPeriods } from './chart-periods';
import { sumColumn } from './report-parts';
import { REPORT_OPTIONS, type ReportKind } from './report-request';
import { TRANSACTIONS_PER_STEP } from './transaction-entries';

const RANGE_KINDS = (Object.keys(REPORT_OPTIONS) as ReportKind[]).filter(
  (kind) => REPORT_OPTIONS[kind].period !== 'payrollRun',
);

test.each(RANGE_KINDS)('%s has no sections before the first record', async (kind) => {
  const context = await createTestContext({ openingDate: '2026-04-01' });
  const subjects = { accountId: context.cash.id, personId: (await insertPerson(context)).id };
  const { subject } = REPORT_OPTIONS[kind];
  const range = { start: '2026-03-01', end: '2026-03-31' };

  const report = await buildTestReport(context, kind, {
    range,
    filters: subject && { [subject]: subjects[subject] },
  });

  expect(report.sections).toEqual([]);
});

test('rejects a total that is not a safe integer', () => {
  const rows = Array.from({ length: 10_000 }, () => ({ cells: { amount: MAX_AMOUNT } }));

  expect(() => sumColumn(rows, 'amount')).toThrow(UnsafeTotalError);
});

test.each([
  ['2026-04-14', 14],
  ['2026-04-30', 5],
  ['2027-03-31', 12],
  ['2029-06-30', 4],
])('charts 1 April 2026 to %s in %i periods', (end, periodCount) => {
  const periods = listChartPeriods(ENGLISH_LOCALE, { start: '2026-04-01', end });

  expect(periods).toHaveLength(periodCount);
  expect(periods.at(-1)?.end).toBe(end);
});

describe('income and expense', () => {
  test('includes both ends of the range and nothing outside it', async () => {
    const context = await createTestContext();
    for (const date of ['2026-03-31', '2026-04-01', '2026-04-30', '2026-05-01'])
      await insertIncome(context, { date, amount: 10_00 });

    expect((await buildTestReport(context, 'incomeExpense')).headline.value).toBe(20_00);
  });

  test('gives the rest of an itemised category its own row', async () => {
    const context = await createTestContext();
    const categoryId = (await insertCategory(context, { name: 'Fuel' })).id;
    const diesel = await insertSubcategory(context, { name: 'Diesel', categoryId });
    await insertExpense(context, { categoryId, subcategoryId: diesel.id, amount: 70_00 });
    await insertExpense(context, { categoryId, amount: 30_00 });

    expect(
      listCells(await buildTestReport(context, 'incomeExpense'), 'Expense', 'category', 'amount'),
    ).toEqual([
      ['Fuel', 100_00],
      ['Diesel', 70_00],
      ['No subcategory', 30_00],
    ]);
  });

  test('names an archived zone, and has a row for no zone', async () => {
    const context = await createTestContext();
    const zone = await insertZone(context, { name: 'Old orchard' });
    await insertExpense(context, { zoneId: zone.id, amount: 75_00 });
    await insertExpense(context, { amount: 25_00 });
    unwrapResult(await archiveMaster(context, { table: 'zones', id: zone.id }));

    expect(
      listCells(
        await buildTestReport(context, 'incomeExpense', { grouping: 'zone' }),
        'Expense',
        'zone',
        'share',
      ),
    ).toEqual([
      ['Old orchard', 75],
      ['No zone', 25],
    ]);
  });
});

describe('account statement', () => {
  test('brings the balance forward and runs it through transfers', async () => {
    const context = await createTestContext({ openingBalance: 1_000_00 });
    const bank = await insertAccount(context, { name: 'Bank' });
    await insertExpense(context, { date: '2026-03-31', amount: 100_00 });
    await insertTransfer(context, {
      date: '2026-04-02',
      amount: 50_00,
      accountId: bank.id,
      toAccountId: context.cash.id,
    });
    await insertTransfer(context, { date: '2026-04-01', amount: 200_00, toAccountId: bank.id });

    const report = await buildTestReport(context, 'accountStatement', {
      filters: { accountId: context.cash.id },
    });

    expect(listCells(report, 'Transactions', 'description', 'moneyIn', 'moneyOut', 'balance')).toEqual([
      ['Balance brought forward', null, null, 900_00],
      ['Transfer to Bank', null, 200_00, 700_00],
      ['Transfer from Bank', 50_00, null, 750_00],
    ]);
  });

  test('lists each transaction once when a page ends inside a date', async () => {
    const context = await createTestContext();
    const { sequence: _, ...expense } = await insertExpense(context, { date: '2026-04-03', amount: 1 });
    const copies = Array.from({ length: TRANSACTIONS_PER_STEP + 1 }, (_value, index) => ({
      ...expense,
      id: String(index),
      date: '2026-04-02',
    }));
    await insertRows(context.database, 'transactions', copies);

    const report = await buildTestReport(context, 'accountStatement', {
      filters: { accountId: context.cash.id },
    });

    expect(getFigures(report)['Closing balance']).toBe(-(copies.length + 1));
  });

  test('keeps the running balance under a filter', async () => {
    const context = await createTestContext({ openingBalance: 1_000_00 });
    const personId = (await insertPerson(context)).id;
    await insertExpense(context, { amount: 100_00 });
    await insertExpense(context, { amount: 30_00, personId });

    const report = await buildTestReport(context, 'accountStatement', {
      filters: { accountId: context.cash.id, personId },
    });

    expect(listCells(report, 'Transactions', 'balance')).toEqual([[1_000_00], [870_00]]);
  });

  test('leaves out a transaction before the opening date', async () => {
    const context = await createTestContext({ openingBalance: 1_000_00, openingDate: '2026-04-10' });
    await insertExpense(context, { date: '2026-04-09' });

    const report = await buildTestReport(context, 'accountStatement', {
      filters: { accountId: context.cash.id },
    });

    expect(listCells(report, 'Transactions', 'date', 'description', 'balance')).toEqual([
      ['2026-04-10', 'Opening balance', 1_000_00],
    ]);
  });
});

describe('sales', () => {
  async function listProducts(sales: [amount: number, quantity: number | null, unit: string | null][]) {
    const context = await createTestContext();
    const categoryId = (await insertCategory(context, { appliesTo: 'income' })).id;
    for (const [amount, quantityThousandths, unit] of sales)
      await insertIncome(context, { categoryId, amount, quantityThousandths, unit });
    return listCells(
      await buildTestReport(context, 'sales'),
      'By product',
      'quantity',
      'unit',
      'averagePrice',
    );
  }

  test('leaves out a reconciliation adjustment', async () => {
    const context = await createTestContext();
    const categoryId = (await getSystemCategory(context, 'adjustmentIncome')).id;
    await insertIncome(context, { categoryId, amount: 50_00 });
    await insertIncome(context, { amount: 700_00 });

    expect((await buildTestReport(context, 'sales')).headline.value).toBe(700_00);
  });

  test('averages 600 kg for 30,000 to 50.00 a kg, whatever the case of the unit', async () => {
    expect(
      await listProducts([
        [24_000_00, 400_000, 'kg'],
        [6_000_00, 200_000, 'KG'],
      ]),
    ).toEqual([[600_000, 'kg', 50_00]]);
  });

  test('keeps other units and sales with no quantity out of an average', async () => {
    expect(
      await listProducts([
        [30_000_00, 600_000, 'kg'],
        [1_000_00, 3_000, 'crate'],
        [500_00, null, null],
      ]),
    ).toEqual([
      [600_000, 'kg', 50_00],
      [3_000, 'crate', 333_33],
      [null, null, null],
    ]);
  });

  test('does not count a loan as a sale', async () => {
    const context = await createTestContext();
    const loan = await insertCategory(context, { appliesTo: 'income', isOperating: false });
    await insertIncome(context, { categoryId: loan.id });

    expect((await buildTestReport(context, 'sales')).sections).toEqual([]);
  });
});

test('the input register lists only farm inputs, by zone', async () => {
  const context = await createTestContext();
  const categoryId = (await insertCategory(context, { isFarmInput: true })).id;
  const zoneId = (await insertZone(context, { name: 'North field' })).id;
  const personId = (await insertPerson(context, { name: 'रमेश खाद भंडार' })).id;
  await insertExpense(context, {
    categoryId,
    zoneId,
    personId,
    reference: 'B-7',
    quantityThousandths: 2_500,
    unit: 'tonne',
  });
  await insertExpense(context, { categoryId });
  await insertExpense(context, { zoneId });

  const report = await buildTestReport(context, 'inputRegister');

  expect(report.sections.map(({ title }) => title)).toEqual(['North field', 'No zone']);
  expect(listCells(report, 'North field', 'date', 'supplier', 'quantity', 'unit', 'billReference')).toEqual([
    ['2026-04-30', 'रमेश खाद भंडार', 2_500, 'tonne', 'B-7'],
  ]);
});

test('the party statement counts an investment as paid', async () => {
  const context = await createTestContext();
  const personId = (await insertPerson(context)).id;
  await insertIncome(context, { personId, amount: 500_00 });
  await insertTransaction(context, { type: 'investment', personId, amount: 800_00 });
  await insertExpense(context);

  expect(getFigures(await buildTestReport(context, 'partyStatement', { filters: { personId } }))).toEqual({
    'Received minus paid': -300_00,
    Received: 500_00,
    Paid: 800_00,
  });
});

test('the asset register shows the assets with their status in the period', async () => {
  const context = await createTestContext();
  await insertAsset(context, { name: 'Sold earlier', status: 'disposed', disposedDate: '2026-02-28' });
  await insertAsset(context, { name: 'Sold in March', status: 'disposed', disposedDate: '2026-03-31' });
  await insertAsset(context, { name: 'Sold later', status: 'disposed', disposedDate: '2026-04-01' });
  await insertAsset(context, { name: 'Bought later', purchaseDate: '2026-04-01' });

  const report = await buildTestReport(context, 'assetRegister', {
    range: { start: '2026-03-01', end: '2026-03-31' },
  });

  expect(listCells(report, 'Held at the end of the period', 'asset')).toEqual([['Sold later']]);
  expect(listCells(report, 'Disposed of in this period', 'asset')).toEqual([['Sold in March']]);
});

test('the monthly summary merges the categories after the fifth into one row', async () => {
  const context = await createTestContext();
  for (const amount of [7, 6, 5, 4, 3, 2, 1]) await insertExpense(context, { amount });

  const rows = listCells(
    await buildTestReport(context, 'monthlySummary'),
    'Top expenses',
    'category',
    'amount',
  );

  expect(rows.slice(5)).toEqual([['2 others', 3]]);
});
