import { addDays } from '@/core/common/calendar-date';
import type { DateRange } from '@/core/common/date-range';
import { getOutstandingAmount } from '@/core/labour/advances/outstanding-advances';
import { getAccountBalance } from '@/core/ledger/balances';

import { insertAttendance, insertWorker } from './labour-factories';
import { createTestContext } from './test-context';

export const FIRST_WEEK = { start: '2026-04-06', end: '2026-04-12' };
export const SECOND_WEEK = { start: '2026-04-13', end: '2026-04-19' };
export const THIRD_WEEK = { start: '2026-04-20', end: '2026-04-26' };

/** 50,000.00 in Cash and one worker, Ramesh, at 400.00 a day. He earns 2,400.00 in each of `workedWeeks`. */
export async function createPayrollFarm(...workedWeeks: DateRange[]) {
  const context = await createTestContext({ openingBalance: 50_000_00 });
  const { id: personId } = await insertWorker(context, { name: 'Ramesh' });
  for (const { start } of workedWeeks)
    await insertAttendance(context, personId, { start, end: addDays(start, 5) });
  return {
    ...context,
    personId,
    getCashBalance: () => getAccountBalance(context, context.cash.id),
    getAmountOwed: () => getOutstandingAmount(context, { personId }),
    listTransactions: () =>
      context.database.selectFrom('transactions').selectAll().orderBy('sequence').execute(),
  };
}

/** What `toMatchObject` expects of a command that was refused with `code`. */
export function createRefusal(code: string, field?: string) {
  return { ok: false, errors: [field ? { code, field } : { code }] };
}
