import type { ReactNode } from 'react';

import { Delayed } from '@/ui/delayed';
import { QueryFallback, type QueryState } from '@/ui/query-view';
import { Screen, type ScreenProps } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';

type QueryScreenProps<Data> = Pick<ScreenProps, 'title' | 'variant'> & {
  query: QueryState<Data>;
  /** Renders its own Screen. */
  children: (data: Data) => ReactNode;
};

/** For a screen whose header or footer depends on `query`: the loading and error states get a plain Screen. */
export function QueryScreen<Data>({ query, children, ...screenProps }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && !query.error) return children(query.data);
  return <FallbackScreen {...screenProps} query={query} />;
}

/** The error of `query`, or else its loading state, as a whole screen. */
export function FallbackScreen({
  query,
  skeleton = <ListSkeleton />,
  ...screenProps
}: ScreenProps & { query: QueryState<unknown>; skeleton?: ReactNode }): ReactNode {
  const screen = (
    <Screen {...screenProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
  return query.error ? screen : <Delayed>{screen}</Delayed>;
}
