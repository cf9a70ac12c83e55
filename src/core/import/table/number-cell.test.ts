import * as fc from 'fast-check';

import { DEFAULT_CURRENCY, getCurrency } from '@/core/common/currency';
import { groupDigits, splitDecimal } from '@/core/common/decimal';
import { MAX_AMOUNT } from '@/core/common/money';

import { parseAmountCell } from './number-cell';

const anyStyle = fc.record({
  marks: fc.constantFrom(
    ['point', '.', ','],
    ['point', '.', ''],
    ['point', '.', ' '],
    ['comma', ',', '.'],
    ['comma', ',', ''],
    ['comma', ',', '\u00A0'],
  ),
  grouping: fc.constantFrom('lakh', 'thousand'),
  template: fc.constantFrom('#', '₹#', '₹ #', 'Rs. #', 'Rs.#', 'rs #', 'INR #', '# ₹', '#/-', 'Rs. #/-'),
});

test('reads back any amount in any style', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT }),
      anyStyle,
      (amount, { marks, grouping, template }) => {
        const [mark, decimalSeparator, groupSeparator] = marks;
        const { whole, fraction } = splitDecimal(amount, 2);
        const digits =
          groupDigits(whole, grouping).replaceAll(',', groupSeparator) + decimalSeparator + fraction;

        expect(parseAmountCell(template.replace('#', digits), mark, DEFAULT_CURRENCY)).toEqual({
          ok: true,
          value: amount,
        });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['19.99', 19_99],
  ['.5', 50],
  ['12.5000', 12_50],
  ['१,२००', 1_200_00],
  ['-50', -50_00],
  ['−₹50', -50_00],
  ['₹ -50', -50_00],
  ['(1,200.00)', -1_200_00],
])('reads %s', (text, value) => {
  expect(parseAmountCell(text, 'point', DEFAULT_CURRENCY)).toEqual({ ok: true, value });
});

test.each([
  ['12.345', 'cellHasTooManyDecimals'],
  ['12.000', 'cellHasTooManyDecimals'],
  ['45,50', 'decimalMarkDiffers'],
  ['1,2,3', 'numberUnreadable'],
  ['12 50', 'numberUnreadable'],
  ['5 Rs 50', 'numberUnreadable'],
  ['$50', 'numberUnreadable'],
  ['1.2E+05', 'numberUnreadable'],
  ['2 lakh', 'numberUnreadable'],
  ['#REF!', 'numberUnreadable'],
  ['9'.repeat(20), 'numberUnreadable'],
])('rejects %s as %s', (value, code) => {
  expect(parseAmountCell(value, 'point', DEFAULT_CURRENCY)).toMatchObject({
    errors: [{ code, params: { value } }],
  });
});

test('reads a zero fraction in a currency without decimals', () => {
  expect(parseAmountCell('¥1,200.00', 'point', getCurrency('JPY'))).toEqual({ ok: true, value: 1200 });
});
