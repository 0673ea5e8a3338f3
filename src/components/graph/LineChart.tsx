import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import { useLocale, usePlatform } from '@/contexts/ServicesContext';
import {
  buildChartLayout,
  type ChartPoint,
  type ChartPosition,
  findNearestPoint,
} from '@/domain/graph/layout';
import { describeGraph, describePoint, type GraphModel } from '@/domain/graph/model';
import { useGraphTitle } from '@/hooks/graph/useGraphTitle';
import type { RecordKey } from '@/types/record';

import { ChartDrawing } from './ChartDrawing';
import { PointCallout } from './PointCallout';

interface LineChartProps {
  model: GraphModel;
  onOpenRecord: (key: RecordKey) => void;
}

/** The screen's and the card's padding on both sides. */
const HORIZONTAL_INSET = SPACING.lg * 4;
const HEIGHT_RATIO = 0.29;
const MIN_HEIGHT = 200;
const MAX_FONT_SCALE = 1.4;
const POINT_ACTIONS = [
  { name: 'nextPoint', label: 'Next point' },
  { name: 'previousPoint', label: 'Previous point' },
];

export function LineChart({ model, onOpenRecord }: LineChartProps): ReactElement {
  const locale = useLocale();
  const title = useGraphTitle();
  const { haptics } = usePlatform();
  const dimensions = useWindowDimensions();
  const [width, setWidth] = useState(dimensions.width - HORIZONTAL_INSET);
  const height = Math.max(MIN_HEIGHT, Math.round(dimensions.height * HEIGHT_RATIO));
  const fontSize = TEXT_VARIANTS.caption.fontSize * Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const layout = useMemo(
    () => buildChartLayout(model, { width, height, fontSize }, locale),
    [model, width, height, fontSize, locale],
  );

  // A key, unlike an index, still identifies the same record after the series reloads.
  const [selectedKey, setSelectedKey] = useState<RecordKey | null>(null);
  const getRecordKey = ({ index }: ChartPoint): RecordKey => model.series.recordKeys[index] ?? 0;
  const selectedIndex = layout.points.findIndex((point) => getRecordKey(point) === selectedKey);
  const selectedPoint = layout.points[selectedIndex];

  const selectNearestPoint = (touch: ChartPosition): void => {
    const point = findNearestPoint(layout.points, touch);
    if (!point || point === selectedPoint) return;
    haptics.playSelection();
    setSelectedKey(getRecordKey(point));
  };
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.xs, SPACING.xs])
    .failOffsetY([-SPACING.md, SPACING.md])
    .onUpdate(selectNearestPoint);
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(SPACING.md)
    .onStart((touch) => {
      if (findNearestPoint(layout.points, touch) === selectedPoint) setSelectedKey(null);
      else selectNearestPoint(touch);
    });

  const stepSelection = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const pointCount = layout.points.length;
    const point =
      nativeEvent.actionName === 'nextPoint'
        ? layout.points[(selectedIndex + 1) % pointCount]
        : layout.points.at(Math.max(0, selectedIndex) - 1);
    if (!point) return;
    setSelectedKey(getRecordKey(point));
    AccessibilityInfo.announceForAccessibility(describePoint(model.series, point.index, locale));
  };

  return (
    // A hidden screen can report a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={describeGraph(model, title, locale)}
          accessibilityActions={POINT_ACTIONS}
          onAccessibilityAction={stepSelection}
        >
          <ChartDrawing layout={layout} />
        </View>
      </GestureDetector>
      {selectedPoint && (
        <PointCallout
          series={model.series}
          point={selectedPoint}
          layout={layout}
          onPress={() => onOpenRecord(getRecordKey(selectedPoint))}
        />
      )}
    </View>
  );
}
