import { addDays, type CalendarDate, getToday } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { sumAmounts } from '@/core/common/money';
import { type AppError, rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import type { ExtraPay } from '@/db/tables/labour';
import type { RecordStatus } from '@/db/tables/ledger';

import { getStatusAction, requireRecord, updateRecords } from '../audited-records';
import { insertExtraPayRecord } from '../extra-pay';
import { findFinalisedRun } from '../finalised-runs';
import { setTransactionStatus } from '../owned-transactions';
import { listAdvanceRecoveries, type RecoveryView } from './advance-details';
import { getRecoveredAmount } from './outstanding-advances';

export async function writeAdvanceStatus(
  context: WriteContext,
  id: string,
  status: RecordStatus,
): Promise<void> {
  const advance = await requireRecord(context, 'advances', id);
  if (advance.status === status) return;
  const recoveredAmount = await getRecoveredAmount(context, id);
  if (recoveredAmount > 0) rejectInput({ code: 'advanceRecovered', params: { amount: recoveredAmount } });
  await setTransactionStatus(context, advance.transactionId, status);
  await updateRecords(context, 'advances', [advance], { status }, getStatusAction(status));
}

/** Voids an advance that has no active recovery, and its transaction. */
export function voidAdvance(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, (writeContext) => writeAdvanceStatus(writeContext, id, 'void'));
}

export function restoreAdvance(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, (writeContext) => writeAdvanceStatus(writeContext, id, 'active'));
}

/** Returns the first date from `date` on that no finalised run includes. */
async function findOpenDate(context: CoreContext, date: CalendarDate): Promise<CalendarDate> {
  const run = await findFinalisedRun(context, date);
  return run ? findOpenDate(context, addDays(run.periodEnd, 1)) : date;
}

/** `recoveries` are the active ones of the advance. */
export function findCancellationError(recoveries: RecoveryView[]): AppError | null {
  if (recoveries.some(({ kind }) => kind !== 'payroll')) return { code: 'advanceSettled' };
  return recoveries.some(({ runStatus }) => runStatus === 'paid') ? null : { code: 'noPaidRecovery' };
}

export interface CancelAdvanceInput {
  id: string;
  /** The reason of the refund, in the user's language. */
  reason: string;
}

/**
 * Undoes an advance that was entered by mistake and that a paid run has recovered from. Returns the refund:
 * extra pay of the recovered amount. The advance becomes an overpayment of that amount, with the refund's date
 * and allocation, so that the two cancel out in the labour cost of every period and zone.
 */
export function cancelAdvance(
  context: CoreContext,
  { id, reason }: CancelAdvanceInput,
): Promise<Result<ExtraPay>> {
  return runWrite(context, async (writeContext) => {
    const advance = await requireRecord(writeContext, 'advances', id);
    if (advance.refundId) rejectInput({ code: 'advanceCancelled' });
    const recoveries = await listAdvanceRecoveries(writeContext, id);
    const error = findCancellationError(recoveries);
    if (error) rejectInput(error);

    const { personId, zoneId, costCentreId } = advance;
    const amount = sumAmounts(recoveries);
    const date = await findOpenDate(writeContext, getToday(writeContext.clock));
    const refund = await insertExtraPayRecord(writeContext, {
      personId,
      date,
      kind: 'correction',
      amount,
      reason,
      zoneId,
      costCentreId,
    });
    await setTransactionStatus(writeContext, advance.transactionId, 'void');
    await updateRecords(writeContext, 'advances', [advance], {
      kind: 'overpayment',
      date,
      amount,
      instalment: null,
      transactionId: null,
      refundId: refund.id,
    });
    return refund;
  });
}
