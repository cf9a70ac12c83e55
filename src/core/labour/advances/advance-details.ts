import { type SelectQueryBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, requireSafeTotal } from '@/core/common/money';
import { rejectInput } from '@/core/common/result';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import type { Tables } from '@/db/tables';
import type { Advance, AdvanceRecovery, PayrollStatus } from '@/db/tables/labour';

import { selectRecoveredAmount } from './outstanding-advances';

export interface AdvanceView extends Advance {
  personName: string;
  /** Set for kind `cash`, like `accountName`. */
  accountId: string | null;
  accountName: string | null;
  zoneName: string | null;
  recoveredAmount: Money;
}

/** The run columns are set for kind `payroll`. */
export interface RecoveryView extends Pick<
  AdvanceRecovery,
  'id' | 'kind' | 'date' | 'amount' | 'settlementId'
> {
  payrollRunId: string | null;
  runStatus: PayrollStatus | null;
  periodStart: CalendarDate | null;
}

export interface WorkerDebt {
  personId: string;
  personName: string;
  outstandingAmount: Money;
  outstandingCount: number;
  /** The date of the oldest advance that is not fully recovered; null when nothing is owed. */
  oldestDate: CalendarDate | null;
}

function selectAdvanceViews(context: CoreContext): SelectQueryBuilder<Tables, 'advances', AdvanceView> {
  return context.database
    .selectFrom('advances')
    .innerJoin('people', 'people.id', 'advances.personId')
    .leftJoin('transactions', 'transactions.id', 'advances.transactionId')
    .leftJoin('accounts', 'accounts.id', 'transactions.accountId')
    .leftJoin('zones', 'zones.id', 'advances.zoneId')
    .selectAll('advances')
    .select(['transactions.accountId', 'accounts.name as accountName', 'zones.name as zoneName'])
    .select([
      selectPersonLabel().as('personName'),
      selectRecoveredAmount().as('recoveredAmount'),
    ]) as unknown as SelectQueryBuilder<Tables, 'advances', AdvanceView>;
}

export async function requireAdvanceView(context: CoreContext, id: string): Promise<AdvanceView> {
  const advance = await selectAdvanceViews(context).where('advances.id', '=', id).executeTakeFirst();
  return advance ?? rejectInput({ code: 'notFound' });
}

/** Returns the advances of `personId`, void ones included, newest first. */
export function listAdvanceViews(context: CoreContext, personId: string): Promise<AdvanceView[]> {
  return selectAdvanceViews(context)
    .where('advances.personId', '=', personId)
    .orderBy('advances.date', 'desc')
    .orderBy('advances.createdAt', 'desc')
    .execute();
}

/** Returns the active recoveries of `advanceId`, oldest first. */
export function listAdvanceRecoveries(context: CoreContext, advanceId: string): Promise<RecoveryView[]> {
  return context.database
    .selectFrom('advanceRecoveries as recoveries')
    .leftJoin('payrollLines', 'payrollLines.id', 'recoveries.payrollLineId')
    .leftJoin('payrollRuns', 'payrollRuns.id', 'payrollLines.payrollRunId')
    .select(['recoveries.id', 'kind', 'date', 'amount', 'settlementId'])
    .select(['payrollRunId', 'payrollRuns.status as runStatus', 'periodStart'])
    .where('advanceId', '=', advanceId)
    .where('recoveries.status', '=', 'active')
    .orderBy('date')
    .execute();
}

/** Returns every worker who has had an advance, largest outstanding amount first. */
export async function listWorkerDebts(context: CoreContext): Promise<WorkerDebt[]> {
  const { rows } = await sql<WorkerDebt>`
    with balances as materialized (
      select personId, date, iif(status = 'active', amount - ${selectRecoveredAmount()}, 0) as balance
      from advances
    )
    select personId, ${selectPersonLabel()} as personName, total(balance) as outstandingAmount,
      count(*) filter (where balance > 0) as outstandingCount,
      min(date) filter (where balance > 0) as oldestDate
    from balances join people on people.id = personId
    group by personId
    order by outstandingAmount desc, people.nameKey
  `.execute(context.database);
  for (const { outstandingAmount } of rows) requireSafeTotal(outstandingAmount);
  return rows;
}
