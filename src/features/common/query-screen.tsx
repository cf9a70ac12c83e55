import type { ReactNode } from 'react';

import { QueryFallback, type QueryState } from '@/ui/query-view';
import { Screen, type ScreenProps } from '@/ui/screen';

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
  ...screenProps
}: ScreenProps & { query: QueryState<unknown> }): ReactNode {
  return (
    <Screen {...screenProps}>
      <QueryFallback query={query} />
    </Screen>
  );
}
