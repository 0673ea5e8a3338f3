import { toDayValue, toLocalDate } from '@/domain/values/dates';
import { fromPickerDate, toPickerDate } from '@/platform/device/pickerDates';

// The day that a native picker displays, and the same instant in the proleptic Gregorian calendar.
const DAY_PAIRS = [
  ['0100-03-01', '0100-02-28'],
  ['0250-06-15', '0250-06-15'],
  ['1066-10-14', '1066-10-20'],
  ['1500-02-28', '1500-03-09'],
  ['1500-03-01', '1500-03-11'],
  ['1582-10-04', '1582-10-14'],
  ['1582-10-15', '1582-10-15'],
  ['2024-02-29', '2024-02-29'],
];

test.each(DAY_PAIRS)('passes %s to the picker as %s', (day, gregorianDay) => {
  expect(toDayValue(toPickerDate(toLocalDate(day)))).toBe(gregorianDay);
});

test.each(DAY_PAIRS)('reads %s from the picker value %s', (day, gregorianDay) => {
  expect(toDayValue(fromPickerDate(toLocalDate(gregorianDay)))).toBe(day);
});
