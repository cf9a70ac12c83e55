import type { UseQueryResult } from '@tanstack/react-query';

import { type AccountWithBalance, listAccountBalances } from '@/core/ledger/balances';
import { listSuggestedCategories } from '@/core/ledger/recent-masters';
import type { Category } from '@/db/tables/masters';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useMasters } from '@/features/masters/master-queries';

export function useAccountBalances(): UseQueryResult<AccountWithBalance[]> {
  return useCoreQuery(['accountBalances'], (context) => listAccountBalances(context));
}

export function useSuggestedCategories(): UseQueryResult<Category[]> {
  return useCoreQuery(['suggestedCategories'], listSuggestedCategories);
}

/** Runs the queries of the fields before the form mounts, so that it is drawn once and complete. */
export function useAreFieldsLoaded(): boolean {
  const queries = [
    useAccountBalances(),
    useSuggestedCategories(),
    useMasters('categories'),
    useMasters('subcategories'),
  ];
  // A failed query is pending again while it is retried, which must not unmount the form.
  return queries.every(({ isFetched }) => isFetched);
}
