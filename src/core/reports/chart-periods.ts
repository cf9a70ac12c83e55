import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getDateParts,
  getMonthStart,
} from '@/core/common/calendar-date';
import type { DateRange } from '@/core/common/date-range';

import type { ReportLocale } from './report-locale';

const MAX_DAY_COUNT_BY_DAY = 14;
const MAX_DAY_COUNT_BY_WEEK = 62;
const MAX_DAY_COUNT_BY_MONTH = 731;

export interface ChartPeriod extends DateRange {
  label: string;
}

/** Splits `range` into consecutive ranges; `getNextStart` receives the start of the previous one. */
export function splitRange(
  range: DateRange,
  getNextStart: (start: CalendarDate) => CalendarDate,
): DateRange[] {
  const ranges: DateRange[] = [];
  let { start } = range;
  while (start <= range.end) {
    const nextStart = getNextStart(start);
    ranges.push({ start, end: nextStart > range.end ? range.end : addDays(nextStart, -1) });
    start = nextStart;
  }
  return ranges;
}

/** `8` or `8–14`. */
function formatDayNumbers({ start, end }: DateRange): string {
  return [...new Set([start, end])].map((date) => getDateParts(date).day).join('–');
}

/** Splits `range` into days, weeks, months or years, whichever gives a readable number of bars. */
export function listChartPeriods(locale: ReportLocale, range: DateRange): ChartPeriod[] {
  function createPeriods(
    getNextStart: (start: CalendarDate) => CalendarDate,
    formatLabel: (period: DateRange) => string,
  ): ChartPeriod[] {
    return splitRange(range, getNextStart).map((period) => ({ ...period, label: formatLabel(period) }));
  }

  const dayCount = countDaysBetween(range.start, range.end) + 1;
  if (dayCount <= MAX_DAY_COUNT_BY_WEEK) {
    const periodLength = dayCount <= MAX_DAY_COUNT_BY_DAY ? 1 : 7;
    const isInOneMonth = getMonthStart(range.start) === getMonthStart(range.end);
    return createPeriods(
      (start) => addDays(start, periodLength),
      (period) => (isInOneMonth ? formatDayNumbers(period) : locale.formatShortDate(period.start)),
    );
  }
  if (dayCount <= MAX_DAY_COUNT_BY_MONTH) {
    return createPeriods(
      (start) => getMonthStart(start, 1),
      ({ start }) => locale.formatShortMonth(start),
    );
  }
  return createPeriods(
    (start) => getMonthStart(start, 12),
    ({ start }) => String(getDateParts(start).year),
  );
}
