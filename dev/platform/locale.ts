import type { Locale } from '@/types/locale';

// Firefox and Node 20 lack getWeekInfo.
type LocaleWithWeekInfo = Partial<Pick<Intl.Locale, 'getWeekInfo'>>;

export function getLocaleForLanguage(languageTag: string): Locale {
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1234567.8);
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  const intlLocale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return {
    languageTag,
    decimalSeparator: numberParts.find((part) => part.type === 'decimal')?.value ?? '.',
    groupingSeparator: numberParts.find((part) => part.type === 'group')?.value ?? ',',
    uses24HourClock: hour12 !== true,
    firstWeekday: (intlLocale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
