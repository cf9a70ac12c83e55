import { openNodeSqliteConnection } from '@test/support/node-sqlite-connection';

import { createCachingReader, MAX_CACHED_SOURCE_LENGTH } from './statement-cache';

function createReader() {
  const sqlite = openNodeSqliteConnection();
  const preparedSources = [];
  const finalisedSources = [];
  const readRows = createCachingReader({
    ...sqlite,
    async prepareAsync(source) {
      preparedSources.push(source);
      return {
        ...(await sqlite.prepareAsync(source)),
        finalizeAsync: async () => void finalisedSources.push(source),
      };
    },
  });
  return { readRows, preparedSources, finalisedSources };
}

test('prepares a repeated statement once and binds its new parameters', async () => {
  const { readRows, preparedSources } = createReader();
  await readRows('select ? as value', ['first']);

  expect(await readRows('select ? as value', ['second'])).toMatchObject([{ value: 'second' }]);
  expect(preparedSources).toHaveLength(1);
});

test('does not cache a pragma, which can take effect when it is compiled', async () => {
  const { readRows, preparedSources } = createReader();

  await readRows('pragma foreign_keys = on', []);

  expect(preparedSources).toEqual([]);
});

test.each([
  [MAX_CACHED_SOURCE_LENGTH, 0],
  [MAX_CACHED_SOURCE_LENGTH + 1, 1],
])('finalises a statement of %i characters %i times', async (length, expectedCount) => {
  const { readRows, finalisedSources } = createReader();

  await readRows('select 1'.padEnd(length), []);

  expect(finalisedSources).toHaveLength(expectedCount);
});

test('finalises only the least recently used statement when the limit is exceeded', async () => {
  const { readRows, finalisedSources } = createReader();
  const [first, second] = ['select 1', 'select 2'].map((text) => text.padEnd(MAX_CACHED_SOURCE_LENGTH / 2));
  for (const source of [first, second, first]) await readRows(source, []);

  await readRows('select 3', []);

  expect(finalisedSources).toEqual([second]);
});

test('finalises a statement that fails and prepares it again for the next call', async () => {
  const { readRows, preparedSources, finalisedSources } = createReader();

  await expect(readRows('select json(?)', ['{'])).rejects.toThrow('malformed JSON');
  await readRows('select json(?)', ['{}']);

  expect(finalisedSources).toHaveLength(1);
  expect(preparedSources).toHaveLength(2);
});
