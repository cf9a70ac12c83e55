import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { getHistoryPage, getHistorySummary, type HistoryRow } from '@/core/ledger/history';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useCoreQuery } from '@/features/common/use-core-query';
import { usePagedQuery } from '@/features/common/use-paged-query';
import { NoTransactions } from '@/features/transactions/no-transactions';
import { useTransactionActions } from '@/features/transactions/use-transaction-actions';
import { useToday } from '@/services/today';
import { NoMatchState } from '@/ui/empty-state';
import { useFormatter } from '@/ui/locale';
import { QueryFallback, QueryView } from '@/ui/query-view';
import { GroupHeader } from '@/ui/section-header';
import { VirtualisedList } from '@/ui/virtualised-list';

import { createHistoryItems, type HistoryItem } from './history-items';
import { HistorySummaryCard } from './history-summary-card';
import { SwipeableTransactionRow } from './swipeable-transaction-row';

type HistoryListProps = {
  filter: TransactionFilter;
  /** Whether `filter` can leave out transactions. */
  isNarrowed: boolean;
  onClearFilters: () => void;
};

export function HistoryList({ filter, isNarrowed, onClearFilters }: HistoryListProps): ReactNode {
  const { formatDayHeading, formatMoney } = useFormatter();
  const today = useToday();
  const { query, loadNextPage } = usePagedQuery({
    queryKey: ['history', filter, 'pages'],
    getPage: (context, cursor) => getHistoryPage(context, filter, cursor),
    selectItems: createHistoryItems,
    keepsPreviousData: true,
  });
  // Declared second, so that it runs while the rows are drawn. A search is slow to total, so that waits for a match.
  const summaryQuery = useCoreQuery(
    ['history', filter, 'summary'],
    (context) => getHistorySummary(context, filter),
    {
      isEnabled: !filter.search || (!query.isPlaceholderData && Boolean(query.data?.length)),
      keepsPreviousData: true,
    },
  );
  const { confirmAndVoid, restore } = useTransactionActions();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [filter]);

  const toggleStatus = useLatestCallback((row: HistoryRow) => {
    void (row.status === 'void' ? restore(row) : confirmAndVoid(row));
  });

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'row')
      return <SwipeableTransactionRow row={item.row} position={item.position} onSwipe={toggleStatus} />;
    return (
      <GroupHeader
        title={formatDayHeading(item.date, today)}
        value={formatMoney(item.total, { hasPlusSign: true })}
      />
    );
  }

  // The empty result of the previous filter would read as "no transactions yet".
  if (!isNarrowed && query.isPlaceholderData && query.data.length === 0)
    return <QueryFallback query={query} />;
  return (
    <QueryView query={query}>
      {(items) => (
        <VirtualisedList
          ref={listRef}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          ListHeaderComponent={
            items.length > 0 || filter.isBalance ? <HistorySummaryCard query={summaryQuery} /> : null
          }
          ListEmptyComponent={isNarrowed ? <NoMatchState onClear={onClearFilters} /> : <NoTransactions />}
          onEndReached={loadNextPage}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </QueryView>
  );
}
