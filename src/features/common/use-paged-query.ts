import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CoreContext } from '@/core/common/context';
import type { HistoryCursor } from '@/core/ledger/history';
import { useServices } from '@/services/services-context';

import { useFocusGetter } from './screen-focus';

type PagedQueryOptions<Page, Item> = {
  queryKey: QueryKey;
  getPage: (context: CoreContext, cursor: HistoryCursor | null) => Promise<Page>;
  /** Must be a stable reference, or the items are rebuilt on every render. */
  selectItems: (data: InfiniteData<Page>) => Item[];
  /** Shows the items of the previous key until those of the new key arrive. */
  keepsPreviousData?: boolean;
};

export type PagedQuery<Item> = { query: UseInfiniteQueryResult<Item[]>; loadNextPage: () => void };

/** `useCoreQuery` for a list that is loaded page by page. */
export function usePagedQuery<Page extends { nextCursor: HistoryCursor | null }, Item>({
  queryKey,
  getPage,
  selectItems,
  keepsPreviousData = false,
}: PagedQueryOptions<Page, Item>): PagedQuery<Item> {
  const services = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(services, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: useFocusGetter(),
    gcTime: 0,
  });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, loadNextPage };
}
