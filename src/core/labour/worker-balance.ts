import type { CoreContext } from '@/core/common/context';
import { type Money, sumMoney } from '@/core/common/money';

import { getOutstandingAmount } from './advances/outstanding-advances';
import { calculateAttendancePay } from './calculate-pay';
import { listEarnings } from './earnings';
import { IS_OPEN_DATE } from './finalised-runs';

/** What a worker gets and owes, over all dates. */
export interface WorkerBalance {
  /** The net pay of finalised lines that have no active payment. */
  unpaidNet: Money;
  /** Attendance and extra pay that no finalised run includes, before advances. */
  openEarnings: Money;
  /** `unpaidNet` + `openEarnings`. */
  wagesDue: Money;
  outstandingAdvances: Money;
}

const ALL_DATES = { start: '0000-01-01', end: '9999-12-31' };

export async function getWorkerBalance(context: CoreContext, personId: string): Promise<WorkerBalance> {
  const unpaidLines = await context.database
    .selectFrom('payrollLines')
    .select('net')
    .where('personId', '=', personId)
    .where('transactionId', 'is', null)
    .execute();
  const openExtraPay = await context.database
    .selectFrom('extraPay')
    .select('amount')
    .where('personId', '=', personId)
    .where('status', '=', 'active')
    .where(IS_OPEN_DATE)
    .execute();
  const openWork = await listEarnings(context, {
    range: ALL_DATES,
    personIds: [personId],
    excludesFinalised: true,
  });

  const unpaidNet = sumMoney(unpaidLines.map(({ net }) => net));
  const openEarnings = sumMoney([
    calculateAttendancePay(openWork),
    ...openExtraPay.map(({ amount }) => amount),
  ]);
  return {
    unpaidNet,
    openEarnings,
    wagesDue: sumMoney([unpaidNet, openEarnings]),
    outstandingAdvances: await getOutstandingAmount(context, { personId }),
  };
}
