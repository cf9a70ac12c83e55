import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setCleared } from '@/core/reconciliation/clearances';
import {
  getReconciliationPage,
  type ReconciliationPage,
  type ReconciliationRow,
} from '@/core/reconciliation/reconciliation-rows';
import { type PagedQuery, usePagedQuery } from '@/features/common/use-paged-query';
import { translateErrors } from '@/i18n/translate-error';
import { refreshQueries } from '@/services/refresh-queries';
import { useServices } from '@/services/services-context';
import { useToast } from '@/ui/toast';

type Pages = InfiniteData<ReconciliationPage>;

type ReconciliationRows = PagedQuery<ReconciliationRow> & {
  /** Ticks or unticks the transaction `transactionSequence`, or without it all of them. */
  setRowsCleared: (isCleared: boolean, transactionSequence?: number) => Promise<void>;
};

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
  const { query, loadNextPage } = usePagedQuery({
    queryKey,
    getPage: (context, cursor) => getReconciliationPage(context, accountId, cursor),
    selectItems: selectRows,
  });

  // Not `useCommand`, which would drop a quick tap on the next row and reload every page after each tick.
  async function setRowsCleared(isCleared: boolean, transactionSequence?: number): Promise<void> {
    services.haptics.notifySelection();
    const result = await setCleared(services, { accountId, transactionSequence, isCleared });
    if (!result.ok) {
      services.haptics.notifyError();
      showToast({ tone: 'error', message: translateErrors(t, result.errors) });
      return;
    }
    // A fetch that began before the write would overwrite the tick when it ends, so it is awaited first.
    if (queryClient.isFetching({ queryKey })) await query.refetch({ cancelRefetch: false });
    queryClient.setQueryData<Pages>(
      queryKey,
      (data) => data && applyTicks(data, isCleared, transactionSequence),
    );
    await refreshQueries(queryClient, { predicate: (other) => other.queryKey[0] !== queryKey[0] });
  }

  return { query, loadNextPage, setRowsCleared };
}
