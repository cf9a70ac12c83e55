import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';

import {
  addDays,
  type CalendarDate,
  convertToLocalDate,
  getDateParts,
  isSameYear,
} from '@/core/common/calendar-date';
import type { Currency } from '@/core/common/currency';
import { countWholeMonths, type DateRange } from '@/core/common/date-range';
import { formatMoney, type Money, type MoneyFormatOptions } from '@/core/common/money';

import { formats as englishMessages } from './en/formats';
import { formats as hindiMessages } from './hi/formats';
import type { Language } from './language';

const DATE_LOCALES = { en: enIN, hi };
const MESSAGES = { en: englishMessages, hi: hindiMessages };

/** Major units per compact unit, largest first. */
const COMPACT_UNITS = {
  lakh: [
    ['crore', 1e7],
    ['lakh', 1e5],
    ['thousand', 1e3],
  ],
  thousand: [
    ['billion', 1e9],
    ['million', 1e6],
    ['thousand', 1e3],
  ],
} as const;

export interface Formatter {
  /** `₹1,200.00` */
  formatMoney: (amount: Money, options?: MoneyFormatOptions) => string;
  /** `₹1,200`, or `₹1,200.50` when the fraction is not zero. */
  formatShortMoney: (amount: Money) => string;
  /** `10.5L`: rounded and without a symbol, for chart axes and legends only. */
  formatCompactAmount: (amount: Money) => string;
  /** `28 Apr 2026` */
  formatDate: (date: CalendarDate) => string;
  /** `28 Apr` */
  formatShortDate: (date: CalendarDate) => string;
  /** `Today, 28 Apr` or `Sun, 26 Apr`; a date of another year includes the year. */
  formatDayLabel: (date: CalendarDate, today: CalendarDate) => string;
  /** `Today`, `Yesterday` or `Sun, 26 Apr`. */
  formatDayHeading: (date: CalendarDate, today: CalendarDate) => string;
  /** `Sun` */
  formatWeekday: (date: CalendarDate) => string;
  /** `April 2026` */
  formatMonth: (date: CalendarDate) => string;
  /** `April` */
  formatMonthName: (date: CalendarDate) => string;
  /** `Apr` */
  formatShortMonth: (date: CalendarDate) => string;
  /** `April 2026`, `Nov 2025 – Apr 2026` or `20 – 26 April 2026`. Days in the year of `today` omit the year. */
  formatDateRange: (range: DateRange, today?: CalendarDate) => string;
  /** `28 Apr 2026, 4:05 PM` in the phone's time zone, from an ISO 8601 timestamp. */
  formatTimestamp: (timestamp: string) => string;
}

export function createFormatter(language: Language, currency: Currency): Formatter {
  const locale = DATE_LOCALES[language];
  const messages = MESSAGES[language];

  function applyPattern(date: CalendarDate, pattern: string): string {
    return format(convertToLocalDate(date), pattern, { locale });
  }

  function getRelativeDayName(date: CalendarDate, today: CalendarDate): string | undefined {
    if (date === today) return messages.today;
    if (date === addDays(today, -1)) return messages.yesterday;
    if (date === addDays(today, 1)) return messages.tomorrow;
    return undefined;
  }

  function formatDayLabel(date: CalendarDate, today: CalendarDate): string {
    const dayName = getRelativeDayName(date, today) ?? applyPattern(date, 'EEE');
    return `${dayName}, ${applyPattern(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy')}`;
  }

  function formatDateRange(range: DateRange, today?: CalendarDate): string {
    const { start, end } = range;
    const joinEnds = (startPattern: string, endPattern: string): string =>
      `${applyPattern(start, startPattern)} – ${applyPattern(end, endPattern)}`;

    const monthCount = countWholeMonths(range);
    if (monthCount === 1) return applyPattern(start, 'MMMM yyyy');
    if (monthCount !== null) return joinEnds('MMM yyyy', 'MMM yyyy');
    if (!isSameYear(start, end)) return joinEnds('d MMM yyyy', 'd MMM yyyy');

    const yearPattern = today !== undefined && isSameYear(end, today) ? '' : ' yyyy';
    if (start === end) return applyPattern(end, `d MMMM${yearPattern}`);
    if (getDateParts(start).month === getDateParts(end).month) return joinEnds('d', `d MMMM${yearPattern}`);
    return joinEnds('d MMM', `d MMM${yearPattern}`);
  }

  function formatCompactAmount(amount: Money): string {
    const magnitude = Math.abs(amount) / 10 ** currency.decimals;
    const [unit, unitSize = 1] = COMPACT_UNITS[currency.grouping].find(([, size]) => magnitude >= size) ?? [];
    const digits = Number((magnitude / unitSize).toFixed(1));
    return `${amount < 0 ? '−' : ''}${digits}${unit ? messages[unit] : ''}`;
  }

  return {
    formatMoney: (amount, options) => formatMoney(amount, currency, options),
    formatShortMoney: (amount) => formatMoney(amount, currency, { omitsZeroFraction: true }),
    formatCompactAmount,
    formatDate: (date) => applyPattern(date, 'd MMM yyyy'),
    formatShortDate: (date) => applyPattern(date, 'd MMM'),
    formatDayLabel,
    formatDayHeading: (date, today) => getRelativeDayName(date, today) ?? formatDayLabel(date, today),
    formatWeekday: (date) => applyPattern(date, 'EEE'),
    formatMonth: (date) => applyPattern(date, 'MMMM yyyy'),
    formatMonthName: (date) => applyPattern(date, 'MMMM'),
    formatShortMonth: (date) => applyPattern(date, 'MMM'),
    formatDateRange,
    // The time uses the default locale, because everyday Hindi also writes AM and PM.
    formatTimestamp: (timestamp) =>
      `${format(new Date(timestamp), 'd MMM yyyy', { locale })}, ${format(new Date(timestamp), 'h:mm a')}`,
  };
}
