import { getCurrency } from './currency';
import { formatMoney, sumMoney, UnsafeTotalError } from './money';

test.each([
  [12_34_567_00, 'INR', '₹12,34,567.00'],
  [1e12, 'INR', '₹10,00,00,00,000.00'],
  [999_00, 'INR', '₹999.00'],
  [-5, 'INR', '−₹0.05'],
  [1_234_567_00, 'USD', '$1,234,567.00'],
  [1_234, 'JPY', '¥1,234'],
  [1_234, 'KWD', 'KD1.234'],
])('formats %i %s as %s', (amount, currencyCode, expected) => {
  expect(formatMoney(amount, getCurrency(currencyCode))).toBe(expected);
});

test.each([
  [400_00, '₹400'],
  [400_50, '₹400.50'],
])('omits only a zero fraction: %i is %s', (amount, expected) => {
  expect(formatMoney(amount, getCurrency('INR'), { omitsZeroFraction: true })).toBe(expected);
});

test('sums up to the largest safe integer', () => {
  expect(sumMoney([Number.MAX_SAFE_INTEGER - 1, 1])).toBe(Number.MAX_SAFE_INTEGER);
});

test('throws for a sum above the largest safe integer', () => {
  expect(() => sumMoney([Number.MAX_SAFE_INTEGER, 1])).toThrow(UnsafeTotalError);
});
