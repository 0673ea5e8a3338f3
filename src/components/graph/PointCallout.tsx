import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useLocale } from '@/contexts/ServicesContext';
import { createStylesHook, useIconHue, useTheme } from '@/contexts/ThemeContext';
import type { ChartLayout, ChartPoint } from '@/domain/graph/layout';
import { describePoint, formatPointDate } from '@/domain/graph/model';
import type { GraphSeries } from '@/domain/graph/series';
import { formatNumber } from '@/domain/values/numberText';

interface PointCalloutProps {
  series: GraphSeries;
  point: ChartPoint;
  layout: ChartLayout;
  onPress: () => void;
}

const ESTIMATED_SIZE = { width: 170, height: SIZES.touchTarget };
const MARKER_RADIUS = 6;

/** Marks the selected point, and displays its value on a button that opens its record. */
export function PointCallout({ series, point, layout, onPress }: PointCalloutProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { colors } = useTheme();
  const hue = useIconHue(useLibrary().library.icon);
  const [size, setSize] = useState<{ width: number; height: number }>(ESTIMATED_SIZE);
  const { width, height, plot } = layout;
  const { x, y, index } = point;
  const left = Math.max(0, Math.min(width - size.width, x - size.width / 2));
  // The button moves to the bottom where it would cover the point.
  const top = y > size.height + MARKER_RADIUS ? 0 : plot.bottom - size.height;

  return (
    <>
      <View style={styles.marker}>
        <Svg width={width} height={height}>
          <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.outline} strokeDasharray="3 3" />
          <Circle
            cx={x}
            cy={y}
            r={MARKER_RADIUS}
            fill={colors.surface}
            stroke={hue.foreground}
            strokeWidth={3}
          />
        </Svg>
      </View>
      <Touchable
        aria-label={`${describePoint(series, index, locale)}, open entry`}
        onPress={onPress}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[styles.button, { top, maxWidth: width, transform: [{ translateX: left }] }]}
      >
        <View style={styles.face}>
          <AppText variant="section" color="surface" style={styles.text}>
            {`${formatNumber(series.values[index] ?? 0, locale)} · ${formatPointDate(series, index, 'short', locale)}`}
          </AppText>
          <Icon name="chevron-right" size={18} color="surface" />
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  button: { position: 'absolute', left: 0, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 7,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.onSurface,
  },
  text: { flexShrink: 1 },
}));
