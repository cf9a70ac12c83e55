import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import type { Money } from '@/core/common/money';
import { selectPersonLabel } from '@/core/masters/person-label-sql';

import type { ReportCells } from './report';

/** A stored payroll line, with the period of its run. */
export interface RegisterLine extends DateRange, ReportCells {
  payrollRunId: string;
  personId: string;
  worker: string;
  daysWorked: number;
  overtime: number;
  extraPay: Money;
  gross: Money;
  advancesDeducted: Money;
  net: Money;
  unpaid: Money;
}

/** For `payrollRuns` cross joined to `payrollLines`, which fixes the join order: one index range for each run. */
function buildLineCondition({ start, end }: DateRange, personId?: string): RawBuilder<boolean> {
  return sql`payrollRunId = payrollRuns.id and periodEnd between ${start} and ${end} ${personId === undefined ? sql`` : sql`and personId = ${personId}`}`;
}

interface RegisterRun {
  periodEnd: CalendarDate;
  lineCount: number;
}

/** Returns the runs of `listRegisterLines`, oldest first. */
export function listRegisterRuns(
  context: CoreContext,
  range: DateRange,
  personId?: string,
): Promise<RegisterRun[]> {
  return context.database
    .selectFrom('payrollRuns')
    .crossJoin('payrollLines')
    .select(['periodEnd', sql<number>`count(*)`.as('lineCount')])
    .where(buildLineCondition(range, personId))
    .groupBy('payrollRuns.id')
    .orderBy('periodEnd')
    .execute();
}

/** Returns the lines of the finalised runs that end in `range`, so that consecutive ranges share no run. */
export function listRegisterLines(
  context: CoreContext,
  range: DateRange,
  personId?: string,
): Promise<RegisterLine[]> {
  return context.database
    .selectFrom('payrollRuns')
    .crossJoin('payrollLines')
    .innerJoin('people', 'people.id', 'payrollLines.personId')
    .select([
      'payrollRunId',
      'personId',
      'periodStart as start',
      'periodEnd as end',
      selectPersonLabel().as('worker'),
    ])
    .select(['overtimeMinutes as overtime', 'extraPay', 'gross', 'advances as advancesDeducted', 'net'])
    .select([
      sql<number>`presentDayCount + halfDayCount / 2.0`.as('daysWorked'),
      sql<Money>`iif(transactionId is null, net, 0)`.as('unpaid'),
    ])
    .where(buildLineCondition(range, personId))
    .orderBy('periodEnd')
    .orderBy('people.nameKey')
    .execute();
}
