import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import type { HistoryRow } from '@/core/ledger/history';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useTransactionActions } from '@/features/transactions/use-transaction-actions';
import { useToday } from '@/services/today';
import { useFormatter } from '@/ui/locale';
import { QueryView } from '@/ui/query-view';
import { LIST_CONTENT_STYLE } from '@/ui/screen-body';
import { GroupHeader } from '@/ui/section-header';

import type { HistoryItem } from './history-items';
import { HistorySummaryCard } from './history-summary-card';
import { SwipeableTransactionRow } from './swipeable-transaction-row';
import { useHistoryPages } from './use-history-pages';

// New rows belong at the top, where the default anchoring would scroll them out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

export function HistoryList({
  filter,
  emptyState,
}: {
  filter: TransactionFilter;
  emptyState: ReactElement;
}): ReactNode {
  const { formatDayHeading, formatMoney } = useFormatter();
  const today = useToday();
  const query = useHistoryPages(filter);
  const { confirmAndVoid, restore } = useTransactionActions();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => listRef.current?.scrollToTop(), [filter]);

  function toggleStatus(row: HistoryRow): void {
    void (row.status === 'void' ? restore(row) : confirmAndVoid(row));
  }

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

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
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
          onEndReachedThreshold={1.5}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </QueryView>
  );
}
