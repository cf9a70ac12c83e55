import { createIdGenerator } from './id-generator';

afterEach(() => jest.restoreAllMocks());

function generateIdsInOneMillisecond() {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  return Array.from({ length: 1000 }, createIdGenerator());
}

test('generates ascending ids within one millisecond', () => {
  const ids = generateIdsInOneMillisecond();

  expect(ids).toEqual([...new Set(ids)].sort());
});

test('gives each id its own random bytes, across refills of the pool', () => {
  const randomParts = generateIdsInOneMillisecond().map((id) => id.slice(-10));

  expect(new Set(randomParts).size).toBe(1000);
});
