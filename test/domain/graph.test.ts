import fc from 'fast-check';

import { buildTimeTicks, buildValueAxis } from '@/domain/graph/axes';
import { selectDrawnIndexes } from '@/domain/graph/downsample';
import { buildChartLayout, buildLinePath, findNearestPoint } from '@/domain/graph/layout';
import { buildGraphModel } from '@/domain/graph/model';
import { buildSeries, parseRowTimes } from '@/domain/graph/series';
import { MS_PER_DAY } from '@/domain/values/dates';
import type { GraphRange } from '@/types/viewState';

import { ENGLISH, GERMAN } from '../fakes/locales';
import { getPropertyOptions } from '../support/propertyOptions';

type Row = [date: string | null, value: number | null];

const TODAY = '2026-03-15';
const CHART_SIZE = { width: 326, height: 260, fontSize: 12 };

function getPastDay(dayCount: number) {
  return new Date(Date.parse(TODAY) - dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

function createSeries(rows: Row[]) {
  const dates = rows.map(([date]) => date);
  const hasTimeOfDay = dates.some((date) => date?.includes('T'));
  const columns = { keys: [...rows.keys()], dates, values: rows.map(([, value]) => value) };
  return buildSeries(columns, parseRowTimes(columns), hasTimeOfDay);
}

function createModel(rows: Row[], range: GraphRange = 'all') {
  return buildGraphModel(createSeries(rows), { range, today: TODAY, isTrendVisible: true });
}

/** Each row is a number of days before today, and a value. */
function createRows(...rows: [dayCount: number, value: number][]): Row[] {
  return rows.map(([dayCount, value]) => [getPastDay(dayCount), value]);
}

function createLayout(rows: Row[]) {
  return buildChartLayout(createModel(rows)!, CHART_SIZE, ENGLISH);
}

describe('series', () => {
  test('omits a row without a date or a value, and keeps zero', () => {
    const series = createSeries([
      [null, 1],
      [TODAY, null],
      [TODAY, 0],
    ]);

    expect([...series.recordKeys]).toEqual([2]);
  });

  test('equals a stable sort by date', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(20)), (dayCounts) => {
        const rows = dayCounts.map((dayCount, index): Row => [getPastDay(dayCount), index]);
        const expectedValues = [...dayCounts.keys()].sort(
          (first, second) => dayCounts[second]! - dayCounts[first]!,
        );
        expect([...createSeries(rows).values]).toEqual(expectedValues);
      }),
      getPropertyOptions(100),
    );
  });

  test('orders date-times by instant, not by wall clock', () => {
    const series = createSeries([
      ['2025-03-30T20:00:00+00:00', 1],
      ['2025-03-31T00:30:00+09:00', 2],
    ]);

    expect([...series.values]).toEqual([2, 1]);
  });
});

describe('ranges', () => {
  test.each([
    ['d30', 30],
    ['d90', 90],
    ['y1', 365],
  ] as const)('%s spans %i days including today', (range, dayCount) => {
    const model = createModel(createRows([dayCount, 1], [dayCount - 1, 2], [0, 3]), range);

    expect([...model!.series.values]).toEqual([2, 3]);
  });

  test('a range has no upper bound', () => {
    expect(createModel(createRows([0, 1], [-400, 2]), 'd30')?.statistics.count).toBe(2);
  });

  test('a range with one point has no model', () => {
    expect(createModel(createRows([100, 1], [0, 2]), 'd30')).toBeNull();
  });

  test('the change is the last value in the range minus the first', () => {
    expect(createModel(createRows([100, 90], [20, 76.7], [0, 73.6]), 'd30')?.change).toBe(-3.1);
  });
});

describe('trend', () => {
  test('averages the day of a point and the six days before it', () => {
    const model = createModel(createRows([7, 10], [6, 20], [0, 40]));

    expect([...model!.trendValues!]).toEqual([10, 15, 30]);
  });

  test('points on one date share an average', () => {
    expect([...createModel(createRows([0, 10], [0, 20]))!.trendValues!]).toEqual([15, 15]);
  });

  test('includes the points just before the range', () => {
    const model = createModel(createRows([31, 10], [29, 20], [0, 40]), 'd30');

    expect(model!.trendValues![0]).toBe(15);
  });

  test.each([
    ['d90', 20, 7],
    ['y1', 20, 30],
    ['all', 89, 7],
    ['all', 90, 30],
  ] as const)(
    'range %s with a point %i days old has a %i-day window',
    (range, dayCount, expectedWindowDays) => {
      expect(createModel(createRows([dayCount, 1], [0, 2]), range)?.trendWindowDays).toBe(expectedWindowDays);
    },
  );
});

describe('downsampling', () => {
  const times = Float64Array.from({ length: 100_000 }, (_time, index) => index);

  test('keeps a single spike and a single dip among 100,000 points', () => {
    const values = new Float64Array(times.length);
    values[41_234] = 9;
    values[41_235] = -9;

    expect(selectDrawnIndexes(times, values, 300)).toEqual(
      expect.arrayContaining([0, 41_234, 41_235, 99_999]),
    );
  });

  test('keeps at most four points for each column', () => {
    expect(selectDrawnIndexes(times, times.map(Math.sin), 300).length).toBeLessThanOrEqual(4 * 301);
  });

  test('keeps the extremes when all points have one time', () => {
    const values = Float64Array.of(5, 4, 9, 3, 1, 6);

    expect(selectDrawnIndexes(new Float64Array(values.length), values, 2)).toEqual([0, 2, 4, 5]);
  });
});

describe('axes', () => {
  test.each([
    [73.3, 76.9, ['73', '74', '75', '76', '77']],
    [-12, 18, ['-20', '-10', '0', '10', '20']],
    [0.1, 0.5, ['0,1', '0,2', '0,3', '0,4', '0,5']],
    [0, 1_900_000, ['0', '0,5M', '1M', '1,5M', '2M']],
  ])('values from %d to %d have round ticks', (minimum, maximum, expectedLabels) => {
    expect(buildValueAxis(minimum, maximum, GERMAN).ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test.each([
    [0, ['15 Mar 2026']],
    [2, ['13 Mar', '14 Mar', '15 Mar']],
    [100, ['Jan 2026', 'Feb', 'Mar']],
    [1300, ['2023', '2024', '2025', '2026']],
  ])('a span of %i days has the time labels %j', (dayCount, expectedLabels) => {
    const ticks = buildTimeTicks(createSeries(createRows([dayCount, 1], [0, 2])), 4, ENGLISH);

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('layout', () => {
  test('x is proportional to time', () => {
    const { points, plot } = createLayout(createRows([10, 1], [9, 2], [0, 3]));

    expect(points[1]!.x).toBeCloseTo(plot.left + (plot.right - plot.left) / 10);
  });

  test('equal values draw a horizontal line inside the plot', () => {
    const { points, plot } = createLayout(createRows([2, 70.1], [1, 70.1], [0, 70.1]));

    for (const { y } of points) expect(y).toBeCloseTo((plot.top + plot.bottom) / 2, -1);
  });

  test('the height of a touch selects among points on one date', () => {
    const { points, plot } = createLayout(createRows([5, 2], [0, 1], [0, 9], [0, 5]));

    expect(findNearestPoint(points, { x: plot.right, y: plot.top })?.index).toBe(2);
  });

  test('any finite values on any days yield finite coordinates', () => {
    const dayArbitrary = fc.integer({ min: -2_900_000, max: 739_000 }).map(getPastDay);
    const rowArbitrary = fc.tuple(dayArbitrary, fc.double({ noNaN: true, noDefaultInfinity: true }));
    fc.assert(
      fc.property(fc.array(rowArbitrary, { minLength: 2 }), (rows) => {
        const { points, trendPoints } = createLayout(rows);
        expect(buildLinePath([...points, ...trendPoints])).not.toMatch(/NaN|Infinity/);
      }),
      getPropertyOptions(500),
    );
  });
});
