import dayjs from 'dayjs';

import type { FieldValue, RecordKey } from '@/types/record';
import type { GraphRange } from '@/types/viewState';

import { MS_PER_DAY, toDayValue } from '../values/dates';

export const MIN_POINT_COUNT = 2;

const RANGE_DAY_COUNTS = { d30: 30, d90: 90, y1: 365 };
const MAX_SHORT_TREND_RANGE_DAYS = 90;
const SHORT_TREND_WINDOW_DAYS = 7;
const LONG_TREND_WINDOW_DAYS = 30;

/** Parallel arrays in time order, so that a large library allocates no object for each point. */
export interface GraphSeries {
  /** True for a date-time field, whose `times` are instants. A day's time is its midnight in UTC. */
  hasTimeOfDay: boolean;
  times: Float64Array;
  values: Float64Array;
  recordKeys: Float64Array;
  /** The stored date or date-time values, for display. */
  dates: string[];
}

interface SeriesColumns {
  keys: readonly RecordKey[];
  dates: readonly (FieldValue | null)[];
  values: readonly (FieldValue | null)[];
}

/** Returns the time of each row, or NaN for a row that lacks its date or its value. */
export function parseRowTimes({ dates, values }: SeriesColumns): Float64Array {
  const rowTimes = new Float64Array(dates.length);
  for (let index = 0; index < rowTimes.length; index += 1) {
    const date = dates[index];
    rowTimes[index] = typeof date === 'string' && typeof values[index] === 'number' ? Date.parse(date) : NaN;
  }
  return rowTimes;
}

/** Orders the rows that have a time. Rows with equal times stay in their input order. */
export function buildSeries(
  columns: SeriesColumns,
  rowTimes: Float64Array,
  hasTimeOfDay: boolean,
): GraphSeries {
  // A typed array sorts natively, with NaN last, which avoids about 17 comparator calls for each of 100,000 rows.
  const sortedTimes = rowTimes.slice().sort();
  const pointCount = sortedTimes.findLastIndex((time) => !Number.isNaN(time)) + 1;
  const times = sortedTimes.subarray(0, pointCount);
  const nextIndexByTime = new Map<number, number>();
  for (let index = 0; index < pointCount; index += 1) {
    if (times[index] !== times[index - 1]) nextIndexByTime.set(times[index] ?? 0, index);
  }

  const values = new Float64Array(pointCount);
  const recordKeys = new Float64Array(pointCount);
  const dates = new Array<string>(pointCount).fill('');
  for (let rowIndex = 0; rowIndex < rowTimes.length; rowIndex += 1) {
    const time = rowTimes[rowIndex] ?? NaN;
    const index = nextIndexByTime.get(time);
    if (index === undefined) continue;
    nextIndexByTime.set(time, index + 1);
    values[index] = columns.values[rowIndex] as number;
    recordKeys[index] = columns.keys[rowIndex] ?? 0;
    dates[index] = columns.dates[rowIndex] as string;
  }
  return { hasTimeOfDay, times, values, recordKeys, dates };
}

/** Returns the index of the first point in `range`. A range includes `today` and has no upper bound. */
export function findRangeStart(series: GraphSeries, range: GraphRange, today: string): number {
  if (range === 'all') return 0;
  const firstMidnight = dayjs(today).subtract(RANGE_DAY_COUNTS[range] - 1, 'day');
  const startTime = series.hasTimeOfDay
    ? firstMidnight.valueOf()
    : Date.parse(toDayValue(firstMidnight.valueOf()));
  return series.times.findLastIndex((time) => time < startTime) + 1;
}

export function sliceSeries(series: GraphSeries, startIndex: number): GraphSeries {
  return {
    hasTimeOfDay: series.hasTimeOfDay,
    times: series.times.subarray(startIndex),
    values: series.values.subarray(startIndex),
    recordKeys: series.recordKeys.subarray(startIndex),
    dates: series.dates.slice(startIndex),
  };
}

export function getTimeDomain({ times }: GraphSeries): [firstTime: number, lastTime: number] {
  return [times[0] ?? 0, times[times.length - 1] ?? 0];
}

export function getTrendWindowDays(series: GraphSeries, range: GraphRange): number {
  const [firstTime, lastTime] = getTimeDomain(series);
  const rangeDays = range === 'all' ? (lastTime - firstTime) / MS_PER_DAY + 1 : RANGE_DAY_COUNTS[range];
  return rangeDays > MAX_SHORT_TREND_RANGE_DAYS ? LONG_TREND_WINDOW_DAYS : SHORT_TREND_WINDOW_DAYS;
}

/** Returns for each point the average over the `windowDays` that end at its time, inclusive. */
export function computeTrailingAverages({ times, values }: GraphSeries, windowDays: number): Float64Array {
  const windowMs = windowDays * MS_PER_DAY;
  const pointCount = times.length;
  const averages = new Float64Array(pointCount);
  let windowStart = 0;
  let windowEnd = 0;
  let windowSum = 0;
  for (let index = 0; index < pointCount; index += 1) {
    const time = times[index] ?? 0;
    for (; (times[windowStart] ?? time) <= time - windowMs; windowStart += 1) {
      windowSum -= values[windowStart] ?? 0;
    }
    for (; times[windowEnd] === time; windowEnd += 1) windowSum += values[windowEnd] ?? 0;
    averages[index] = windowSum / (windowEnd - windowStart);
  }
  return averages;
}
