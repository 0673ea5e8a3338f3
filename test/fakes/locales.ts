import type { Locale } from '@/types/locale';

export const ENGLISH: Locale = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
};

export const AMERICAN: Locale = { ...ENGLISH, languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 };
export const GERMAN: Locale = {
  ...ENGLISH,
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
export const SWEDISH: Locale = { ...GERMAN, languageTag: 'sv-SE', groupingSeparator: '\u00a0' };
export const TURKISH: Locale = { ...GERMAN, languageTag: 'tr-TR' };
