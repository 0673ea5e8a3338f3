import {
  addMonths,
  findNearestDay,
  getDayRange,
  getInitialDay,
  listWeekdayNames,
  listWeeks,
} from '@/domain/calendar';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

test.each([
  [MONDAY, 4],
  [SUNDAY, 5],
  [SATURDAY, 6],
])('with firstWeekday=%i, Friday 1 January 2027 is in column %i', (firstWeekday, expectedColumn) => {
  const [firstWeek] = listWeeks({ year: 2027, month: 1 }, firstWeekday);

  expect(firstWeek?.indexOf('2027-01-01')).toBe(expectedColumn);
});

test('weekday names start at the first weekday', () => {
  expect(listWeekdayNames(SATURDAY).slice(0, 3)).toEqual(['Saturday', 'Sunday', 'Monday']);
});

test.each([
  [2021, 2, 4],
  [2027, 1, 5],
  [2026, 3, 6],
])('%i-%i has %i rows of seven cells', (year, month, expectedWeekCount) => {
  const weekLengths = listWeeks({ year, month }, MONDAY).map((week) => week.length);

  expect(weekLengths).toEqual(Array(expectedWeekCount).fill(7));
});

test('1 January of year 1 is a Monday', () => {
  expect(listWeeks({ year: 1, month: 1 }, MONDAY)[0]?.[0]).toBe('0001-01-01');
});

test('the day range of a leap February ends on the 29th', () => {
  expect(getDayRange({ year: 2024, month: 2 })).toEqual(['2024-02-01', '2024-02-29']);
});

test.each([
  [{ year: 2026, month: 12 }, 1, { year: 2027, month: 1 }],
  [{ year: 2026, month: 1 }, -1, { year: 2025, month: 12 }],
  [{ year: 1, month: 1 }, -1, null],
  [{ year: 9999, month: 12 }, 1, null],
])('addMonths(%j, %i) is %j', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toEqual(expectedMonth);
});

test('the current month opens on today', () => {
  expect(getInitialDay({ year: 2026, month: 3 }, '2026-03-15')).toBe('2026-03-15');
});

test('another month opens on its first day', () => {
  expect(getInitialDay({ year: 2026, month: 4 }, '2026-03-15')).toBe('2026-04-01');
});

test('the nearest day can be later than the target', () => {
  expect(findNearestDay(['2025-01-01', '2026-05-01', '2030-01-01'], '2026-03-15')).toBe('2026-05-01');
});
