import { listDates } from '@/core/common/date-range';
import { insertExpense, insertPerson } from '@test/support/factories';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import {
  APRIL,
  buildTestReport,
  ENGLISH_LOCALE,
  getFigures,
  insertManyExpenses,
} from '@test/support/report-helpers';
import { createTestContext, type FarmContext } from '@test/support/test-context';

import { buildReport } from './build-report';
import { countReportRows } from './report';
import type { ReportRequest } from './report-request';
import { listLedgerPeriods } from './report-steps';
import { MAX_REPORT_ROW_COUNT, ReportTooLongError } from './row-limit';
import { TRANSACTIONS_PER_STEP } from './transaction-entries';

async function listProgressFractions(context: FarmContext, request: ReportRequest) {
  const fractions: number[] = [];
  await buildReport(
    {
      ...context,
      locale: ENGLISH_LOCALE,
      onProgress: ({ completedCount, totalCount }) => fractions.push(completedCount / totalCount),
    },
    request,
  );
  return fractions;
}

test('splits a range into periods that cover it and keep each day whole', async () => {
  const context = await createTestContext();
  for (const day of ['01', '05', '05', '05', '09', '29', '30']) {
    await insertExpense(context, { date: `2026-04-${day}` });
  }

  expect(await listLedgerPeriods(context, APRIL, 2)).toEqual([
    { start: '2026-04-01', end: '2026-04-05' },
    { start: '2026-04-06', end: '2026-04-29' },
    { start: '2026-04-30', end: '2026-04-30' },
  ]);
});

describe('a ledger of several steps', () => {
  const EXPENSE_COUNT = 16_000;
  let context: FarmContext;

  beforeAll(async () => {
    context = await createTestContext();
    await insertManyExpenses(context, EXPENSE_COUNT);
  });

  test('reports the progress of a statement after each step', async () => {
    const filters = { accountId: context.cash.id };

    const fractions = await listProgressFractions(context, {
      kind: 'accountStatement',
      range: APRIL,
      filters,
    });

    expect(fractions).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });

  test.each(['incomeExpense', 'profit'] as const)('counts each transaction once in %s', async (kind) => {
    const report = await buildTestReport(context, kind, { grouping: 'zone' });

    expect(report.headline.value).toBe(-EXPENSE_COUNT);
  });

  test('ends the build with the error of its progress listener', async () => {
    const onProgress = jest.fn(() => {
      throw new Error('aborted');
    });

    const build = buildReport(
      { ...context, locale: ENGLISH_LOCALE, onProgress },
      { kind: 'sales', range: APRIL },
    );

    await expect(build).rejects.toThrow('aborted');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

test('includes every transaction that is saved between two steps', async () => {
  const context = await createTestContext();
  const expenseCount = TRANSACTIONS_PER_STEP + 1000;
  await insertManyExpenses(context, expenseCount);
  let saves: Promise<unknown> | undefined;
  const onProgress = () => {
    saves ??= Promise.all(
      [APRIL.start, APRIL.end].map((date) => insertExpense(context, { date, amount: 1 })),
    );
  };

  const report = await buildReport(
    { ...context, locale: ENGLISH_LOCALE, onProgress },
    { kind: 'accountStatement', range: APRIL, filters: { accountId: context.cash.id } },
  );
  await saves;

  expect(getFigures(report)['Money out']).toBe(expenseCount + 2);
});

describe('workers of several steps', () => {
  const WORKER_COUNT = 10;
  const range = { start: '2010-01-01', end: '2026-04-30' };
  let context: FarmContext;

  beforeAll(async () => {
    context = await createTestContext();
    for (const date of listDates(APRIL).slice(0, WORKER_COUNT)) {
      await insertAttendance(context, (await insertWorker(context, { dailyWage: 400_00 })).id, date);
    }
  });

  test('counts each worker once in the labour cost', async () => {
    const report = await buildTestReport(context, 'labourCost', { range });

    expect(report.headline.value).toBe(WORKER_COUNT * 400_00);
  });

  test('counts each worker once in the attendance summary', async () => {
    const report = await buildTestReport(context, 'attendanceSummary', { range });

    expect(report.headline.value).toBe(WORKER_COUNT);
  });

  test('continues the progress of a profit report from the ledger through labour', async () => {
    expect(await listProgressFractions(context, { kind: 'profit', range })).toEqual([0.25, 0.625, 1]);
  });
});

describe('a ledger with one transaction more than a report lists', () => {
  let context: FarmContext;
  let personId: string;

  beforeAll(async () => {
    context = await createTestContext();
    personId = (await insertPerson(context)).id;
    await insertExpense(context, { date: '2026-04-30', amount: 5, personId });
    await insertManyExpenses(context, MAX_REPORT_ROW_COUNT);
  }, 30_000);

  test('refuses the statement of all of them', async () => {
    const build = buildTestReport(context, 'accountStatement', { filters: { accountId: context.cash.id } });

    await expect(build).rejects.toThrow(ReportTooLongError);
  });

  test('builds a statement at the limit', async () => {
    const range = { ...APRIL, end: '2026-04-29' };

    const report = await buildTestReport(context, 'accountStatement', {
      range,
      filters: { accountId: context.cash.id },
    });

    expect(getFigures(report)['Money out']).toBe(MAX_REPORT_ROW_COUNT);
  }, 30_000);

  test('counts only the rows that a filter keeps', async () => {
    const report = await buildTestReport(context, 'partyStatement', { filters: { personId } });

    expect(countReportRows(report)).toBe(1);
  });
});
