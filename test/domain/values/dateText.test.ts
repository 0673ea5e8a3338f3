import { combineDayAndTime } from '@/domain/values/dates';
import { hasTimeOfDay, parseDateTime, parseDay } from '@/domain/values/dateText';

test.each([
  '2026-03-14',
  '2026/3/14',
  '2026.03.14',
  '14/03/2026',
  '14-03-2026',
  '3/14/2026',
  '3/14/26',
  '14.03.2026',
  '14. 3. 2026',
  '14.03.26',
  '14 March 2026',
  '14th of March, 2026',
  '14-Mar-26',
  'March 14, 2026',
  'Mar. 14th 2026',
  'Saturday, 14 March 2026',
  '14. März 2026',
  '14 de marzo de 2026',
  '2026-03-14T23:30:00-11:00',
  'March 14, 2026 at 6:50 PM',
])('parses %s as 2026-03-14', (text) => {
  expect(parseDay(text)).toBe('2026-03-14');
});

test.each([
  '2025-02-29',
  '31/04/2026',
  '13/13/2026',
  '0000-01-01',
  '30 May',
  'March 2026',
  '1 jui 2026',
  '1.2.10',
  '25-03-31',
  '20260314',
  '2026-03-14 25:00',
  '2026-03-14 10:00 soon',
])('rejects %s', (text) => {
  expect(parseDay(text)).toBeNull();
});

test('rejects an ambiguous date without a dateOrder', () => {
  expect(parseDay('03/04/2026')).toBeNull();
});

test.each([
  ['dayFirst', '2026-04-03'],
  ['monthFirst', '2026-03-04'],
] as const)('resolves an ambiguous date with dateOrder=%s', (dateOrder, expectedDay) => {
  expect(parseDay('03/04/2026', dateOrder)).toBe(expectedDay);
});

test('rejects a date that contradicts dateOrder', () => {
  expect(parseDay('3/14/2026', 'dayFirst')).toBeNull();
});

test('parses a dotted date as day first', () => {
  expect(parseDay('03.04.2026')).toBe('2026-04-03');
});

test('places a two-digit year from 50 in the twentieth century', () => {
  expect(parseDay('14/03/50')).toBe('1950-03-14');
});

test.each([
  ['2026-03-14T08:05:09.123Z', '2026-03-14T08:05:09+00:00'],
  ['2026-03-14 08:05 UTC', '2026-03-14T08:05:00+00:00'],
  ['2026-03-14 08:05:09 +0530', '2026-03-14T08:05:09+05:30'],
  ['14/03/2026 8:05 pm GMT-8', '2026-03-14T20:05:00-08:00'],
])('keeps the offset of %s', (text, expectedValue) => {
  expect(parseDateTime(text)).toBe(expectedValue);
});

test.each([
  ['14.03.2026 18:50', '18:50:00'],
  ['3/14/2026, 12:10 AM', '00:10:00'],
  ['Sat, 14 Mar 2026 12:10 p.m.', '12:10:00'],
  ['2026-03-14', '00:00:00'],
])('reads %s in the device time zone', (text, expectedTime) => {
  expect(parseDateTime(text)).toBe(combineDayAndTime('2026-03-14', expectedTime));
});

test.each([
  ['2026-03-14 08:05', true],
  ['03/04/2026 08:05', true],
  ['2026-03-14T00:00:00+09:00', true],
  ['2026-03-14 00:00:00', false],
  ['2026-03-14', false],
])('hasTimeOfDay(%s) is %s', (text, expectedResult) => {
  expect(hasTimeOfDay(text)).toBe(expectedResult);
});
