import { createAprilFarm } from './support/april-farm';
import { createAprilFarmWithLabour } from './support/april-labour';
import { buildTestReport, getFigures, getSection, listCells } from './support/report-helpers';

// No test writes, so all of them share one farm.
let farm: Awaited<ReturnType<typeof createAprilFarmWithLabour>>;

beforeAll(async () => {
  farm = await createAprilFarmWithLabour();
});

async function getSectionTotals(context: Parameters<typeof buildTestReport>[0]) {
  const { sections } = await buildTestReport(context, 'incomeExpense');
  return Object.fromEntries(sections.map(({ title, total }) => [title, total?.cells.amount]));
}

test('keeps investments and non-operating money of the cash book in their own sections', async () => {
  expect(await getSectionTotals(await createAprilFarm())).toEqual({
    Income: 30_640_00,
    Expense: 16_418_00,
    Investments: 45_000_00,
    'Other money in': 4_00_000_00,
  });
});

test('counts wages, advances and repayments as money paid and received', async () => {
  expect(await getSectionTotals(farm)).toMatchObject({ Expense: 31_118_00, 'Other money in': 4_01_200_00 });
});

test('ranks the expense categories, with subcategories under their category', async () => {
  expect(listCells(await buildTestReport(farm, 'incomeExpense'), 'Expense', 'category', 'amount')).toEqual([
    ['Compost', 15_000_00],
    ['Wages', 9_700_00],
    ['Labour advance', 5_000_00],
    ['Fuel', 1_200_00],
    ['Diesel', 1_200_00],
    ['Bank charges', 118_00],
    ['Refreshments', 100_00],
  ]);
});

test('gives the profit and the labour cost of each zone', async () => {
  const report = await buildTestReport(farm, 'profit');

  expect(listCells(report, 'Profit by zone', 'zone', 'labourCost', 'profit')).toEqual([
    ['North field', 10_400_00, 18_400_00],
    ['No zone', 0, 422_00],
    ['River field', 6_300_00, -21_300_00],
  ]);
  expect(getFigures(report)).toEqual({
    Profit: -2_478_00,
    Income: 30_640_00,
    Expense: 16_418_00,
    'Labour cost': 16_700_00,
  });
});

test('gives the profit of each crop', async () => {
  expect(
    listCells(
      await buildTestReport(farm, 'profit', { grouping: 'costCentre' }),
      'Profit by crop',
      'crop',
      'profit',
    ),
  ).toEqual([
    ['Vegetables', 28_800_00],
    ['Turmeric', -15_000_00],
    ['No crop', -16_278_00],
  ]);
});

test('subtracts the overpayment from labour cost and ignores the write-off of an opening advance', async () => {
  expect(getFigures(await buildTestReport(farm, 'labourCost'))).toEqual({
    'Labour cost': 16_700_00,
    'Days and overtime': 17_150_00,
    Overpayments: -450_00,
  });
});

test('summarises the month', async () => {
  const report = await buildTestReport(farm, 'monthlySummary');

  expect(getFigures(report)).toEqual({
    Profit: -2_478_00,
    'In all accounts': 6_05_722_00,
    'Advances owed': 0,
  });
  expect(listCells(report, 'Balances', 'account', 'amount')).toEqual([
    ['Cash', 57_400_00],
    ['Bank', 5_48_322_00],
  ]);
});

test('compares May with April', async () => {
  const report = await buildTestReport(farm, 'monthlySummary', {
    range: { start: '2026-05-01', end: '2026-05-31' },
  });

  expect(getSection(report, 'Profit against last month').total?.cells).toMatchObject({
    lastMonth: -2_478_00,
    thisMonth: 0,
    change: 2_478_00,
  });
});

test('leaves the void wage out of the statement of Cash', async () => {
  const report = await buildTestReport(farm, 'accountStatement', { filters: { accountId: farm.cash.id } });

  expect(getFigures(report)).toEqual({
    'Closing balance': 57_400_00,
    'Money in': 21_200_00,
    'Money out': 13_800_00,
  });
});

test("follows a worker's advance to zero in the party statement", async () => {
  const report = await buildTestReport(farm, 'partyStatement', { filters: { personId: farm.gopal.id } });

  expect(listCells(report, 'Advances', 'description', 'stillOwed')).toEqual([
    ['Old advance', 4_000_00],
    ['Deducted from pay', 2_000_00],
    ['Repaid', 800_00],
    ['Written off', 0],
  ]);
});

test('brings an earlier advance forward in the party statement', async () => {
  const range = { start: '2026-04-13', end: '2026-04-19' };
  const report = await buildTestReport(farm, 'partyStatement', {
    range,
    filters: { personId: farm.ramesh.id },
  });

  expect(listCells(report, 'Advances', 'description', 'stillOwed')).toEqual([
    ['Balance brought forward', 2_600_00],
    ['Deducted from pay', 200_00],
  ]);
});

test('totals the three runs in the payroll register', async () => {
  expect(getFigures(await buildTestReport(farm, 'payrollRegister'))).toEqual({
    'Net pay': 9_700_00,
    'Gross pay': 17_150_00,
    'Advances deducted': 7_450_00,
    Unpaid: 0,
  });
});

test('lists the first week on the wage sheet, with a signature column', async () => {
  const report = await buildTestReport(farm, 'wageSheet', { payrollRunId: farm.firstWeek.run.id });

  expect(listCells(report, '6 – 12 April 2026', 'worker', 'gross', 'net')).toEqual([
    ['Gopal', 2_000_00, 0],
    ['Ramesh', 2_400_00, 0],
    ['Sita', 2_550_00, 2_550_00],
  ]);
  expect(report.sections[0]?.columns.at(-1)?.type).toBe('signature');
});

test('shows each rate, the advance still owed and the payment on the wage slips', async () => {
  const report = await buildTestReport(farm, 'wageSlips', { payrollRunId: farm.firstWeek.run.id });

  expect(listCells(report, '6 – 12 April 2026', 'rates', 'stillOwed', 'payment')).toEqual([
    ['5 × ₹400', 2_000_00, 'Nothing to pay'],
    ['6 × ₹400', 2_600_00, 'Nothing to pay'],
    ['3 × ₹400 + 3 × ₹450', null, 'Paid from Cash'],
  ]);
});
