import * as fc from 'fast-check';

import { addDays } from '@/core/common/calendar-date';
import { unwrapResult } from '@/core/common/result';
import { getAccountBalance } from '@/core/ledger/balances';
import { getHistorySummary } from '@/core/ledger/history';
import { voidTransaction } from '@/core/ledger/transaction-commands';
import {
  insertAccount,
  insertCategory,
  insertCostCentre,
  insertPerson,
  insertSubcategory,
  insertTransaction,
  insertZone,
} from '@test/support/factories';
import { insertAttendance, insertExtraPay, insertWorker } from '@test/support/labour-factories';
import { insertDraftRun } from '@test/support/payroll-factories';
import { buildTestReport } from '@test/support/report-helpers';
import { createTestContext, type FarmContext } from '@test/support/test-context';

import type { Report, ReportTarget } from './report';
import { sumColumn } from './report-parts';

const FARM_COUNT = 20;

const dateArbitrary = fc.integer({ min: 0, max: 29 }).map((offset) => addDays('2026-04-01', offset));
const indexArbitrary = fc.nat(11);
const amountArbitrary = fc.integer({ min: 1, max: 1_00_000_00 });
const allocationArbitraries = { date: dateArbitrary, zone: indexArbitrary, costCentre: indexArbitrary };

const farmArbitrary = fc.record({
  range: fc.tuple(dateArbitrary, dateArbitrary).map((dates) => ({ start: dates.sort()[0], end: dates[1] })),
  openingDate: dateArbitrary,
  wages: fc.tuple(fc.integer({ min: 1, max: 999_99 }), fc.integer({ min: 1, max: 999_99 })),
  transactions: fc.array(
    fc.record({
      ...allocationArbitraries,
      amount: amountArbitrary,
      account: indexArbitrary,
      category: fc.option(fc.nat(6)),
      unit: fc.option(fc.constantFrom('kg', 'Kg', 'crate', ''), { freq: 2 }),
      hasParty: fc.boolean(),
      isVoid: fc.nat(5).map((value) => value === 0),
    }),
    { minLength: 10, maxLength: 30 },
  ),
  marks: fc.uniqueArray(
    fc.record({
      ...allocationArbitraries,
      worker: fc.nat(1),
      status: fc.constantFrom('present', 'half'),
      overtimeMinutes: fc.nat(200),
    }),
    { minLength: 10, maxLength: 25, selector: ({ worker, date }) => `${worker} ${date}` },
  ),
});

type FarmValues = typeof farmArbitrary extends fc.Arbitrary<infer Values> ? Values : never;

function pickItem<Item>(items: Item[], index: number) {
  return items[index % items.length] as Item;
}

async function insertCategoryChoices(context: FarmContext) {
  const inputs = [
    { appliesTo: 'expense', isFarmInput: true },
    { appliesTo: 'income' },
    { appliesTo: 'investment' },
    { appliesTo: 'expense', isOperating: false },
    { appliesTo: 'income', isOperating: false },
  ] as const;
  const choices = [];
  for (const [index, input] of inputs.entries()) {
    const choice = { type: input.appliesTo, categoryId: (await insertCategory(context, input)).id };
    choices.push(choice);
    if (index < 2) choices.push({ ...choice, subcategoryId: (await insertSubcategory(context, choice)).id });
  }
  return choices;
}

async function createRandomFarm({ range, openingDate, wages, transactions, marks }: FarmValues) {
  const context = await createTestContext({ openingBalance: 500_00 });
  const accountIds = [
    context.cash.id,
    (await insertAccount(context, { openingBalance: -70_00, openingDate })).id,
  ];
  const zoneIds = [(await insertZone(context)).id, (await insertZone(context)).id];
  const costCentreIds = [null, (await insertCostCentre(context)).id, (await insertCostCentre(context)).id];
  const categories = await insertCategoryChoices(context);
  const party = await insertPerson(context);
  const workers = [];
  for (const dailyWage of wages) workers.push(await insertWorker(context, { dailyWage }));

  for (const { date, amount, account, category, zone, costCentre, unit, hasParty, isVoid } of transactions) {
    const { id } = await insertTransaction(context, {
      date,
      amount,
      accountId: pickItem(accountIds, account),
      ...(category === null
        ? { type: 'transfer', toAccountId: pickItem(accountIds, account + 1) }
        : pickItem(categories, category)),
      ...(category !== null && unit !== null && { quantityThousandths: 1_500, unit }),
      personId: hasParty ? party.id : null,
      zoneId: pickItem([null, ...zoneIds], zone),
      costCentreId: pickItem(costCentreIds, costCentre),
    });
    if (isVoid) unwrapResult(await voidTransaction(context, id));
  }
  for (const { worker, date, zone, costCentre, ...mark } of marks) {
    const zoneId = pickItem(zoneIds, zone);
    // Attendance stores the current cost centre of its zone.
    const currentCostCentreId = pickItem(costCentreIds, costCentre);
    await context.database
      .updateTable('zones')
      .set({ currentCostCentreId })
      .where('id', '=', zoneId)
      .execute();
    await insertAttendance(context, pickItem(workers, worker).id, date, { ...mark, zoneId });
  }
  await insertExtraPay(context, { personId: pickItem(workers, 0).id, date: range.end, amount: 77_77 });
  return { context, range, accountIds, zoneIds, partyId: party.id };
}

type RandomFarm = Awaited<ReturnType<typeof createRandomFarm>>;

const farms: RandomFarm[] = [];

beforeAll(async () => {
  for (const values of await fc.sample(farmArbitrary, { seed: 6, numRuns: FARM_COUNT }))
    farms.push(await createRandomFarm(values));
}, 60_000);

/** Pairs each amount that has a target with that target. */
function listLinkedAmounts({ headline, figures, sections }: Report) {
  const pairs: [unknown, ReportTarget | undefined][] = [headline, ...figures].map(({ value, target }) => [
    value,
    target,
  ]);
  for (const { columns, rows, total } of sections) {
    const valueKey = columns.find(({ role }) => role === 'value')?.key ?? 'balance';
    for (const { cells, target, cellTargets } of total ? [...rows, total] : rows) {
      pairs.push([cells[valueKey], target]);
      for (const { key } of columns) pairs.push([cells[key], cellTargets?.[key]]);
    }
  }
  return pairs.filter((pair): pair is [number, ReportTarget] => typeof pair[0] === 'number' && !!pair[1]);
}

async function getTargetTotal(context: FarmContext, target: ReportTarget) {
  if (target.type === 'history') return (await getHistorySummary(context, target.filter)).total;
  return target.type === 'report'
    ? (await buildTestReport(context, target.request.kind, target.request)).headline.value
    : null;
}

test('income and expense have the same totals in every grouping', async () => {
  for (const { context, range } of farms) {
    const totals = [];
    for (const grouping of ['category', 'costCentre', 'zone'] as const) {
      const { sections } = await buildTestReport(context, 'incomeExpense', { range, grouping });
      totals.push(sections.map(({ title, rows }) => [title, sumColumn(rows, 'amount')]));
    }
    expect(totals).toEqual([totals[0], totals[0], totals[0]]);
  }
});

test('the bars of the chart add up to the totals of its legend', async () => {
  for (const { context, zoneIds } of farms) {
    const { chart } = await buildTestReport(context, 'incomeExpense', { filters: { zoneId: zoneIds[0] } });
    const totals = chart?.series.map((_, index) =>
      chart.groups.reduce((sum, { amounts }) => sum + amounts[index]!, 0),
    );
    expect(totals).toEqual(chart?.series.map(({ total }) => total));
  }
});

test('the rows of profit by zone and by crop add up to one profit', async () => {
  for (const { context, range } of farms) {
    const byZone = await buildTestReport(context, 'profit', { range, grouping: 'zone' });
    const byCrop = await buildTestReport(context, 'profit', { range, grouping: 'costCentre' });
    const totals = [byZone, byCrop].map(({ sections }) => sumColumn(sections[0]!.rows, 'profit'));
    expect(totals).toEqual([byZone.headline.value, byZone.headline.value]);
  }
});

test('labour cost equals the gross of a payroll run over the same period', async () => {
  for (const { context, range } of farms) {
    const { totals } = await insertDraftRun(context, range);
    expect((await buildTestReport(context, 'labourCost', { range })).headline.value).toBe(totals.gross);
  }
});

test("a statement's closing balance equals the account balance, with or without a filter", async () => {
  for (const { context, range, accountIds, zoneIds } of farms) {
    for (const accountId of accountIds) {
      const expectedBalance = await getAccountBalance(context, accountId, range.end);
      for (const zoneId of [undefined, zoneIds[0]]) {
        const report = await buildTestReport(context, 'accountStatement', {
          range,
          filters: { accountId, zoneId },
        });
        expect(report.headline.value).toBe(expectedBalance);
      }
    }
  }
});

test('every figure opens records whose total equals it', async () => {
  let checkedCount = 0;
  for (const { context, range, accountIds, zoneIds, partyId } of farms.slice(0, FARM_COUNT / 2)) {
    const requests = [
      { kind: 'incomeExpense' },
      { kind: 'incomeExpense', grouping: 'costCentre', filters: { accountId: accountIds[1] } },
      { kind: 'profit' },
      { kind: 'profit', grouping: 'costCentre', filters: { zoneId: zoneIds[0] } },
      { kind: 'labourCost' },
      { kind: 'sales' },
      { kind: 'inputRegister' },
      { kind: 'accountStatement', filters: { accountId: accountIds[1] } },
      { kind: 'accountStatement', filters: { accountId: accountIds[0], personId: partyId } },
      { kind: 'partyStatement', filters: { personId: partyId } },
      { kind: 'attendanceSummary' },
      { kind: 'monthlySummary' },
    ] as const;
    for (const request of requests) {
      const report = await buildTestReport(context, request.kind, { range, ...request });
      for (const [amount, target] of listLinkedAmounts(report)) {
        const total = await getTargetTotal(context, target);
        if (total === null) continue;
        // History shows money out as a negative total.
        expect({ target, magnitude: Math.abs(total) }).toEqual({ target, magnitude: Math.abs(amount) });
        checkedCount += 1;
      }
    }
  }
  expect(checkedCount).toBeGreaterThan(500);
}, 60_000);
