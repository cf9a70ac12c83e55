import { createIdGenerator } from './id-generator';

afterEach(() => jest.restoreAllMocks());

test('generates distinct ids within one millisecond, across refills of its pool', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  const ids = Array.from({ length: 1000 }, createIdGenerator());

  expect(new Set(ids).size).toBe(1000);
});
