import { type QueryClient, useQuery } from '@tanstack/react-query';

import type { CoreContext } from '@/core/common/context';
import { getOrganisation } from '@/core/settings/organisation';
import type { Organisation } from '@/db/tables/settings';
import { useServices } from '@/services/services-context';

const QUERY_KEY = ['organisation'];

/** Runs before the first screen renders, so `useOrganisation` has no loading state. */
export function preloadOrganisation(
  queryClient: QueryClient,
  context: CoreContext,
): Promise<Organisation | null> {
  return queryClient.fetchQuery({ queryKey: QUERY_KEY, queryFn: () => getOrganisation(context) });
}

/** Returns null before first run. */
export function useOptionalOrganisation(): Organisation | null {
  const services = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getOrganisation(services) }).data ?? null;
}

/** For screens that exist only after first run. */
export function useOrganisation(): Organisation {
  const organisation = useOptionalOrganisation();
  if (organisation === null) throw new Error('useOrganisation must not be called before first run');
  return organisation;
}
