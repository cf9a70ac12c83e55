import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { HistoryCursor } from '@/core/ledger/history';
import { setCleared } from '@/core/reconciliation/clearances';
import {
  getReconciliationPage,
  type ReconciliationPage,
  type ReconciliationRow,
} from '@/core/reconciliation/reconciliation-rows';
import { translateError } from '@/i18n/translate-error';
import { useServices } from '@/services/services-context';
import { useToast } from '@/ui/toast';

type Pages = InfiniteData<ReconciliationPage>;

type ReconciliationRows = {
  query: UseInfiniteQueryResult<ReconciliationRow[]>;
  /** Ticks or unticks the transaction `transactionSequence`, or without it all of them. */
  setRowsCleared: (isCleared: boolean, transactionSequence?: number) => Promise<void>;
};

export function getSummaryKey(accountId: string): QueryKey {
  return ['reconciliationSummary', accountId];
}

function selectRows({ pages }: Pages): ReconciliationRow[] {
  return pages.flatMap(({ rows }) => rows);
}

function applyTicks(data: Pages, isCleared: boolean, transactionSequence?: number): Pages {
  const updateRow = (row: ReconciliationRow): ReconciliationRow =>
    transactionSequence === undefined || row.sequence === transactionSequence ? { ...row, isCleared } : row;
  return { ...data, pages: data.pages.map((page) => ({ ...page, rows: page.rows.map(updateRow) })) };
}

export function useReconciliationRows(accountId: string): ReconciliationRows {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const queryKey = ['reconciliationRows', accountId];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getReconciliationPage(services, accountId, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectRows,
    enabled: useIsFocused(),
    gcTime: 0,
  });

  // Not `useCommand`, which would drop a quick tap on the next row and reload every page after each tick.
  async function setRowsCleared(isCleared: boolean, transactionSequence?: number): Promise<void> {
    services.haptics.notifySelection();
    const result = await setCleared(services, { accountId, transactionSequence, isCleared });
    if (!result.ok) {
      services.haptics.notifyError();
      showToast({ tone: 'error', message: result.errors.map((error) => translateError(t, error)).join(' ') });
      return;
    }
    // A fetch that began before the write would overwrite the tick when it ends, so it is awaited first.
    if (queryClient.isFetching({ queryKey })) await query.refetch({ cancelRefetch: false });
    queryClient.setQueryData<Pages>(
      queryKey,
      (data) => data && applyTicks(data, isCleared, transactionSequence),
    );
    await queryClient.invalidateQueries({ predicate: (other) => other.queryKey[0] !== queryKey[0] });
  }

  return { query, setRowsCleared };
}
