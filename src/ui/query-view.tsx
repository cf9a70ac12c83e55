import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsafeTotalError } from '@/core/common/money';
import { InvalidInputError } from '@/core/common/result';
import { translateErrors } from '@/i18n/translate-error';

import { Delayed } from './delayed';
import { ErrorState } from './empty-state';
import { LIST_CONTENT_STYLE, useIsInScrollingContent } from './screen-body';
import { ListSkeleton } from './skeleton';

export type QueryState<Data> = { data: Data | undefined; error: Error | null };

type QueryFallbackProps = {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  /** Set inside a list that has its own padding. A scrolling Screen implies it. */
  isPadded?: boolean;
};

type QueryViewProps<Data> = QueryFallbackProps & {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** A failed refetch shows the error instead of the previous data, which may be out of date. */
export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>): ReactNode {
  const { data, error } = props.query;
  return data !== undefined && !error ? children(data) : <QueryFallback {...props} />;
}

/** The error of `query`, or else its loading state. */
export function QueryFallback({
  query,
  skeleton = (
    <Delayed>
      <ListSkeleton />
    </Delayed>
  ),
  isPadded = false,
}: QueryFallbackProps): ReactNode {
  const hasPadding = useIsInScrollingContent() || isPadded;
  return (
    <View style={!hasPadding && LIST_CONTENT_STYLE}>
      {query.error ? <QueryError error={query.error} /> : skeleton}
    </View>
  );
}

function QueryError({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // One fault usually fails several queries. Those of a covered screen are not active.
  function refetchFailedQueries(): void {
    void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  }

  let message: string | undefined;
  if (error instanceof UnsafeTotalError) message = t('errors.totalTooLarge');
  if (error instanceof InvalidInputError) message = translateErrors(t, error.errors);
  return <ErrorState message={message} onRetry={refetchFailedQueries} />;
}
