import { sql } from 'kysely';

import { insertWorker } from '@test/support/labour-factories';
import { buildTestReport } from '@test/support/report-helpers';
import { createTestContext, type FarmContext } from '@test/support/test-context';

import { countReportRows } from './report';
import { MAX_REPORT_ROW_COUNT, ReportTooLongError } from './row-limit';

const WORKER_COUNT = 500;
const MONTH_COUNT = MAX_REPORT_ROW_COUNT / WORKER_COUNT;
const RANGE_AT_LIMIT = { start: '2000-01-01', end: '2025-12-31' };
const RANGE_OVER_LIMIT = { ...RANGE_AT_LIMIT, end: '2026-04-30' };

let context: FarmContext;
let firstWorkerId: string;

/** Gives every worker one present day, and one payroll line of 0.01, on each of `dates`. */
async function insertPaidDays(dates, personCondition = sql`true`) {
  const { database } = context;
  await sql`insert into payrollRuns (id, periodStart, periodEnd, status, createdAt)
    select date, date, date, 'finalised', '' from ${dates}`.execute(database);
  await sql`insert into attendance (id, date, personId, status, overtimeMinutes)
    select '', date, people.id, 'present', 0 from people, ${dates} where ${personCondition}`.execute(
    database,
  );
  await sql`insert into payrollLines (id, payrollRunId, personId, presentDayCount, halfDayCount, overtimeMinutes,
      extraPay, gross, advances, net, carriedAdvances)
    select date || people.id, date, people.id, 1, 0, 0, 0, 1, 0, 1, 0
    from ${dates}, people where ${personCondition}`.execute(database);
}

beforeAll(async () => {
  context = await createTestContext();
  firstWorkerId = (await insertWorker(context)).id;
  for (let index = 1; index < WORKER_COUNT; index += 1) await insertWorker(context, { dailyWage: null });
  await insertPaidDays(sql`(with recursive months (date) as (
    select '2000-01-01' union all select date(date, '1 month') from months limit ${MONTH_COUNT}
  ) select date from months)`);
  await insertPaidDays(sql`(select '2026-04-01' as date)`, sql`people.id = ${firstWorkerId}`);
});

describe.each(['musterRoll', 'payrollRegister'] as const)('%s', (kind) => {
  test('lists every row at the limit', async () => {
    const report = await buildTestReport(context, kind, { range: RANGE_AT_LIMIT });

    expect(countReportRows(report)).toBe(MAX_REPORT_ROW_COUNT);
  });

  test('refuses one row more than the limit', async () => {
    const build = buildTestReport(context, kind, { range: RANGE_OVER_LIMIT });

    await expect(build).rejects.toThrow(ReportTooLongError);
  });

  test('counts only the rows of the filtered worker', async () => {
    const report = await buildTestReport(context, kind, {
      range: RANGE_OVER_LIMIT,
      filters: { personId: firstWorkerId },
    });

    expect(countReportRows(report)).toBe(MONTH_COUNT + 1);
  });
});
