import dayjs from 'dayjs';

import type { Locale } from '@/types/locale';

// A day is `YYYY-MM-DD`. A date-time is `YYYY-MM-DDTHH:mm:ss±HH:mm`: the recorded wall clock and its offset.
const DAY_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const TIME_AND_OFFSET_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-](0\d|1[0-4]):[0-5]\d$/;
const DAY_LENGTH = 10;
const WALL_CLOCK_LENGTH = 19;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_FIRST_REGION_PATTERN = /^en(-(US|CA|PH)\b|$)/;

export const MS_PER_DAY = 86_400_000;

const DAY_FIRST_FORMATS = {
  dayMonth: 'D MMM',
  short: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  weekday: 'dddd D MMMM',
  full: 'dddd D MMMM YYYY',
};

export type DayStyle = keyof typeof DAY_FIRST_FORMATS;

const MONTH_FIRST_FORMATS: Record<DayStyle, string> = {
  dayMonth: 'MMM D',
  short: 'MMM D, YYYY',
  long: 'MMMM D, YYYY',
  weekday: 'dddd, MMMM D',
  full: 'dddd, MMMM D, YYYY',
};

/** `month` is 1 to 12; any other value yields 0. */
export function getMonthLength(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
}

export function isValidDay(text: string): boolean {
  const match = DAY_PATTERN.exec(text);
  if (!match) return false;
  const year = Number(match[1]);
  const dayOfMonth = Number(match[3]);
  return year >= 1 && dayOfMonth >= 1 && dayOfMonth <= getMonthLength(year, Number(match[2]));
}

export function isValidDateTime(text: string): boolean {
  return isValidDay(getDay(text)) && TIME_AND_OFFSET_PATTERN.test(text.slice(DAY_LENGTH));
}

/** Returns the recorded day of a day or date-time value. */
export function getDay(value: string): string {
  return value.slice(0, DAY_LENGTH);
}

/** Returns `HH:mm:ss` of a date-time value, or an empty string for a day. */
function getTime(value: string): string {
  return value.slice(DAY_LENGTH + 1, WALL_CLOCK_LENGTH);
}

/** Returns a `Date` whose local fields equal the value's wall clock. A day yields noon, which no DST gap skips. */
export function toLocalDate(value: string): Date {
  const [year = 1, month = 1, dayOfMonth = 1] = getDay(value).split('-').map(Number);
  const [hours = 0, minutes = 0, seconds = 0] = (getTime(value) || '12').split(':').map(Number);
  const date = new Date(2000, 0, 1, 12);
  // The Date constructor would read years 0 to 99 as 1900 to 1999.
  date.setFullYear(year, month - 1, dayOfMonth);
  date.setHours(hours, minutes, seconds);
  return date;
}

/** Returns the day of an instant in the device's time zone. */
export function toDayValue(instant: Date | number | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the wall clock and offset of an instant in the device's time zone. */
export function toDateTimeValue(instant: Date | number): string {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** Returns the date-time of `time` (`HH:mm:ss`) on `day`, with the device's offset on that day. */
export function combineDayAndTime(day: string, time: string): string {
  const wallClock = `${day}T${time}`;
  return `${wallClock}${dayjs(toLocalDate(wallClock)).format('Z')}`;
}

export function formatDay(value: string, style: DayStyle, locale: Locale): string {
  const formats = MONTH_FIRST_REGION_PATTERN.test(locale.languageTag)
    ? MONTH_FIRST_FORMATS
    : DAY_FIRST_FORMATS;
  return dayjs(toLocalDate(getDay(value))).format(formats[style]);
}

export function formatDateTime(value: string, style: DayStyle, locale: Locale): string {
  // A fixed day without a DST transition keeps the recorded time in every device time zone.
  const time = dayjs(toLocalDate(`2001-01-15T${getTime(value)}`));
  return `${formatDay(value, style, locale)}, ${time.format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A')}`;
}

/** Formats the local day of an ISO timestamp such as `createdAt`. */
export function formatTimestamp(timestamp: string, style: DayStyle, locale: Locale): string {
  return formatDay(toDayValue(timestamp), style, locale);
}
