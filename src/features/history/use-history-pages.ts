import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getHistoryPage, type HistoryCursor, type HistoryPage } from '@/core/ledger/history';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useServices } from '@/services/services-context';

import { createHistoryItems, type HistoryItem } from './history-items';

function selectItems({ pages }: InfiniteData<HistoryPage>): HistoryItem[] {
  return createHistoryItems(pages);
}

export function useHistoryPages(filter: TransactionFilter): UseInfiniteQueryResult<HistoryItem[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['historyPages', filter],
    queryFn: ({ pageParam }) => getHistoryPage(services, filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
