import { scaleLinear } from 'd3-scale';

import type { Locale } from '@/types/locale';

import { type AxisTick, buildTimeTicks, buildValueAxis } from './axes';
import { selectDrawnIndexes } from './downsample';
import type { GraphModel } from './model';
import { getTimeDomain } from './series';

/** The width of an average character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const PLOT_MARGIN = 10;
const LABEL_GAP = 10;
const TIME_TICK_SPACING = 70;
/** A touch selects by date; its height only decides between points that are close in time. */
const VERTICAL_DISTANCE_WEIGHT = 0.1;

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface ChartPosition {
  x: number;
  y: number;
}

export interface ChartPoint extends ChartPosition {
  /** The point's index in the model's series. */
  index: number;
}

interface PositionedTick {
  position: number;
  label: string;
}

export interface ChartLayout extends ChartSize {
  plot: { left: number; right: number; top: number; bottom: number };
  points: ChartPoint[];
  trendPoints: ChartPosition[];
  valueTicks: PositionedTick[];
  timeTicks: PositionedTick[];
}

function estimateLabelWidth(ticks: readonly Pick<AxisTick, 'label'>[], fontSize: number): number {
  return Math.max(0, ...ticks.map(({ label }) => label.length)) * fontSize * CHARACTER_WIDTH_RATIO;
}

/** Moves the outer labels inside the chart, and keeps every nth label so that none overlap. */
function fitTimeTicks(ticks: readonly PositionedTick[], { width, fontSize }: ChartSize): PositionedTick[] {
  const getHalfWidth = (tick: PositionedTick): number => estimateLabelWidth([tick], fontSize) / 2;
  const clampedTicks = ticks.map((tick) => ({
    ...tick,
    position: Math.max(getHalfWidth(tick), Math.min(width - getHalfWidth(tick), tick.position)),
  }));
  for (let stride = 1; ; stride += 1) {
    const keptTicks = clampedTicks.filter((_tick, index) => index % stride === 0);
    const hasOverlap = keptTicks.some((tick, index) => {
      const next = keptTicks[index + 1];
      return next && tick.position + getHalfWidth(tick) + LABEL_GAP / 2 > next.position - getHalfWidth(next);
    });
    if (!hasOverlap) return keptTicks;
  }
}

export function buildChartLayout(model: GraphModel, size: ChartSize, locale: Locale): ChartLayout {
  const { series, statistics, trendValues } = model;
  const listDrawnIndexes = (values: Float64Array): number[] =>
    selectDrawnIndexes(series.times, values, Math.round(size.width));

  const trendIndexes = trendValues ? listDrawnIndexes(trendValues) : [];
  const drawnTrendValues = trendIndexes.map((index) => roundTrendValue(trendValues?.[index] ?? 0));
  // Near the start of a range, the trend can lie outside the points' extent.
  const valueAxis = buildValueAxis(
    Math.min(statistics.minimum, ...drawnTrendValues),
    Math.max(statistics.maximum, ...drawnTrendValues),
    locale,
  );

  const plot = {
    left: estimateLabelWidth(valueAxis.ticks, size.fontSize) + LABEL_GAP + PLOT_MARGIN / 2,
    right: size.width - PLOT_MARGIN,
    top: PLOT_MARGIN,
    bottom: size.height - size.fontSize - LABEL_GAP * 2,
  };
  const getX = scaleLinear(getTimeDomain(series), [plot.left, plot.right]);
  const getY = scaleLinear(valueAxis.domain, [plot.bottom, plot.top]).clamp(true).unknown(plot.bottom);
  const listPoints = (indexes: number[], values: Float64Array): ChartPoint[] =>
    indexes.map((index) => ({ index, x: getX(series.times[index] ?? 0), y: getY(values[index] ?? 0) }));
  const timeTicks = buildTimeTicks(series, Math.max(2, (plot.right - plot.left) / TIME_TICK_SPACING), locale);

  return {
    ...size,
    plot,
    points: listPoints(listDrawnIndexes(series.values), series.values),
    trendPoints: trendValues ? listPoints(trendIndexes, trendValues) : [],
    valueTicks: valueAxis.ticks.map(({ value, label }) => ({ position: getY(value), label })),
    timeTicks: fitTimeTicks(
      timeTicks.map(({ value, label }) => ({ position: getX(value), label })),
      size,
    ),
  };
}

/** Drops the running sum's floating-point error, which would give a flat line an axis that spans only that error. */
function roundTrendValue(value: number): number {
  return Number(value.toPrecision(12));
}

export function findNearestPoint(
  points: readonly ChartPoint[],
  touch: ChartPosition,
): ChartPoint | undefined {
  const getDistance = ({ x, y }: ChartPosition): number =>
    Math.abs(x - touch.x) + Math.abs(y - touch.y) * VERTICAL_DISTANCE_WEIGHT;
  return points.reduce(
    (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
    points[0],
  );
}

/** Returns SVG path data for a line through `positions`. */
export function buildLinePath(positions: readonly ChartPosition[]): string {
  return positions
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
