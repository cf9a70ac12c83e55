import { router } from 'expo-router';

import type { DateRange } from '@/core/common/date-range';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { getHistoryHref } from '@/features/history/history-href';

// Each function opens the History whose total equals one Dashboard figure.

export function openBalanceHistory(accounts: { id: string }[], title: string): void {
  router.navigate(getHistoryHref({ accountIds: accounts.map(({ id }) => id), isBalance: true }, title));
}

export function openPeriodHistory(
  { start, end }: DateRange,
  filter: TransactionFilter,
  title?: string,
): void {
  router.navigate(getHistoryHref({ ...filter, startDate: start, endDate: end }, title));
}
