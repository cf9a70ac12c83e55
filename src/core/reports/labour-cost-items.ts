import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { divideRounded } from '@/core/common/decimal';
import { groupBy } from '@/core/common/group-by';
import { type Money, requireSafeTotal } from '@/core/common/money';
import { calculateAttendancePay, calculateExactPay, EXACT_PAY_SCALE } from '@/core/labour/calculate-pay';
import { type AllocatedEarnings, listAllocatedEarnings, listEarnings } from '@/core/labour/earnings';
import { countDaysWorked } from '@/core/labour/payroll/calculate-line';
import type { CostAllocation } from '@/db/tables/labour';

import type { ReportFilters } from './report-request';
import { processAttendingWorkers, type ProgressContext } from './report-steps';

interface CostItem extends CostAllocation {
  personId: string;
  /** Negative for an overpayment. */
  amount: Money;
}

/** One worker's attendance at one rate, in one zone and cost centre. */
interface AttendanceCost extends CostItem {
  kind: 'earnings';
  daysWorked: number;
  overtimeMinutes: number;
  dailyWage: Money | null;
}

interface AdjustmentCost extends CostItem {
  kind: 'extraPay' | 'overpayments' | 'writeOffs';
  date: CalendarDate;
  note: string | null;
}

export type LabourCostItem = AttendanceCost | AdjustmentCost;

function getPersonId({ personId }: { personId: string }): string {
  return personId;
}

/**
 * Prices the `earningsList` of one worker. Each amount is the step of the rounded running total, so the amounts
 * add up to the worker's pay rounded once, and every grouping of them has the same total.
 */
function priceEarnings(earningsList: AllocatedEarnings[]): AttendanceCost[] {
  let exactTotal = 0n;
  let roundedTotal = 0;
  return earningsList.map((earnings) => {
    const { personId, zoneId, costCentreId, overtimeMinutes, rate } = earnings;
    const previousTotal = roundedTotal;
    exactTotal += calculateExactPay(earnings);
    roundedTotal = requireSafeTotal(divideRounded(exactTotal, EXACT_PAY_SCALE));
    return {
      kind: 'earnings',
      personId,
      zoneId,
      costCentreId,
      daysWorked: countDaysWorked(earnings),
      overtimeMinutes,
      dailyWage: rate?.dailyWage ?? null,
      amount: roundedTotal - previousTotal,
    };
  });
}

/** An `opening` advance predates the ledger, so its write-off is not a cost of any period. */
async function listAdjustments(context: CoreContext, { start, end }: DateRange): Promise<AdjustmentCost[]> {
  const columns = sql`personId, zoneId, costCentreId, date`;
  const isCounted = sql`status = 'active' and date between ${start} and ${end}`;
  const { rows } = await sql<AdjustmentCost>`
    select 'extraPay' as kind, ${columns}, amount, reason as note from extraPay where ${isCounted}
    union all
    select 'overpayments', ${columns}, -amount, note from advances where ${isCounted} and kind = 'overpayment'
    union all
    select 'writeOffs', ${columns}, amount, note from advanceRecoveries
    where ${isCounted} and kind = 'writeOff' and (select kind from advances where id = advanceId) != 'opening'
    order by date
  `.execute(context.database);
  return rows;
}

/** Returns every part of the labour cost of `range`. `filters` apply after rounding, so they change no amount. */
export async function listLabourCostItems(
  context: ProgressContext,
  range: DateRange,
  filters: ReportFilters = {},
): Promise<LabourCostItem[]> {
  const attendanceCosts: AttendanceCost[] = [];
  await processAttendingWorkers(context, range, filters.personId, async (personIds) => {
    const workers = groupBy(await listAllocatedEarnings(context, { range, personIds }), getPersonId);
    for (const earningsList of workers.values()) attendanceCosts.push(...priceEarnings(earningsList));
  });
  const filterKeys = (['personId', 'zoneId', 'costCentreId'] as const).filter(
    (key) => filters[key] !== undefined,
  );
  return [...attendanceCosts, ...(await listAdjustments(context, range))].filter((item) =>
    filterKeys.every((key) => item[key] === filters[key]),
  );
}

/** Returns the parts of the labour cost of `range` with one amount for each worker's attendance, which is faster. */
export async function listUnallocatedLabourCosts(
  context: CoreContext,
  range: DateRange,
): Promise<{ amount: Money }[]> {
  const earningsList = (await listEarnings(context, { range })).filter(
    (earnings) => countDaysWorked(earnings) > 0,
  );
  const workers = [...groupBy(earningsList, getPersonId).values()];
  return [
    ...workers.map((work) => ({ amount: calculateAttendancePay(work) })),
    ...(await listAdjustments(context, range)),
  ];
}

/** The workers whose attendance is priced at 0 because they have no wage rate. */
export function countWorkersWithoutWage(items: LabourCostItem[]): number {
  const unpricedItems = items.filter((item) => item.kind === 'earnings' && item.dailyWage === null);
  return new Set(unpricedItems.map(({ personId }) => personId)).size;
}
