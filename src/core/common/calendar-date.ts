import type { Clock } from './context';

/** A local calendar date as `YYYY-MM-DD`. Text order equals date order. */
export type CalendarDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

// Arithmetic reads a date as UTC midnight, where no offset change can skip or repeat a day.

export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** True for an existing date in the years 1900 to 2199. */
export function isCalendarDate(text: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
}

/** `month` is 1 to 12. */
export function getDateParts(date: CalendarDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return getDateParts(firstDate).year === getDateParts(secondDate).year;
}

/** The date of `instant` in the phone's time zone. */
export function convertToCalendarDate(instant: Date): CalendarDate {
  return createCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Local noon of `date`, for date pickers and formatters. */
export function convertToLocalDate(date: CalendarDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

export function getToday(clock: Clock): CalendarDate {
  return convertToCalendarDate(clock.now());
}

/** The latest date that an entry may have: tomorrow. */
export function getLatestEntryDate(clock: Clock): CalendarDate {
  return addDays(getToday(clock), 1);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const { year, month } = getDateParts(date);
  return new Date(Date.UTC(year, month - 1 + monthOffset, 1)).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** The number of days since 1970-01-01. */
export function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** The Monday of the week of `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
