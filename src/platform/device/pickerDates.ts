import { toLocalDate } from '@/domain/values/dates';

// The native pickers use the Julian calendar before this day, whereas JavaScript extends the Gregorian
// one backwards. Without a conversion, picking 1 January 1500 would store 10 January 1500.
const GREGORIAN_START = toLocalDate('1582-10-15T00:00:00');
const MARCH_INDEX = 2;

/** Returns how many days later a Julian date falls than the Gregorian date of the same name. */
function getJulianLagDays(date: Date): number {
  const year = date.getFullYear() - (date.getMonth() < MARCH_INDEX ? 1 : 0);
  return Math.floor(year / 100) - Math.floor(year / 400) - 2;
}

function addDays(date: Date, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(date.getDate() + dayCount);
  return result;
}

/** Returns the instant that a native picker displays with the year, month and day of `date`. */
export function toPickerDate(date: Date): Date {
  return date < GREGORIAN_START ? addDays(date, getJulianLagDays(date)) : date;
}

/** The inverse of `toPickerDate`. */
export function fromPickerDate(pickerDate: Date): Date {
  if (pickerDate >= GREGORIAN_START) return pickerDate;
  // The lag depends on the result, and changes at the end of February in most century years.
  const estimate = addDays(pickerDate, -getJulianLagDays(pickerDate));
  return addDays(pickerDate, -getJulianLagDays(estimate));
}

/** The range of a stored day. Android's default is 1900 to 2100. */
export const PICKER_DATE_RANGE = {
  minimumDate: toPickerDate(toLocalDate('0001-01-01')),
  maximumDate: toPickerDate(toLocalDate('9999-12-31')),
};
