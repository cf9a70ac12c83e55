import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { type Money, sumMoney } from '@/core/common/money';
import type { AdvanceKind, Attendance, PayrollLine, PayrollRun } from '@/db/tables/labour';

import { listAdvanceViews } from './advances/advance-details';
import { listSettlements, type SettlementKind } from './advances/settlements';
import { calculateAttendancePay } from './calculate-pay';
import { type Earnings, listEarnings } from './earnings';
import { type ExtraPayView, listExtraPayViews, sumActiveExtraPay } from './extra-pay-views';

type StatementLine = Pick<PayrollLine, 'payrollRunId' | 'gross' | 'advances' | 'net' | 'transactionId'> &
  Pick<PayrollRun, 'periodStart' | 'periodEnd'>;

/** `id` is that of the payroll line, wage transaction, advance or settlement. */
export type StatementEntry = { id: string; date: CalendarDate; amount: Money } & (
  { kind: 'payroll'; line: StatementLine } | { kind: 'payment' | AdvanceKind | SettlementKind }
);

export interface WorkerStatement {
  marks: Pick<Attendance, 'date' | 'status' | 'overtimeMinutes'>[];
  work: Earnings[];
  /** Active records only, like `entries`. */
  extraPay: ExtraPayView[];
  /** `work` and `extraPay` together. */
  earnedAmount: Money;
  /** Newest first. A payroll line is dated at its period end, and its amount is the net pay. */
  entries: StatementEntry[];
}

async function listPayrollEntries(context: CoreContext, personId: string): Promise<StatementEntry[]> {
  const rows = await context.database
    .selectFrom('payrollLines')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payrollRunId')
    .leftJoin('transactions', 'transactions.id', 'transactionId')
    .select(['payrollLines.id', 'payrollRunId', 'gross', 'advances', 'net', 'transactionId'])
    .select(['periodStart', 'periodEnd', 'transactions.date as paymentDate'])
    .where('payrollLines.personId', '=', personId)
    .execute();
  return rows.flatMap(({ id, paymentDate, ...line }): StatementEntry[] => {
    const lineEntry = { kind: 'payroll', id, date: line.periodEnd, amount: line.net, line } as const;
    if (!line.transactionId || !paymentDate) return [lineEntry];
    return [{ kind: 'payment', id: line.transactionId, date: paymentDate, amount: line.net }, lineEntry];
  });
}

async function listEntries(
  context: CoreContext,
  personId: string,
  range: DateRange,
): Promise<StatementEntry[]> {
  const records = [
    ...(await listSettlements(context, personId)),
    ...(await listAdvanceViews(context, personId)),
  ];
  const advanceEntries = records
    .filter(({ status }) => status === 'active')
    .map(({ id, kind, date, amount }) => ({ id, kind, date, amount }));
  return [...(await listPayrollEntries(context, personId)), ...advanceEntries]
    .filter(({ date }) => date >= range.start && date <= range.end)
    .sort((first, second) => second.date.localeCompare(first.date));
}

export async function getWorkerStatement(
  context: CoreContext,
  personId: string,
  range: DateRange,
): Promise<WorkerStatement> {
  const marks = await context.database
    .selectFrom('attendance')
    .select(['date', 'status', 'overtimeMinutes'])
    .where('personId', '=', personId)
    .where('date', '>=', range.start)
    .where('date', '<=', range.end)
    .execute();
  const work = await listEarnings(context, { range, personIds: [personId] });
  const extraPay = await listExtraPayViews(context, { range, personId });
  return {
    marks,
    work,
    extraPay: extraPay.filter(({ status }) => status === 'active'),
    earnedAmount: sumMoney([calculateAttendancePay(work), sumActiveExtraPay(extraPay)]),
    entries: await listEntries(context, personId, range),
  };
}
