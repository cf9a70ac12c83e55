import { addDays, type CalendarDate, countDaysBetween, getDateParts, getMonthStart } from './calendar-date';

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const DATE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** `monthCount` whole months, starting `monthOffset` months after the month of `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0, monthCount = 1): DateRange {
  return {
    start: getMonthStart(date, monthOffset),
    end: addDays(getMonthStart(date, monthOffset + monthCount), -1),
  };
}

export function getFinancialYearRange(date: CalendarDate, fyStartMonth: number, yearOffset = 0): DateRange {
  const elapsedMonthCount = (getDateParts(date).month - fyStartMonth + 12) % 12;
  return getMonthRange(date, 12 * yearOffset - elapsedMonthCount, 12);
}

export function getPresetRange(preset: DatePreset, today: CalendarDate, fyStartMonth: number): DateRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(today, -1);
    case 'thisYear':
      return getFinancialYearRange(today, fyStartMonth);
    case 'lastYear':
      return getFinancialYearRange(today, fyStartMonth, -1);
  }
}

/** The number of months in `range`, or null unless it consists of whole months. */
export function countWholeMonths({ start, end }: DateRange): number | null {
  const first = getDateParts(start);
  const next = getDateParts(addDays(end, 1));
  if (first.day !== 1 || next.day !== 1) return null;
  return (next.year - first.year) * 12 + next.month - first.month;
}

/** Moves `range` by `stepCount` times its own length; whole months stay whole months. */
export function shiftRange(range: DateRange, stepCount: number): DateRange {
  const monthCount = countWholeMonths(range);
  if (monthCount !== null) return getMonthRange(range.start, stepCount * monthCount, monthCount);
  const dayOffset = stepCount * (countDaysBetween(range.start, range.end) + 1);
  return { start: addDays(range.start, dayOffset), end: addDays(range.end, dayOffset) };
}

export function listDates({ start, end }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) => addDays(start, index));
}
