import { type Calendar, getCalendars, getLocales, type Locale, Weekday } from 'expo-localization';

import { getDeviceLocale } from '@/platform/device/locale';

jest.mock('expo-localization');

function mockSettings(locale: Partial<Locale>, calendar: Partial<Calendar> = {}) {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

test("reports the device's settings, with Sunday as weekday 0", () => {
  mockSettings(
    { languageTag: 'de-CH', decimalSeparator: '.', digitGroupingSeparator: '’' },
    { uses24hourClock: false, firstWeekday: Weekday.SUNDAY },
  );

  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-CH',
    decimalSeparator: '.',
    groupingSeparator: '’',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test('substitutes defaults for null settings', () => {
  mockSettings(
    { decimalSeparator: null, digitGroupingSeparator: null },
    { uses24hourClock: null, firstWeekday: null },
  );

  expect(getDeviceLocale()).toMatchObject({
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('keeps the default grouping separator distinct from a decimal comma', () => {
  mockSettings({ decimalSeparator: ',', digitGroupingSeparator: null });

  expect(getDeviceLocale().groupingSeparator).toBe('.');
});
