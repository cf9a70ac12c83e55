import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useCallback, useEffect, useLayoutEffect, useRef } from 'react';

const ScreenFocusContext = createContext<(() => boolean) | null>(null);

/** Wraps each screen and each tab. When it gains the focus, it runs its queries that are new or invalidated. */
export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(isFocused);
  const getIsFocused = useCallback(() => isFocusedRef.current, []);

  // Before the passive effects, in which a query whose key has changed reads it.
  useLayoutEffect(() => {
    isFocusedRef.current = isFocused;
  }, [isFocused]);

  useEffect(() => {
    if (!isFocused) return;
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
      { cancelRefetch: false },
    );
  }, [isFocused, queryClient]);

  return <ScreenFocusContext value={getIsFocused}>{children}</ScreenFocusContext>;
}

/**
 * Returns a function for the `enabled` option of a query. `useIsFocused` would render the whole screen again
 * each time it is covered or uncovered.
 */
export function useFocusGetter(): () => boolean {
  const getIsFocused = use(ScreenFocusContext);
  if (!getIsFocused) throw new Error('useFocusGetter requires an ancestor ScreenFocusProvider');
  return getIsFocused;
}
