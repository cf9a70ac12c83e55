import { DEFAULT_CURRENCY, getCurrency } from '@/core/common/currency';

import { createFormatter } from './formatter';

const TODAY = '2026-04-28';
const english = createFormatter('en', DEFAULT_CURRENCY);
const hindi = createFormatter('hi', DEFAULT_CURRENCY);

test.each([
  ['2026-04-28', 'Today, 28 Apr'],
  ['2026-04-27', 'Yesterday, 27 Apr'],
  ['2026-04-29', 'Tomorrow, 29 Apr'],
  ['2026-04-26', 'Sun, 26 Apr'],
  ['2025-12-31', 'Wed, 31 Dec 2025'],
])('formats the day label of %s as %s', (date, expected) => {
  expect(english.formatDayLabel(date, TODAY)).toBe(expected);
});

test('formats a Hindi day label with Latin digits', () => {
  expect(hindi.formatDayLabel(TODAY, TODAY)).toBe('आज, 28 अप्रैल');
});

test.each([
  ['2026-04-01', '2026-04-30', 'April 2026'],
  ['2025-11-01', '2026-04-30', 'Nov 2025 – Apr 2026'],
  ['2026-04-20', '2026-04-26', '20 – 26 April'],
  ['2026-03-30', '2026-04-05', '30 Mar – 5 Apr'],
  ['2026-04-20', '2026-04-20', '20 April'],
  ['2025-04-20', '2025-04-26', '20 – 26 April 2025'],
  ['2025-12-29', '2026-01-04', '29 Dec 2025 – 4 Jan 2026'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(english.formatDateRange({ start, end }, TODAY)).toBe(expected);
});

test('includes the year in a range when today is not given', () => {
  expect(english.formatDateRange({ start: '2026-04-20', end: '2026-04-26' })).toBe('20 – 26 April 2026');
});

test.each([
  [0, '0'],
  [950_00, '950'],
  [2_500_00, '2.5K'],
  [10_50_000_00, '10.5L'],
  [-2_00_00_000_00, '−2Cr'],
])('formats %d minor units compactly as %s', (amount, expected) => {
  expect(english.formatCompactAmount(amount)).toBe(expected);
});

test('uses millions for a currency with thousands grouping', () => {
  expect(createFormatter('en', getCurrency('USD')).formatCompactAmount(1_500_000_00)).toBe('1.5M');
});
