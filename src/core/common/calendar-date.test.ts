import { createFakeClock } from '@test/support/fake-clock';
import { describeInTimeZones } from '@test/support/time-zones';

import {
  addDays,
  convertToCalendarDate,
  convertToLocalDate,
  getToday,
  isCalendarDate,
} from './calendar-date';
import { getFinancialYearRange, getMonthRange, shiftRange } from './date-range';

describeInTimeZones(() => {
  test.each([
    ['2026-04-01T00:00', '2026-04-01'],
    ['2026-04-01T05:00', '2026-04-01'],
    ['2026-03-31T23:59', '2026-03-31'],
  ])('takes today from the local time %s', (localTime, expected) => {
    expect(getToday(createFakeClock(localTime))).toBe(expected);
  });

  test('converts a date to a local instant and back', () => {
    expect(convertToCalendarDate(convertToLocalDate('2026-03-08'))).toBe('2026-03-08');
  });

  test.each([
    ['2028-02-29', true],
    ['2026-02-29', false],
    ['2026-04-31', false],
    ['2026-4-1', false],
    ['0026-04-01', false],
  ])('reports whether %s is a date: %s', (text, expected) => {
    expect(isCalendarDate(text)).toBe(expected);
  });

  test.each([
    ['2026-03-08', 1, '2026-03-09'],
    ['2026-11-01', 1, '2026-11-02'],
    ['2026-01-01', -1, '2025-12-31'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('ends February on the 29th in a leap year', () => {
    expect(getMonthRange('2028-03-31', -1)).toEqual({ start: '2028-02-01', end: '2028-02-29' });
  });

  test.each([
    ['2026-03-31', 4, '2025-04-01', '2026-03-31'],
    ['2026-04-01', 4, '2026-04-01', '2027-03-31'],
    ['2026-12-31', 1, '2026-01-01', '2026-12-31'],
  ])('finds the financial year of %s with start month %i', (date, fyStartMonth, start, end) => {
    expect(getFinancialYearRange(date, fyStartMonth)).toEqual({ start, end });
  });

  test('shifts a month to the whole previous month', () => {
    expect(shiftRange(getMonthRange('2026-04-01'), -1)).toEqual({ start: '2026-03-01', end: '2026-03-31' });
  });

  test('shifts a week by seven days', () => {
    expect(shiftRange({ start: '2026-04-06', end: '2026-04-12' }, 1)).toEqual({
      start: '2026-04-13',
      end: '2026-04-19',
    });
  });
});
