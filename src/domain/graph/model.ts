import type { Locale } from '@/types/locale';
import type { GraphRange } from '@/types/viewState';

import { computeStatistics, type NumberStatistics, subtractDecimals } from '../statistics';
import { type DayStyle, formatDateTime, formatDay } from '../values/dates';
import { formatNumber } from '../values/numberText';
import {
  computeTrailingAverages,
  findRangeStart,
  getTrendWindowDays,
  type GraphSeries,
  MIN_POINT_COUNT,
  sliceSeries,
} from './series';

export interface GraphModel {
  /** The points in the range. */
  series: GraphSeries;
  statistics: NumberStatistics;
  latestValue: number;
  /** The last value minus the first. */
  change: number;
  trendWindowDays: number;
  /** One average for each point of `series`; null while the trend line is off. */
  trendValues: Float64Array | null;
}

interface GraphOptions {
  range: GraphRange;
  today: string;
  isTrendVisible: boolean;
}

/** Returns null when the range has fewer than `MIN_POINT_COUNT` points. */
export function buildGraphModel(
  fullSeries: GraphSeries,
  { range, today, isTrendVisible }: GraphOptions,
): GraphModel | null {
  const startIndex = findRangeStart(fullSeries, range, today);
  const series = sliceSeries(fullSeries, startIndex);
  const statistics = computeStatistics(series.values);
  if (!statistics || statistics.count < MIN_POINT_COUNT) return null;

  const latestValue = series.values[statistics.count - 1] ?? 0;
  const trendWindowDays = getTrendWindowDays(series, range);
  return {
    series,
    statistics,
    latestValue,
    change: subtractDecimals(latestValue, series.values[0] ?? 0),
    trendWindowDays,
    // The first averages in the range include the points before it.
    trendValues: isTrendVisible
      ? computeTrailingAverages(fullSeries, trendWindowDays).subarray(startIndex)
      : null,
  };
}

export function formatPointDate(series: GraphSeries, index: number, style: DayStyle, locale: Locale): string {
  return (series.hasTimeOfDay ? formatDateTime : formatDay)(series.dates[index] ?? '', style, locale);
}

export function describePoint(series: GraphSeries, index: number, locale: Locale): string {
  return `${formatNumber(series.values[index] ?? 0, locale)} on ${formatPointDate(series, index, 'long', locale)}`;
}

/** Returns the text that a screen reader announces for the chart. */
export function describeGraph({ series, statistics }: GraphModel, title: string, locale: Locale): string {
  const firstPoint = describePoint(series, 0, locale);
  const lastPoint = describePoint(series, statistics.count - 1, locale);
  return [
    `Line graph of ${title}.`,
    `${statistics.count} points, from ${firstPoint} to ${lastPoint}.`,
    `Lowest ${formatNumber(statistics.minimum, locale)}, highest ${formatNumber(statistics.maximum, locale)}.`,
  ].join(' ');
}
