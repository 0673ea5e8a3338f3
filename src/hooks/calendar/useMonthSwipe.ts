import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { SPACING, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { addMonths, type CalendarMonth } from '@/domain/calendar';

const SWIPE_DISTANCE = 48;
const SLIDE_DISTANCE = 90;

export interface MonthSwipe {
  swipeGesture: PanGesture;
  slideStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Selects the adjacent month with the same transition as a swipe. */
  stepMonth: (step: 1 | -1) => void;
}

export function useMonthSwipe(month: CalendarMonth, selectMonth: (month: CalendarMonth) => void): MonthSwipe {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle<ViewStyle>(() => ({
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

  return { swipeGesture, slideStyle, stepMonth };
}
