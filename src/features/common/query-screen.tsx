import { type ReactNode, useEffect, useState } from 'react';

import { QueryFallback, type QueryState } from '@/ui/query-view';
import { Screen, type ScreenProps } from '@/ui/screen';

const LOADING_DELAY_MILLISECONDS = 100;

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

/**
 * The error of `query`, or else its loading state, as a whole screen. Most queries finish while the screen is
 * starting to slide in, so the loading state is delayed instead of being mounted and replaced at once.
 */
export function FallbackScreen({
  query,
  skeleton,
  ...screenProps
}: ScreenProps & { query: QueryState<unknown>; skeleton?: ReactNode }): ReactNode {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), LOADING_DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!query.error && !hasDelayElapsed) return null;
  return (
    <Screen {...screenProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
