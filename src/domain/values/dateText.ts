import { foldForSearch } from '../text';
import { combineDayAndTime, isValidDateTime, isValidDay } from './dates';

/** Resolves a numeric date such as 03/04/2026. */
export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateParts {
  day: string;
  /** `HH:mm:ss`; midnight when the text has no time. */
  time: string;
  offset: string | undefined;
}

const MAX_DATE_TEXT_LENGTH = 80;
const MONTH_COUNT = 12;
const MIDNIGHT = '00:00:00';
/** As in spreadsheets, the two-digit years 00 to 49 are 2000 to 2049, and 50 to 99 are 1950 to 1999. */
const CENTURY_PIVOT_YEAR = 50;

// English, German, French and Spanish, without accents. Any prefix that fits only one month names it.
const MONTH_NAMES = [
  'january januar janner janvier enero',
  'february februar fevrier febrero',
  'march marz mrz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
].map((names) => ` ${names}`);

const TIME_PATTERN = /^(.+?)(?:T|,?\s+(?:at\s+)?)(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(.*)$/i;
const TIME_SUFFIX_PATTERN = /^(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d{2})?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})([-/.]) ?(\d{1,2})\2 ?(\d{1,2})\.?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})(?!\d)/;
// Shorter dotted or dashed forms are more often versions or codes, such as 1.2.10 and 25-03-31.
const SHORT_YEAR_PATTERN = /^(\d+\/\d+\/|\d\d\.\d\d\.)\d\d$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const DAY_THEN_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th|er)?[-/. ]*(?:of |de )?([a-z]{3,})[-/., ]+(?:de )?(\d{4}|\d{2})$/;
const NAME_THEN_DAY_PATTERN = /^([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d{2})$/;

function padToTwoDigits(value: string | number): string {
  return String(value).padStart(2, '0');
}

function buildDay(year = '', month = '', dayOfMonth = ''): string | null {
  const century = Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const day = `${year.padStart(4, century)}-${padToTwoDigits(month)}-${padToTwoDigits(dayOfMonth)}`;
  return isValidDay(day) ? day : null;
}

function findMonthNumber(name = ''): string | undefined {
  const numbers = MONTH_NAMES.flatMap((names, index) => (names.includes(` ${name}`) ? [index + 1] : []));
  return numbers.length === 1 ? String(numbers[0]) : undefined;
}

function parseNamedMonthDay(text: string): string | null {
  const foldedText = foldForSearch(text).replace(WEEKDAY_PATTERN, '');
  const dayFirst = DAY_THEN_NAME_PATTERN.exec(foldedText);
  if (dayFirst) return buildDay(dayFirst[3], findMonthNumber(dayFirst[2]), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY_PATTERN.exec(foldedText);
  return nameFirst && buildDay(nameFirst[3], findMonthNumber(nameFirst[1]), nameFirst[2]);
}

/**
 * Returns the order that a numeric date proves, 'ambiguous' when the two orders give different days, and
 * null when no order is needed. A dotted date needs none, since every locale that uses dots puts the day first.
 */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  if (first > MONTH_COUNT) return second > MONTH_COUNT ? null : 'dayFirst';
  if (second > MONTH_COUNT) return 'monthFirst';
  return first === second || match[2] === '.' ? null : 'ambiguous';
}

function parseDayText(text: string, dateOrder: DateOrder | undefined): string | null {
  if (isValidDay(text)) return text;
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return buildDay(yearFirst[1], yearFirst[3], yearFirst[4]);
  const [dateText, first, , second, year = ''] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (dateText !== text) return parseNamedMonthDay(text);

  const order = dateOrder ?? detectDateOrder(text);
  if (order === 'ambiguous' || (year.length === 2 && !SHORT_YEAR_PATTERN.test(text))) return null;
  return order === 'monthFirst' ? buildDay(year, first, second) : buildDay(year, second, first);
}

/** Converts to the 24-hour clock. `meridiem` is the first letter of AM or PM. */
function parseHours(hours: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) return hours < 24 ? hours : null;
  if (hours > 12) return null;
  return (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function parseDateParts(text: string, dateOrder: DateOrder | undefined): DateParts | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DATE_TEXT_LENGTH) return null;
  const timeMatch = trimmedText.includes(':') ? TIME_PATTERN.exec(trimmedText) : null;
  const day = parseDayText(timeMatch?.[1] ?? trimmedText, dateOrder);
  if (day === null) return null;
  if (!timeMatch) return { day, time: MIDNIGHT, offset: undefined };

  const [, , hourText, minutes = '', seconds = '00', suffix = ''] = timeMatch;
  const suffixMatch = TIME_SUFFIX_PATTERN.exec(suffix);
  if (!suffixMatch) return null;
  const [, meridiem, utcName, sign, offsetHours = '', offsetMinutes = '00'] = suffixMatch;
  const hours = parseHours(Number(hourText), meridiem);
  if (hours === null) return null;
  const offset = (sign ?? utcName) && `${sign ?? '+'}${padToTwoDigits(offsetHours)}:${offsetMinutes}`;
  return { day, time: `${padToTwoDigits(hours)}:${minutes}:${seconds}`, offset };
}

/** Returns the recorded day of a date with or without a time; null when `text` is not a date, or is ambiguous. */
export function parseDay(text: string, dateOrder?: DateOrder): string | null {
  return parseDateParts(text, dateOrder)?.day ?? null;
}

/** A missing time is midnight, and a missing offset is the device's. */
export function parseDateTime(text: string, dateOrder?: DateOrder): string | null {
  if (isValidDateTime(text)) return text;
  const parts = parseDateParts(text, dateOrder);
  if (!parts) return null;
  const { day, time, offset } = parts;
  const value = offset === undefined ? combineDayAndTime(day, time) : `${day}T${time}${offset}`;
  return isValidDateTime(value) ? value : null;
}

/** True when `text` is a date whose time or offset `parseDay` would drop. Midnight without an offset is no time. */
export function hasTimeOfDay(text: string): boolean {
  if (!text.includes(':')) return false;
  const parts = parseDateParts(text, undefined) ?? parseDateParts(text, 'dayFirst');
  return parts !== null && (parts.time !== MIDNIGHT || parts.offset !== undefined);
}
