import { addDays, type CalendarDate, countDaysBetween, getMonthStart } from '@/core/common/calendar-date';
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

/** Splits `range` into days, weeks, months or years, whichever gives a readable number of bars. */
export function listChartPeriods(locale: ReportLocale, range: DateRange): ChartPeriod[] {
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  function createPeriods(
    getNextStart: (start: CalendarDate) => CalendarDate,
    formatLabel: (start: CalendarDate) => string,
  ): ChartPeriod[] {
    return splitRange(range, getNextStart).map((period) => ({ ...period, label: formatLabel(period.start) }));
  }

  if (dayCount <= MAX_DAY_COUNT_BY_DAY)
    return createPeriods((start) => addDays(start, 1), locale.formatShortDate);
  if (dayCount <= MAX_DAY_COUNT_BY_WEEK)
    return createPeriods((start) => addDays(start, 7), locale.formatShortDate);
  if (dayCount <= MAX_DAY_COUNT_BY_MONTH) {
    return createPeriods((start) => getMonthStart(start, 1), locale.formatShortMonth);
  }
  return createPeriods(
    (start) => getMonthStart(start, 12),
    (start) => start.slice(0, 4),
  );
}
