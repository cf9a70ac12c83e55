import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { getHistoryPage, type HistoryRow } from '@/core/ledger/history';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { usePagedQuery } from '@/features/common/use-paged-query';
import { useTransactionActions } from '@/features/transactions/use-transaction-actions';
import { useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';
import { QueryView } from '@/ui/query-view';
import { GroupHeader } from '@/ui/section-header';
import { VirtualisedList } from '@/ui/virtualised-list';

import { createHistoryItems, type HistoryItem } from './history-items';
import { HistorySummaryCard } from './history-summary-card';
import { SwipeableTransactionRow } from './swipeable-transaction-row';

export function HistoryList({
  filter,
  emptyState,
}: {
  filter: TransactionFilter;
  emptyState: ReactElement;
}): ReactNode {
  const { formatDayHeading, formatMoney } = useFormatter();
  const today = useToday();
  const { query, loadNextPage } = usePagedQuery({
    queryKey: ['history', filter, 'pages'],
    getPage: (context, cursor) => getHistoryPage(context, filter, cursor),
    selectItems: createHistoryItems,
    keepsPreviousData: true,
  });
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
            items.length > 0 || filter.isBalance ? <HistorySummaryCard filter={filter} /> : null
          }
          ListEmptyComponent={emptyState}
          onEndReached={loadNextPage}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </QueryView>
  );
}
