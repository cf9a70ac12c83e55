import * as fc from 'fast-check';

import { divideRounded, formatDecimal, formatFixedDecimal, parseDecimal } from './decimal';

test.each([
  ['19.99', 1999],
  ['0.1', 10],
  ['.5', 50],
  ['12.', 1200],
  [' 1,200 ', 120000],
  ['12,34,567.00', 123456700],
  ['1,234,567', 123456700],
  ['-50', -5000],
  ['-0', 0],
  ['१२००', 120000],
])('parses %j as %i hundredths', (text, expected) => {
  expect(parseDecimal(text, 2)).toEqual({ ok: true, value: expected });
});

test.each(['', '.', '-', 'abc', '1e3', '12,5', '0,123', '1,2,3', '1.2.3', '1 200', '99999999999999999'])(
  'rejects %j as an invalid number',
  (text) => {
    expect(parseDecimal(text, 2)).toEqual({ ok: false, errors: [{ code: 'invalidNumber' }] });
  },
);

test('rejects more decimals than allowed', () => {
  expect(parseDecimal('12.345', 2)).toEqual({
    ok: false,
    errors: [{ code: 'tooManyDecimals', params: { decimals: 2 } }],
  });
});

test.each([
  [120050, 2, '1200.5'],
  [120000, 2, '1200'],
  [0, 2, '0'],
  [-5, 2, '-0.05'],
  [100, 0, '100'],
])('formats %i with %i decimals as %s', (value, decimals, expected) => {
  expect(formatDecimal(value, decimals)).toBe(expected);
});

test.each([formatDecimal, formatFixedDecimal])('parses the output of %p to the original value', (format) => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), fc.integer({ min: 0, max: 3 }), (value, decimals) => {
      expect(parseDecimal(format(value, decimals), decimals)).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});

test.each([
  [4n, 10n, 0],
  [5n, 10n, 1],
  [15n, 10n, 2],
  [-5n, 10n, -1],
])('rounds %s / %s to %i', (numerator, denominator, expected) => {
  expect(divideRounded(numerator, denominator)).toBe(expected);
});
