import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale } from '@/types/locale';

export function getDeviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const decimalSeparator = locale.decimalSeparator ?? '.';
  return {
    languageTag: locale.languageTag,
    decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization counts from Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - 1,
  };
}
