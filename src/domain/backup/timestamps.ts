import { getDay, isValidDay } from '../values/dates';

const CANONICAL_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ISO_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/;

/** Splits ISO 8601 text into `YYYY-MM-DDTHH:mm:ss`, three digits, and `±HH:mm` or an empty offset. */
function splitIsoText(text: string): { wallClock: string; milliseconds: string; offset: string } | null {
  const match = ISO_PATTERN.exec(text);
  if (!match || !isValidDay(getDay(text))) return null;
  const [
    ,
    day = '',
    time = '',
    seconds = ':00',
    fraction = '',
    utcMarker,
    offsetHours,
    offsetMinutes = '00',
  ] = match;
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : '';
  return {
    wallClock: `${day}T${time}${seconds}`,
    milliseconds: fraction.padEnd(3, '0').slice(0, 3),
    offset: utcMarker ? '+00:00' : offset,
  };
}

/** Returns an ISO 8601 date-time in UTC with milliseconds, which compares as text; null when it is invalid. */
export function normalizeTimestamp(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  if (CANONICAL_PATTERN.test(value)) return isValidDay(getDay(value)) ? value : null;
  const parts = splitIsoText(value);
  const timeMs = parts ? Date.parse(`${parts.wallClock}.${parts.milliseconds}${parts.offset}`) : NaN;
  if (Number.isNaN(timeMs)) return null;
  const timestamp = new Date(timeMs).toISOString();
  return isValidDay(getDay(timestamp)) ? timestamp : null;
}

/** Rewrites an ISO 8601 date-time that has an offset in the stored form. Other text is returned unchanged. */
export function normalizeDateTimeValue(text: string): string {
  const parts = splitIsoText(text);
  return parts?.offset ? `${parts.wallClock}${parts.offset}` : text;
}
