import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { selectValues } from '@/db/select-values';
import type { AttendanceStatus, CostAllocation } from '@/db/tables/labour';

import type { PayRate, RatedWork } from './calculate-pay';
import { IS_OPEN_DATE } from './finalised-runs';

export interface EarningsFilter {
  range: DateRange;
  personIds?: string[];
  /** Leaves out the dates of finalised and paid runs. */
  excludesFinalised?: boolean;
}

/** One worker's attendance at one wage rate. `calculateAttendancePay` prices any list of these. */
export interface Earnings extends RatedWork {
  personId: string;
  rate: (PayRate & { effectiveFrom: CalendarDate }) | null;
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
 * The rates of each of the `people` who match `isSelected`, as inclusive date intervals that cover `range` exactly:
 * the first rate also covers earlier dates, and a person with no rate has one interval with null rate columns.
 */
export function selectRateIntervals(
  { start, end }: DateRange,
  isSelected: RawBuilder<boolean>,
): RawBuilder<RateInterval> {
  const personRates = sql`wageRates where personId = people.id`;
  const hasEarlierRate = sql`exists (select 1 from ${personRates} and effectiveFrom < rate.effectiveFrom)`;
  // Materialised, so that no rate is looked up for the other people, who can be thousands of parties.
  return sql`(
    with selectedPeople as materialized (select id from people where ${isSelected})
    select people.id as personId, effectiveFrom, dailyWage, overtimeRate,
      iif(effectiveFrom > ${start} and ${hasEarlierRate}, effectiveFrom, ${start}) as startDate,
      coalesce((select date(min(effectiveFrom), '-1 day') from ${personRates}
        and effectiveFrom > rate.effectiveFrom and effectiveFrom <= ${end}), ${end}) as endDate
    from selectedPeople as people left join wageRates as rate on rate.personId = people.id
      and effectiveFrom >= coalesce((select max(effectiveFrom) from ${personRates} and effectiveFrom <= ${start}), '')
      and (effectiveFrom <= ${end} or not ${hasEarlierRate})
  )`;
}

export function countDays(status: AttendanceStatus): RawBuilder<number> {
  return sql`count(*) filter (where attendance.status = ${sql.lit(status)})`;
}

async function queryEarnings<Column extends keyof CostAllocation>(
  context: CoreContext,
  { range, personIds, excludesFinalised }: EarningsFilter,
  allocationColumns: Column[],
): Promise<(Earnings & Pick<CostAllocation, Column>)[]> {
  const columns = allocationColumns.map((column) => sql.ref(column));
  const allocationMembers = allocationColumns.map((column) => sql`${sql.lit(column)}, ${sql.ref(column)}`);
  const members = sql.join([
    ...allocationMembers,
    sql`'presentDayCount', ${countDays('present')}, 'halfDayCount', ${countDays('half')},
      'overtimeMinutes', sum(overtimeMinutes)`,
  ]);
  const grouping =
    columns.length > 0
      ? sql`and (status = 'present' or status = 'half') group by ${sql.join(columns)}`
      : sql`having count(*) > 0`;
  const isSelected = personIds
    ? sql<boolean>`id in ${selectValues(personIds)}`
    : sql<boolean>`exists (select 1 from attendance
        where personId = people.id and date between ${range.start} and ${range.end})`;
  // The subquery scans one index range for each rate. Grouping a join instead would sort every day of `range`.
  const { rows } = await sql<RateRow>`
    select personId, effectiveFrom, dailyWage, overtimeRate,
      (select '[' || coalesce(group_concat(totals), '') || ']' from (
        select json_object(${members}) as totals from attendance
        where attendance.personId = rates.personId and date between startDate and endDate
          ${excludesFinalised ? sql`and ${IS_OPEN_DATE}` : sql``}
        ${grouping}
      )) as totalsJson
    from ${selectRateIntervals(range, isSelected)} as rates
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

/** Like `listEarnings`, but of the days worked only and also split by zone and cost centre, for labour cost. */
export function listAllocatedEarnings(
  context: CoreContext,
  filter: EarningsFilter,
): Promise<AllocatedEarnings[]> {
  return queryEarnings(context, filter, ['zoneId', 'costCentreId']);
}
