import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { addMonths, formatCalendarMonth, formatMonthName, getMonthOfDay } from '@/domain/calendar';
import type { CalendarState } from '@/hooks/calendar/useCalendar';

import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';

const SWIPE_DISTANCE = 48;
const SLIDE_DISTANCE = 90;
/** Below this window width, divided by the font scale, a long month name does not fit beside the buttons. */
const MIN_WIDTH_FOR_LONG_TITLE = 375;

export function MonthCard(calendar: CalendarState): ReactElement {
  const { today, selectedDay, selectDay, selectMonth } = calendar;
  const { width, fontScale } = useWindowDimensions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const month = getMonthOfDay(selectedDay);
  const title = formatCalendarMonth(month);
  const shortTitle = `${formatMonthName(month.month, 'short')} ${month.year}`;

  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.2, 1 - Math.abs(offset.get()) / (SLIDE_DISTANCE * 2)),
    transform: [{ translateX: offset.get() }],
  }));
  const slideIn = (startOffset: number): void =>
    offset.set(
      withSequence(
        withTiming(startOffset, { duration: 0 }),
        withTiming(0, { duration: TRANSITION_DURATION_MS }),
      ),
    );
  const stepMonth = (step: 1 | -1): void => {
    const newMonth = addMonths(month, step);
    if (newMonth) selectMonth(newMonth);
    slideIn(newMonth ? step * SLIDE_DISTANCE : offset.get());
  };
  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SPACING.md, SPACING.md])
    .failOffsetY([-SPACING.lg, SPACING.lg])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) stepMonth(translationX < 0 ? 1 : -1);
      else slideIn(translationX);
    });

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${title}, choose a month`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.titleButton}
        >
          <AppText aria-live="polite" variant="bodyStrong">
            {width / fontScale < MIN_WIDTH_FOR_LONG_TITLE ? shortTitle : title}
          </AppText>
          <Icon name="arrow-drop-down" />
        </Touchable>
        <View style={styles.buttons}>
          <Chip label="Today" onPress={() => selectDay(today)} />
          <IconButton
            icon="chevron-left"
            label="Previous month"
            isDisabled={!addMonths(month, -1)}
            onPress={() => stepMonth(-1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next month"
            isDisabled={!addMonths(month, 1)}
            onPress={() => stepMonth(1)}
          />
        </View>
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={slideStyle}>
            <MonthGrid {...calendar} />
          </Animated.View>
        </View>
      </GestureDetector>
      <MonthPickerSheet
        month={month}
        onChange={selectMonth}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titleButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
  },
  buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  viewport: { overflow: 'hidden' },
});
