import { type RawBuilder, sql } from 'kysely';

import { addDays, type CalendarDate, getLatestEntryDate, getToday } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type DateRange, listDates, shiftRange } from '@/core/common/date-range';
import type { Money } from '@/core/common/money';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { PayrollRun } from '@/db/tables/labour';

import { getRunPeriod } from './run-commands';

const DEFAULT_PERIOD_DAY_COUNT = 7;

/** The figures are 0 for a draft, which has no stored lines. */
export interface RunSummary extends PayrollRun {
  workerCount: number;
  net: Money;
  /** The lines that have a net pay and no active payment. */
  unpaidCount: number;
}

export interface UnmarkedDay {
  date: CalendarDate;
  workerCount: number;
  /** Separated by commas. */
  workerNames: string;
}

/** Returns every run, latest period first. */
export async function listPayrollRuns(context: CoreContext): Promise<RunSummary[]> {
  const { rows } = await sql<RunSummary>`
    select payrollRuns.*, count(payrollLines.id) as workerCount, total(net) as net,
      count(*) filter (where net > 0 and transactionId is null) as unpaidCount
    from payrollRuns left join payrollLines on payrollRunId = payrollRuns.id
    group by payrollRuns.id
    order by periodStart desc
  `.execute(context.database);
  return rows;
}

function selectEarningDate(aggregate: 'min' | 'max'): RawBuilder<CalendarDate | null> {
  const direction = sql.raw(aggregate === 'min' ? 'asc' : 'desc');
  return sql`(select ${sql.raw(aggregate)}(date) from (
    select * from (
      select date from attendance
      where date > previousEnd and date < nextStart and status in ('present', 'half')
      order by date ${direction} limit 1
    )
    union all
    select date from extraPay where date > previousEnd and date < nextStart and status = 'active'
  ))`;
}

/** Returns the first and last date with earnings in each gap before, between and after the runs, oldest first. */
export async function listUncoveredPeriods(context: CoreContext): Promise<DateRange[]> {
  const { rows } = await sql<DateRange>`
    with periods as (
      select periodStart, periodEnd from payrollRuns union all select '0000-01-01', '0000-01-01'
    ), gaps as (
      select periodEnd as previousEnd, lead(periodStart, 1, '9999-12-31') over (order by periodStart) as nextStart
      from periods
    )
    select ${selectEarningDate('min')} as start, ${selectEarningDate('max')} as end
    from gaps where start is not null order by start
  `.execute(context.database);
  return rows;
}

/** The period that follows the last run and has its length. The first is a week from the first earnings. */
export async function getNextPeriod(context: CoreContext): Promise<DateRange> {
  const query = context.database.selectFrom('payrollRuns').select(['periodStart', 'periodEnd']);
  const lastRun = await query.orderBy('periodEnd', 'desc').limit(1).executeTakeFirst();
  if (lastRun) return shiftRange(getRunPeriod(lastRun), 1);

  const [uncoveredPeriod] = await listUncoveredPeriods(context);
  const start = uncoveredPeriod?.start ?? addDays(getToday(context.clock), 1 - DEFAULT_PERIOD_DAY_COUNT);
  return { start, end: addDays(start, DEFAULT_PERIOD_DAY_COUNT - 1) };
}

/** Returns the dates of `period`, up to tomorrow, on which an active worker who had joined has no attendance. */
export async function listUnmarkedDays(context: CoreContext, period: DateRange): Promise<UnmarkedDay[]> {
  const latestDate = getLatestEntryDate(context.clock);
  const dates = listDates(period).filter((date) => date <= latestDate);
  // The count skips the lookups by date for a worker who has a mark on every date. The unary plus avoids
  // the index by name, which would cost a table lookup for each party.
  const { rows } = await sql<UnmarkedDay>`
    with workers as materialized (
      select id, joinDate, ${selectPersonLabel()} as label from people
      where isWorker and not isArchived and ${dates.length} > (
        select count(*) from attendance
        where personId = people.id and date between ${period.start} and ${period.end}
      )
      order by +nameKey
    )
    select days.value as date, count(*) as workerCount, group_concat(label, ', ') as workerNames
    from json_each(${JSON.stringify(dates)}) as days cross join workers
    where coalesce(joinDate, '') <= days.value
      and not exists (select 1 from attendance where date = days.value and personId = workers.id)
    group by days.value
    order by days.value
  `.execute(context.database);
  return rows;
}
