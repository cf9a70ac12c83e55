import type { Href } from 'expo-router';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';

/** The History of `filter`, pushed above the current screen so that Back returns to it. */
export function getHistoryHref(filter: TransactionFilter, title?: string): Href {
  return { pathname: '/transactions', params: { filter: JSON.stringify(filter), title } };
}
