import dayjs from 'dayjs';

import { splitIntoBatches } from '@/utils/collections';

import { getMonthLength, toLocalDate } from './values/dates';

export const MIN_YEAR = 1;
export const MAX_YEAR = 9999;
export const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;

export interface CalendarMonth {
  year: number;
  /** From 1 to 12. */
  month: number;
}

/** Days as `YYYY-MM-DD`. A cell outside the month is null. */
export type CalendarWeek = (string | null)[];

export function getMonthOfDay(day: string): CalendarMonth {
  return { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)) };
}

export function getDayOfMonth(day: string): number {
  return Number(day.slice(8, 10));
}

function buildDay({ year, month }: CalendarMonth, dayOfMonth: number): string {
  const padNumber = (value: number, length: number): string => String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(dayOfMonth, 2)}`;
}

export function getDayRange(month: CalendarMonth): [firstDay: string, lastDay: string] {
  return [buildDay(month, 1), buildDay(month, getMonthLength(month.year, month.month))];
}

export function isValidYear(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Returns null when the result is outside the supported years. */
export function addMonths({ year, month }: CalendarMonth, monthCount: number): CalendarMonth | null {
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthCount;
  const newYear = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return isValidYear(newYear) ? { year: newYear, month: (monthIndex % MONTHS_PER_YEAR) + 1 } : null;
}

/** Returns the day to select when `month` opens: `today` if the month contains it, and otherwise the first. */
export function getInitialDay(month: CalendarMonth, today: string): string {
  const [firstDay, lastDay] = getDayRange(month);
  return today >= firstDay && today <= lastDay ? today : firstDay;
}

/** `firstWeekday` is 0 for Sunday. */
export function listWeeks(month: CalendarMonth, firstWeekday: number): CalendarWeek[] {
  const monthLength = getMonthLength(month.year, month.month);
  const leadingCellCount =
    (toLocalDate(buildDay(month, 1)).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + monthLength) / DAYS_PER_WEEK);
  const cells = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_cell, index) => {
    const dayOfMonth = index - leadingCellCount + 1;
    return dayOfMonth >= 1 && dayOfMonth <= monthLength ? buildDay(month, dayOfMonth) : null;
  });
  return splitIntoBatches(cells, DAYS_PER_WEEK);
}

export function listWeekdayNames(firstWeekday: number): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_name, index) =>
    dayjs(0)
      .day(firstWeekday + index)
      .format('dddd'),
  );
}

export function formatMonthName(month: number, style: 'short' | 'long'): string {
  return dayjs(new Date(2000, month - 1, 15)).format(style === 'short' ? 'MMM' : 'MMMM');
}

export function formatCalendarMonth({ year, month }: CalendarMonth): string {
  return `${formatMonthName(month, 'long')} ${year}`;
}

export function findNearestDay(days: readonly string[], targetDay: string): string | undefined {
  const targetMs = Date.parse(targetDay);
  const getDistanceMs = (day: string): number => Math.abs(Date.parse(day) - targetMs);
  return days.reduce<string | undefined>(
    (nearest, day) => (nearest === undefined || getDistanceMs(day) < getDistanceMs(nearest) ? day : nearest),
    undefined,
  );
}
