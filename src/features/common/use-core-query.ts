import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

import { useFocusGetter } from './screen-focus';

type CoreQueryOptions = {
  isEnabled?: boolean;
  /** Shows the result of the previous key until that of the new key arrives. */
  keepsPreviousData?: boolean;
};

/** Runs `query` only while its screen has the focus; an invalidated query runs when the focus returns. */
export function useCoreQuery<Data>(
  queryKey: QueryKey,
  query: (context: Services) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: CoreQueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();
  const getIsFocused = useFocusGetter();
  return useQuery({
    queryKey,
    queryFn: () => query(services),
    // A result is dropped with its last observer, so that a form never opens with a cached record.
    gcTime: 0,
    enabled: isEnabled && getIsFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
