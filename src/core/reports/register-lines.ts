import { type SelectQueryBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import type { Money } from '@/core/common/money';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { Tables } from '@/db/tables';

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

/** The lines of the runs that end in `range`. The cross join fixes the join order: one index range for each run. */
function selectLines(
  context: CoreContext,
  { start, end }: DateRange,
  personId?: string,
): SelectQueryBuilder<Tables, 'payrollRuns' | 'payrollLines', object> {
  const query = context.database
    .selectFrom('payrollRuns')
    .crossJoin('payrollLines')
    .whereRef('payrollRunId', '=', 'payrollRuns.id')
    .where((builder) => builder.between('periodEnd', start, end));
  return personId === undefined ? query : query.where('personId', '=', personId);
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
  return selectLines(context, range, personId)
    .select(['periodEnd', sql<number>`count(*)`.as('lineCount')])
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
  return selectLines(context, range, personId)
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
    .orderBy('periodEnd')
    .orderBy('people.nameKey')
    .execute();
}
