import {
  formatDateTime,
  formatDay,
  isValidDateTime,
  isValidDay,
  toDayValue,
  toLocalDate,
} from '@/domain/values/dates';

import { AMERICAN, ENGLISH } from '../../fakes/locales';

test.each(['0001-01-01', '0099-12-31', '2024-02-29', '9999-12-31'])(
  '%s survives a round trip through a Date',
  (day) => {
    expect(toDayValue(toLocalDate(day))).toBe(day);
  },
);

test.each(['0000-01-01', '1900-02-29', '2025-02-29', '2025-13-01', '2025-04-31', '2025-4-1'])(
  '%s is not a valid day',
  (text) => {
    expect(isValidDay(text)).toBe(false);
  },
);

test.each(['2025-03-31T00:30:00', '2025-03-31T24:00:00+00:00', '2025-03-31T00:30:00Z'])(
  '%s is not a valid stored date-time',
  (text) => {
    expect(isValidDateTime(text)).toBe(false);
  },
);

test('formats a date-time by its recorded wall clock', () => {
  expect(formatDateTime('2025-03-31T00:30:00+09:00', 'short', ENGLISH)).toBe('31 Mar 2025, 00:30');
});

test('formats the month first in the United States', () => {
  expect(formatDay('2025-03-31', 'short', AMERICAN)).toBe('Mar 31, 2025');
});

test('formats a 12-hour time when the device uses one', () => {
  expect(formatDateTime('2025-03-31T15:05:00+00:00', 'short', AMERICAN)).toMatch(/3:05 PM$/);
});
