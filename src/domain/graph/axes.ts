import { scaleLinear, scaleTime, scaleUtc } from 'd3-scale';

import { MAX_SIGNIFICANT_DIGITS } from '@/constants/limits';
import type { Locale } from '@/types/locale';

import { formatMonthName, getDayOfMonth, getMonthOfDay } from '../calendar';
import { formatDateTime, formatDay, getDay, MS_PER_DAY, toDateTimeValue } from '../values/dates';
import { formatNumber } from '../values/numberText';
import { getTimeDomain, type GraphSeries } from './series';

const VALUE_TICK_COUNT = 4;
// Outside these magnitudes, the arithmetic for ticks underflows or overflows.
const MIN_AXIS_MAGNITUDE = 1e-300;
const MAX_AXIS_MAGNITUDE = 1e300;
const MAX_ABBREVIATED_DIGITS = 5;
const UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
];

export interface AxisTick {
  value: number;
  label: string;
}

export interface ValueAxis {
  domain: number[];
  ticks: AxisTick[];
}

/** Abbreviates millions and above, unless the ticks are too close together to tell apart that way. */
function formatValueTicks(values: readonly number[], locale: Locale): AxisTick[] {
  const magnitude = Math.max(...values.map(Math.abs));
  const divideByUnit = (value: number, size: number): number =>
    Number((value / size).toPrecision(MAX_ABBREVIATED_DIGITS));
  const unit = UNITS.find(
    ({ size }) =>
      magnitude >= size &&
      magnitude < size * 10_000 &&
      values.every((value) => Math.round(divideByUnit(value, size) * size) === value),
  );
  return values.map((value) => ({
    value,
    label:
      unit && value !== 0
        ? `${formatNumber(divideByUnit(value, unit.size), locale)}${unit.suffix}`
        : formatNumber(Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS)), locale),
  }));
}

/** Returns an axis with round ticks that contains `minimum` and `maximum`. Equal values lie mid-height. */
export function buildValueAxis(minimum: number, maximum: number, locale: Locale): ValueAxis {
  const flatLinePadding = Math.abs(minimum) < MIN_AXIS_MAGNITUDE ? 1 : Math.abs(minimum) / 10;
  const padding = maximum - minimum < MIN_AXIS_MAGNITUDE ? flatLinePadding : 0;
  const bounds = [minimum - padding, maximum + padding].map((bound) =>
    Math.max(-MAX_AXIS_MAGNITUDE, Math.min(MAX_AXIS_MAGNITUDE, bound)),
  );
  const scale = scaleLinear().domain(bounds).nice(VALUE_TICK_COUNT);
  return { domain: scale.domain(), ticks: formatValueTicks(scale.ticks(VALUE_TICK_COUNT), locale) };
}

/** Returns round times inside the series, each with its day or date-time value. */
function listRoundTimes(series: GraphSeries, tickCount: number): { time: number; date: string }[] {
  const domain = getTimeDomain(series);
  if (series.hasTimeOfDay) {
    const instants = scaleTime().domain(domain).ticks(tickCount);
    return instants.map((instant) => ({ time: instant.getTime(), date: toDateTimeValue(instant) }));
  }
  const instants = scaleUtc().domain(domain).ticks(tickCount);
  return instants
    .filter((instant) => instant.getTime() % MS_PER_DAY === 0)
    .map((instant) => ({ time: instant.getTime(), date: getDay(instant.toISOString()) }));
}

/** Chooses the coarsest unit that tells `dates` apart. In a row of months, January displays its year. */
function formatTimeLabels(dates: readonly string[], locale: Locale): string[] {
  const hasTimeLabels = dates.some((date) => date !== getDay(date) && !date.includes('T00:00:00'));
  if (hasTimeLabels) return dates.map((date) => formatDateTime(date, 'dayMonth', locale));
  if (dates.some((date) => getDayOfMonth(date) !== 1)) {
    return dates.map((date) => formatDay(date, 'dayMonth', locale));
  }
  const months = dates.map(getMonthOfDay);
  if (months.every(({ month }) => month === 1)) return months.map(({ year }) => String(year));
  return months.map(
    ({ year, month }) => `${formatMonthName(month, 'short')}${month === 1 ? ` ${year}` : ''}`,
  );
}

/** Returns about `tickCount` round ticks; the series' first and last dates when it contains fewer than two. */
export function buildTimeTicks(series: GraphSeries, tickCount: number, locale: Locale): AxisTick[] {
  const [firstTime, lastTime] = getTimeDomain(series);
  const roundTimes = firstTime === lastTime ? [] : listRoundTimes(series, tickCount);
  if (roundTimes.length >= 2) {
    const labels = formatTimeLabels(
      roundTimes.map(({ date }) => date),
      locale,
    );
    return roundTimes.map(({ time }, index) => ({ value: time, label: labels[index] ?? '' }));
  }
  const endIndexes = firstTime === lastTime ? [0] : [0, series.times.length - 1];
  return endIndexes.map((index) => ({
    value: series.times[index] ?? 0,
    label: formatDay(series.dates[index] ?? '', 'short', locale),
  }));
}
