import { getOutstandingAmount } from '@/core/labour/advances/outstanding-advances';
import { getRunDetails } from '@/core/labour/payroll/run-details';
import { listAccountBalances } from '@/core/ledger/balances';
import { calculateCashFlow, listCategoryTotals } from '@/core/ledger/category-totals';
import { createAprilFarmWithLabour } from '@test/support/april-labour';

const APRIL = { start: '2026-04-01', end: '2026-04-30' };

let farm;

beforeAll(async () => {
  farm = await createAprilFarmWithLabour();
});

test('pays only Sita in the first week and carries the advances of the others', () => {
  expect(farm.firstWeek.lines).toMatchObject([
    { personName: 'Gopal', gross: 2_000_00, net: 0, carriedAdvances: 2_000_00, transactionId: null },
    { personName: 'Ramesh', gross: 2_400_00, net: 0, carriedAdvances: 2_600_00, transactionId: null },
    { personName: 'Sita', gross: 2_550_00, net: 2_550_00, accountName: 'Cash' },
  ]);
});

test('leaves Ramesh owing 200 after the second week', () => {
  expect(farm.secondWeek.lines).toMatchObject([
    { personName: 'Ramesh', net: 0, carriedAdvances: 200_00 },
    { personName: 'Sita', net: 2_700_00 },
  ]);
});

test("deducts the rest of Ramesh's advance and Sita's overpayment in the third week", () => {
  expect(farm.thirdWeek.lines.map(({ net }) => net)).toEqual([2_200_00, 2_250_00]);
});

test("has Ramesh's third wage paid from Bank", async () => {
  const { lines } = await getRunDetails(farm, farm.thirdWeek.run.id);

  expect(lines.map(({ accountName }) => accountName)).toEqual(['Bank', 'Cash']);
});

test('ends with 57,400 in Cash and 5,48,322 in Bank, a total of 6,05,722', async () => {
  const [cash, bank] = await listAccountBalances(farm);

  expect([cash.balance, bank.balance, cash.balance + bank.balance]).toEqual([
    57_400_00, 5_48_322_00, 6_05_722_00,
  ]);
});

test('counts wages and the cash advance as expenses, and the repayment as other money in', async () => {
  const cashFlow = calculateCashFlow(await listCategoryTotals(farm, APRIL));

  expect(cashFlow).toMatchObject({ income: 30_640_00, expense: 31_118_00, otherIncome: 4_01_200_00 });
});

test('totals 9,700 in Wages and 5,000 in Labour advance', async () => {
  const totals = await listCategoryTotals(farm, APRIL);

  expect(Object.fromEntries(totals.map(({ name, total }) => [name, total]))).toMatchObject({
    Wages: 9_700_00,
    'Labour advance': 5_000_00,
  });
});

test('ends with no outstanding advance', async () => {
  expect(await getOutstandingAmount(farm)).toBe(0);
});
