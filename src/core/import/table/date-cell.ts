import { type CalendarDate, createCalendarDate, isCalendarDate } from '@/core/common/calendar-date';
import { convertDevanagariDigits } from '@/core/common/decimal';
import { createNameKey } from '@/core/common/name-key';
import { createFailure, createSuccess, type Result } from '@/core/common/result';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  'jan january जनवरी',
  'feb february फरवरी फ़रवरी',
  'mar march मार्च',
  'apr april अप्रैल',
  'may मई',
  'jun june जून',
  'jul july जुलाई',
  'aug august अगस्त',
  'sep sept september सितंबर सितम्बर',
  'oct october अक्टूबर अक्तूबर',
  'nov november नवंबर नवम्बर',
  'dec december दिसंबर दिसम्बर',
];
const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [createNameKey(name), index + 1])),
);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
/** A UTC time other than midnight is not matched: its local date may differ from the written one. */
const TIME_PATTERN = /(,? |t)(\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?\+05:?30)?|00:00:00(\.0+)?z)$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)([01]\d)([0-3]\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d\d|\d{4})$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([^-/., \d]+)[-/., ']*(\d\d|\d{4})$/;
const MONTH_NAME_DAY_PATTERN = /^([^-/., \d]+)[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d\d|\d{4})$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;

/** Two-digit years from this value on belong to the 1900s, as in POSIX `strptime`. */
const CENTURY_PIVOT = 69;

function buildDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const month = MONTHS_BY_NAME.get(monthText) ?? Number(monthText);
  if (Number.isNaN(month)) return null;
  const year = Number(yearText);
  const century = year < CENTURY_PIVOT ? 2000 : 1900;
  return createCalendarDate(yearText.length === 2 ? century + year : year, month, Number(dayText));
}

/** Returns null when `text` has no known form. The returned date may not exist. */
function matchDate(text: string, order: DateOrder): CalendarDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  const dayFirst = (order === 'dayFirst' && yearLast) || DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = yearLast ?? MONTH_NAME_DAY_PATTERN.exec(text);
  return monthFirst && buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

/** `order` applies only to a date whose day and month are both numbers and precede the year. */
export function parseDateCell(text: string, order: DateOrder): Result<CalendarDate> {
  const dateText = convertDevanagariDigits(createNameKey(text))
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
  const date = matchDate(dateText, order);
  if (date && isCalendarDate(date)) return createSuccess(date);

  const params = { value: text };
  if (SERIAL_NUMBER_PATTERN.test(dateText)) return createFailure({ code: 'dateIsSerialNumber', params });
  if (!date) return createFailure({ code: 'dateUnreadable', params });
  const otherReading = matchDate(dateText, order === 'dayFirst' ? 'monthFirst' : 'dayFirst');
  const hasOtherOrder = otherReading !== null && isCalendarDate(otherReading);
  return createFailure({ code: hasOtherOrder ? 'dateOrderDiffers' : 'dateDoesNotExist', params });
}
