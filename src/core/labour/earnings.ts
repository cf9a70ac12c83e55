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

type AttendanceTotals = Omit<Earnings, 'personId' | 'rate'>;

interface RateRow extends PayRate {
  personId: string;
  effectiveFrom: CalendarDate | null;
  /** An array with the attendance totals of each allocation. */
  totalsJson: string;
}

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
  const columns = allocationColumns.map((column) => sql.ref(column));
  const allocationMembers = allocationColumns.map((column) => sql`${sql.lit(column)}, ${sql.ref(column)}`);
  const members = sql.join([
    ...allocationMembers,
    sql`'presentDayCount', ${countDays('present')}, 'halfDayCount', ${countDays('half')},
      'absentDayCount', ${countDays('absent')}, 'leaveDayCount', ${countDays('leave')},
      'overtimeMinutes', sum(overtimeMinutes)`,
  ]);
  // The subquery scans one index range for each rate. Grouping a join instead would sort every day of `range`.
  const { rows } = await sql<RateRow>`
    select personId, effectiveFrom, dailyWage, overtimeRate,
      (select '[' || coalesce(group_concat(totals), '') || ']' from (
        select json_object(${members}) as totals from attendance
        where attendance.personId = rates.personId
          and date between max(startDate, ${range.start}) and min(endDate, ${range.end})
          ${excludesFinalised ? sql`and ${IS_OPEN_DATE}` : sql``}
        ${columns.length > 0 ? sql`group by ${sql.join(columns)}` : sql`having count(*) > 0`}
      )) as totalsJson
    from ${RATE_INTERVALS} as rates
    where startDate <= ${range.end} and endDate >= ${range.start}
      ${personId ? sql`and rates.personId = ${personId}` : sql``}
    order by personId, effectiveFrom
  `.execute(context.database);
  return rows.flatMap(({ personId, effectiveFrom, dailyWage, overtimeRate, totalsJson }) => {
    const rate = effectiveFrom === null ? null : { effectiveFrom, dailyWage, overtimeRate };
    const totalsList = JSON.parse(totalsJson) as (AttendanceTotals & Pick<CostAllocation, Column>)[];
    return totalsList.map((totals) => Object.assign(totals, { personId, rate }));
  });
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
