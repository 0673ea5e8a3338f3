import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useIconHue, useTheme } from '@/contexts/ThemeContext';
import { buildLinePath, type ChartLayout } from '@/domain/graph/layout';

interface ChartDrawingProps {
  layout: ChartLayout;
}

/** Dots shrink as the points get closer, and are omitted where they would merge into the line. */
const DOT_SIZES = [
  { minSpacing: 18, radius: 4 },
  { minSpacing: 6, radius: 2.6 },
  { minSpacing: 2.5, radius: 1.8 },
];

/** Memoized, so that dragging across the points does not rebuild the paths. */
export const ChartDrawing = memo(function ChartDrawing({ layout }: ChartDrawingProps): ReactElement {
  const { width, height, fontSize, plot, points, trendPoints, valueTicks, timeTicks } = layout;
  const { colors } = useTheme();
  const lineColor = useIconHue(useLibrary().library.icon).foreground;
  const labelProps = {
    fontSize,
    fontFamily: TEXT_VARIANTS.caption.fontFamily,
    fill: colors.onSurfaceVariant,
  };
  const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  const linePath = buildLinePath(points);
  const areaPath = `${linePath}V${plot.bottom}H${points[0]?.x ?? plot.left}Z`;
  const pointSpacing = (plot.right - plot.left) / points.length;
  const dotRadius = DOT_SIZES.find(({ minSpacing }) => pointSpacing >= minSpacing)?.radius;
  const hasTrend = trendPoints.length > 0;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={lineColor} stopOpacity={0.26} />
          <Stop offset={1} stopColor={lineColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {valueTicks.map(({ position, label }, index) => (
        <Fragment key={index}>
          <Line x1={plot.left - SPACING.xs} x2={width} y1={position} y2={position} stroke={colors.divider} />
          <Text transform={`translate(0 ${position + fontSize / 3})`} {...labelProps}>
            {label}
          </Text>
        </Fragment>
      ))}
      {timeTicks.map(({ position, label }, index) => (
        <Text
          key={index}
          transform={`translate(${position} ${height - SPACING.sm})`}
          textAnchor="middle"
          {...labelProps}
        >
          {label}
        </Text>
      ))}
      <Path d={areaPath} fill="url(#area)" />
      <Path
        d={linePath}
        stroke={lineColor}
        strokeWidth={2}
        strokeOpacity={hasTrend ? 0.5 : 1}
        {...strokeProps}
      />
      {dotRadius !== undefined &&
        points.map(({ index, x, y }) => (
          <Circle key={index} testID="graph-point" cx={x} cy={y} r={dotRadius} fill={lineColor} />
        ))}
      {hasTrend && (
        <Path
          testID="graph-trend"
          d={buildLinePath(trendPoints)}
          stroke={colors.onSurface}
          strokeWidth={2.6}
          {...strokeProps}
        />
      )}
    </Svg>
  );
});
