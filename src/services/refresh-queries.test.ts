import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshQueries } from './refresh-queries';

test('discards the result of a first fetch that started before the refresh', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const firstFetch = Promise.withResolvers();
  const queryFn = jest.fn().mockReturnValueOnce(firstFetch.promise).mockResolvedValue('new balance');
  const observer = new QueryObserver(queryClient, { queryKey: ['balance'], queryFn });
  const unsubscribe = observer.subscribe(() => {});

  const refresh = refreshQueries(queryClient);
  firstFetch.resolve('old balance');
  await refresh;

  expect(observer.getCurrentResult().data).toBe('new balance');
  unsubscribe();
});
