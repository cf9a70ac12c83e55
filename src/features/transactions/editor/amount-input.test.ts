import { getCurrency } from '@/core/common/currency';

import { applyKeypadKey, formatAmountInput } from './amount-input';

test.each([
  ['', '5', 'INR', '5'],
  ['0', '5', 'INR', '5'],
  ['', '.', 'INR', '0.'],
  ['1.5', '.', 'INR', '1.5'],
  ['1.5', '0', 'INR', '1.50'],
  ['1.50', '9', 'INR', '1.50'],
  ['1', '.', 'JPY', '1'],
  ['12', 'delete', 'INR', '1'],
  ['1000000000', '0', 'INR', '10000000000'],
  ['10000000000', '0', 'INR', '10000000000'],
])('turns %j with the key %s in %s into %j', (text, key, currencyCode, expected) => {
  expect(applyKeypadKey(text, key, getCurrency(currencyCode))).toBe(expected);
});

test('groups the whole digits and keeps the typed fraction', () => {
  expect(formatAmountInput('1234567.0', getCurrency('INR'))).toBe('12,34,567.0');
});
