import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { addDays, convertToLocalDate, isCalendarDate } from '@/core/common/calendar-date';

import { DATE_ORDERS, parseDateCell } from './date-cell';

const anyDate = fc.integer({ min: 0, max: 36_000 }).map((dayCount) => addDays('1969-01-01', dayCount));

test.each([
  [
    'dayFirst',
    [
      'dd/MM/yyyy',
      'dd-MM-yy',
      'd.M.yyyy',
      'd/M/yy h:mm a',
      'yyyy-MM-dd HH:mm:ss',
      'yyyy/M/d',
      'yyyyMMdd',
      'MMMM d, yyyy',
    ],
  ],
  [
    'monthFirst',
    [
      'M/d/yyyy',
      'MM-dd-yy',
      'yyyy-MM-dd',
      "yyyy-MM-dd'T'HH:mm",
      'd MMM yyyy',
      'dd-MMM-yy',
      'do MMMM yyyy',
      'EEEE, d MMMM, yyyy',
    ],
  ],
])('reads back any date formatted in a %s file', (order, patterns) => {
  fc.assert(
    fc.property(anyDate, fc.constantFrom(...patterns), (date, pattern) => {
      expect(parseDateCell(format(convertToLocalDate(date), pattern), order)).toEqual({
        ok: true,
        value: date,
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('returns an existing date or an error for any digits and separators', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{1,4}[-/. ]\d{1,3}[-/. ]\d{1,4}$/),
      fc.constantFrom(...DATE_ORDERS),
      (text, order) => {
        const result = parseDateCell(text, order);
        expect(result.ok ? isCalendarDate(result.value) : result.errors.length === 1).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each(['28 अप्रैल 2026', '२८/०४/२०२६', '2026-04-28T00:00:00.000Z', '2026-04-28T23:10:00+05:30'])(
  'reads %s',
  (text) => {
    expect(parseDateCell(text, 'dayFirst')).toEqual({ ok: true, value: '2026-04-28' });
  },
);

test.each([
  ['31/02/2026', 'dateDoesNotExist'],
  ['29 Feb 2026', 'dateDoesNotExist'],
  ['04/28/2026', 'dateOrderDiffers'],
  ['46140', 'dateIsSerialNumber'],
  ['28 Apr', 'dateUnreadable'],
  ['Apr 2026', 'dateUnreadable'],
  ['28 Abc 2026', 'dateUnreadable'],
  ['2026-04-27T18:30:00Z', 'dateUnreadable'],
])('rejects %s as %s', (value, code) => {
  expect(parseDateCell(value, 'dayFirst')).toEqual({ ok: false, errors: [{ code, params: { value } }] });
});
