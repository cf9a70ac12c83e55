import { voidAdvance } from '@/core/labour/advances/advance-lifecycle';
import { voidSettlement } from '@/core/labour/advances/settlement-commands';
import { voidExtraPay } from '@/core/labour/extra-pay';
import { getSystemCategory } from '@/core/masters/system-categories';
import { insertExpense, insertIncome, insertZone } from '@test/support/factories';
import { insertAttendance, insertExtraPay, insertWorker } from '@test/support/labour-factories';
import {
  insertAdvance,
  insertDraftRun,
  insertFinalisedRun,
  insertSettlement,
} from '@test/support/payroll-factories';
import { buildTestReport, getFigures, listCells } from '@test/support/report-helpers';
import { createTestContext } from '@test/support/test-context';

async function createWorkerContext(dailyWage: number | null = 400_00) {
  const context = await createTestContext();
  const zoneId = (await insertZone(context, { name: 'North field', acreHundredths: 250 })).id;
  const personId = (await insertWorker(context, { name: 'Sita', zoneId, dailyWage })).id;
  return { context, zoneId, personId };
}

describe('profit', () => {
  test('divides the profit of a zone by its area', async () => {
    const { context, zoneId } = await createWorkerContext();
    await insertIncome(context, { zoneId, amount: 10_000_00 });

    expect(listCells(await buildTestReport(context, 'profit'), 'Profit by zone', 'profitPerAcre')).toEqual([
      [4_000_00],
    ]);
  });

  test('counts a manual Wages entry as an expense, and an advance as nothing', async () => {
    const { context, personId } = await createWorkerContext();
    await insertExpense(context, {
      categoryId: (await getSystemCategory(context, 'wages')).id,
      amount: 900_00,
    });
    await insertAdvance(context, { personId });

    expect(getFigures(await buildTestReport(context, 'profit'))).toMatchObject({
      Expense: 900_00,
      'Labour cost': 0,
    });
  });

  test('rounds three half days at 333.33 in three zones once, to 500.00', async () => {
    const { context, personId } = await createWorkerContext(333_33);
    for (const date of ['2026-04-01', '2026-04-02', '2026-04-03']) {
      await insertAttendance(context, personId, date, {
        status: 'half',
        zoneId: (await insertZone(context)).id,
      });
    }

    const costs = listCells(await buildTestReport(context, 'profit'), 'Profit by zone', 'labourCost').flat();

    expect(costs).toEqual([166_66, 166_67, 166_67]);
  });

  test('warns about a worker with no wage', async () => {
    const { context, personId } = await createWorkerContext(null);
    await insertAttendance(context, personId, '2026-04-01');

    expect((await buildTestReport(context, 'profit')).warning).toBe(
      '1 worker has no wage, so their days count as zero.',
    );
  });
});

test("labour cost lists each of one worker's records, with the write-off of a cash advance", async () => {
  const { context, personId } = await createWorkerContext();
  await insertAttendance(context, personId, '2026-04-01');
  await insertExtraPay(context, { personId, date: '2026-04-02', amount: 100_00 });
  await insertAdvance(context, { personId, date: '2026-04-03' });
  await insertSettlement(context, { personId, kind: 'writeOff', amount: 300_00 });

  expect(
    listCells(
      await buildTestReport(context, 'labourCost', { filters: { personId } }),
      'Labour cost',
      'description',
      'amount',
    ),
  ).toEqual([
    ['Attendance', 400_00],
    ['Extra pay', 100_00],
    ['Advances written off', 300_00],
  ]);
});

test('the monthly summary gives the advances that were outstanding at the end of its month', async () => {
  const { context, personId } = await createWorkerContext();
  await insertAdvance(context, { personId, date: '2026-03-20', amount: 1_000_00 });
  await insertSettlement(context, { personId, date: '2026-04-01', amount: 1_000_00 });

  const report = await buildTestReport(context, 'monthlySummary', {
    range: { start: '2026-03-01', end: '2026-03-31' },
  });

  expect(listCells(report, 'Advances owed', 'worker', 'amount')).toEqual([['Sita', 1_000_00]]);
});

test('the monthly summary counts an advance on the last day of its month', async () => {
  const { context, personId } = await createWorkerContext();
  await insertAdvance(context, { personId, date: '2026-04-30', amount: 1_000_00 });

  const report = await buildTestReport(context, 'monthlySummary');

  expect(listCells(report, 'Advances owed', 'amount')).toEqual([[1_000_00]]);
});

test('the monthly summary ignores a void advance and a void repayment', async () => {
  const { context, personId } = await createWorkerContext();
  await insertAdvance(context, { personId, amount: 1_000_00 });
  await voidAdvance(context, (await insertAdvance(context, { personId, amount: 200_00 })).id);
  await voidSettlement(context, (await insertSettlement(context, { personId, amount: 300_00 })).id);

  const report = await buildTestReport(context, 'monthlySummary');

  expect(listCells(report, 'Advances owed', 'amount')).toEqual([[1_000_00]]);
});

test('labour cost ignores void extra pay', async () => {
  const { context, personId } = await createWorkerContext();
  await insertAttendance(context, personId, '2026-04-01');
  await voidExtraPay(context, (await insertExtraPay(context, { personId })).id);

  expect(getFigures(await buildTestReport(context, 'profit'))).toMatchObject({ 'Labour cost': 400_00 });
});

describe('attendance', () => {
  async function createMarkedContext() {
    const { context, personId } = await createWorkerContext();
    await insertAttendance(context, personId, '2026-03-31', { overtimeMinutes: 90 });
    await insertAttendance(context, personId, '2026-04-01', { status: 'half' });
    await insertAttendance(context, personId, '2026-04-03', { status: 'absent' });
    return context;
  }
  const range = { start: '2026-03-30', end: '2026-04-05' };

  test('the summary counts each status', async () => {
    const report = await buildTestReport(await createMarkedContext(), 'attendanceSummary', { range });

    expect(report.sections[0]?.rows[0]?.cells).toMatchObject({
      presentDays: 1,
      halfDays: 1,
      absentDays: 1,
      leaveDays: 0,
      overtime: 90,
      daysWorked: 1.5,
    });
  });

  test('the summary leaves out days in other zones than that of its filter', async () => {
    const context = await createMarkedContext();
    const zoneId = (await insertZone(context)).id;

    expect((await buildTestReport(context, 'attendanceSummary', { filters: { zoneId } })).sections).toEqual(
      [],
    );
  });

  test('the muster roll of a week keeps both of its months in one table', async () => {
    const report = await buildTestReport(await createMarkedContext(), 'musterRoll', { range });

    expect(listCells(report, '30 Mar – 5 Apr 2026', 'day0', 'day1', 'day2', 'day3', 'day4')).toEqual([
      [null, 'present', 'half', null, 'absent'],
    ]);
  });

  test('the muster roll of a year has a table for each month with attendance', async () => {
    const report = await buildTestReport(await createMarkedContext(), 'musterRoll', {
      range: { start: '2026-01-01', end: '2026-12-31' },
    });

    expect(report.sections.map(({ title }) => title)).toEqual(['March 2026', 'April 2026']);
  });
});

test('the payroll register lists a run in the month in which it ends', async () => {
  const { context, personId } = await createWorkerContext();
  await insertAttendance(context, personId, '2026-03-31');
  await insertFinalisedRun(context, { start: '2026-03-30', end: '2026-04-05' });

  const march = await buildTestReport(context, 'payrollRegister', {
    range: { start: '2026-03-01', end: '2026-03-31' },
  });

  expect(march.sections).toEqual([]);
  expect(getFigures(await buildTestReport(context, 'payrollRegister'))).toMatchObject({
    Unpaid: 400_00,
  });
});

test('the wage sheet of a draft has a draft warning', async () => {
  const { context, personId } = await createWorkerContext();
  await insertAttendance(context, personId, '2026-04-06');
  const { run } = await insertDraftRun(context, { start: '2026-04-06', end: '2026-04-12' });

  expect((await buildTestReport(context, 'wageSheet', { payrollRunId: run.id })).warning).toMatch(
    /is a draft/,
  );
});
