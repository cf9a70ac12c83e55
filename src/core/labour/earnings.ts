import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import type { AttendanceStatus, CostAllocation } from '@/db/tables/labour';

import type { PayRate, RatedWork } from './calculate-pay';
import { IS_OPEN_DATE } from './finalised-runs';

export interface EarningsFilter {
  range: DateRange;
  personId?: string;
  /** Leaves out the dates of finalised and paid runs. */
  excludesFinalised?: boolean;
}

/** One worker's attendance at one wage rate. `calculateAttendancePay` prices any list of these. */
export interface Earnings extends RatedWork {
  personId: string;
  rate: (PayRate & { effectiveFrom: CalendarDate }) | null;
  absentDayCount: number;
  leaveDayCount: number;
}

export type AllocatedEarnings = Earnings & CostAllocation;

type EarningsRow = Omit<Earnings, 'rate'> & PayRate & { effectiveFrom: CalendarDate | null };

interface RateInterval {
  personId: string;
  dailyWage: number | null;
  overtimeRate: number | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/**
 * Each person's rates as inclusive date intervals that cover all dates: the first rate also covers earlier
 * dates, and a person with no rate has one interval with null rate columns.
 */
export const RATE_INTERVALS = sql<RateInterval>`(
  select people.id as personId, effectiveFrom, dailyWage, overtimeRate,
    iif(row_number() over personRates = 1, '0000-01-01', effectiveFrom) as startDate,
    date(lead(effectiveFrom, 1, '9999-12-31') over personRates, '-1 day') as endDate
  from people left join wageRates on wageRates.personId = people.id
  window personRates as (partition by people.id order by effectiveFrom)
)`;

export function countDays(status: AttendanceStatus): RawBuilder<number> {
  return sql`count(*) filter (where attendance.status = ${sql.lit(status)})`;
}

async function queryEarnings<Column extends keyof CostAllocation>(
  context: CoreContext,
  { range, personId, excludesFinalised }: EarningsFilter,
  allocationColumns: Column[],
): Promise<(Earnings & Pick<CostAllocation, Column>)[]> {
  const groupColumns = sql.join(['rates.personId', 'effectiveFrom', ...allocationColumns].map(sql.ref));
  // CROSS JOIN fixes the join order: one index range scan for each rate, instead of a rate lookup for each day.
  const { rows } = await sql<EarningsRow & Pick<CostAllocation, Column>>`
    select ${groupColumns}, dailyWage, overtimeRate,
      ${countDays('present')} as presentDayCount, ${countDays('half')} as halfDayCount,
      ${countDays('absent')} as absentDayCount, ${countDays('leave')} as leaveDayCount,
      sum(overtimeMinutes) as overtimeMinutes
    from ${RATE_INTERVALS} as rates
    cross join attendance on attendance.personId = rates.personId
      and date between max(startDate, ${range.start}) and min(endDate, ${range.end})
      ${excludesFinalised ? sql`and ${IS_OPEN_DATE}` : sql``}
    ${personId ? sql`where rates.personId = ${personId}` : sql``}
    group by ${groupColumns}
    order by ${groupColumns}
  `.execute(context.database);
  return rows.map(({ effectiveFrom, dailyWage, overtimeRate, ...totals }) => ({
    ...(totals as Omit<Earnings, 'rate'> & Pick<CostAllocation, Column>),
    rate: effectiveFrom === null ? null : { effectiveFrom, dailyWage, overtimeRate },
  }));
}

/** Returns the attendance in `filter.range` for each worker and rate, with a worker's rates in date order. */
export function listEarnings(context: CoreContext, filter: EarningsFilter): Promise<Earnings[]> {
  return queryEarnings(context, filter, []);
}

/** Like `listEarnings`, but also split by zone and cost centre, for labour cost. */
export function listAllocatedEarnings(
  context: CoreContext,
  filter: EarningsFilter,
): Promise<AllocatedEarnings[]> {
  return queryEarnings(context, filter, ['zoneId', 'costCentreId']);
}
