import { combineDayAndTime, isValidDateTime, isValidDay } from './dates';

/** Resolves a numeric date such as 03/04/2026. */
export type DateOrder = 'dayFirst' | 'monthFirst';

const ISO_PATTERN = /^(\d{4}-\d{2}-\d{2})(?:[T ](\d{2}:\d{2})(:\d{2})?(Z|[+-]\d{2}:\d{2})?)?$/;

/** Returns the recorded day of a date with or without a time, or null when `text` is not a date. */
export function parseDay(text: string, _dateOrder?: DateOrder): string | null {
  const day = ISO_PATTERN.exec(text.trim())?.[1];
  return day !== undefined && isValidDay(day) ? day : null;
}

/** A missing time is midnight, and a missing offset is the device's. */
export function parseDateTime(text: string, _dateOrder?: DateOrder): string | null {
  const [, day, hoursAndMinutes = '00:00', seconds = ':00', offset] = ISO_PATTERN.exec(text.trim()) ?? [];
  if (day === undefined) return null;
  const time = `${hoursAndMinutes}${seconds}`;
  const value =
    offset === undefined ? combineDayAndTime(day, time) : `${day}T${time}${offset.replace('Z', '+00:00')}`;
  return isValidDateTime(value) ? value : null;
}
