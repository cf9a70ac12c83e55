import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Invalidates the queries of `filters`. A running query is cancelled first: it may have read the earlier data,
 * and its result would clear the invalidation.
 */
export async function refreshQueries(queryClient: QueryClient, filters?: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
