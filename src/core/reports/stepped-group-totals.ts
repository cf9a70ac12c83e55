import type { DateRange } from '@/core/common/date-range';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';

import { type GroupTotals, listGroupTotals } from './group-totals';
import { listLedgerPeriods, processSteps, type ProgressContext } from './report-steps';

const TRANSACTIONS_PER_STEP = 15_000;

/** `listGroupTotals` over `range` with progress. A pair of a category and a group has one entry for each step. */
export async function listGroupTotalsInSteps(
  context: ProgressContext,
  range: DateRange,
  filter: TransactionFilter,
  groupColumn: 'costCentreId' | 'zoneId',
): Promise<GroupTotals[]> {
  const stepTotals: GroupTotals[][] = [];
  const periods = await listLedgerPeriods(context, range, TRANSACTIONS_PER_STEP);
  await processSteps(context, periods, async ({ start, end }) => {
    stepTotals.push(
      await listGroupTotals(context, { ...filter, startDate: start, endDate: end }, groupColumn),
    );
  });
  return stepTotals.flat();
}
