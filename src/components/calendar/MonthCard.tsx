import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/tokens';
import { addMonths, formatCalendarMonth, formatMonthName, getMonthOfDay } from '@/domain/calendar';
import type { CalendarState } from '@/hooks/calendar/useCalendar';
import { useMonthSwipe } from '@/hooks/calendar/useMonthSwipe';

import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';

const MIN_GRID_WIDTH = 7 * SIZES.touchTarget;
/** Below this window width, divided by the font scale, a long month name does not fit beside the buttons. */
const MIN_WIDTH_FOR_LONG_TITLE = 375;

export function MonthCard(calendar: CalendarState): ReactElement {
  const { today, selectedDay, selectDay, selectMonth } = calendar;
  const { width, fontScale } = useWindowDimensions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const month = getMonthOfDay(selectedDay);
  const title = formatCalendarMonth(month);
  const shortTitle = `${formatMonthName(month.month, 'short')} ${month.year}`;
  const { swipeGesture, slideStyle, stepMonth } = useMonthSwipe(month, selectMonth);
  // On a narrow screen the card extends into the margins, so that each day is a full touch target.
  const missingWidth = MIN_GRID_WIDTH - (width - 2 * SPACING.lg);

  return (
    <Card isPadded={false} style={[styles.card, missingWidth > 0 && { marginHorizontal: -missingWidth / 2 }]}>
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
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: SPACING.xs },
  titleButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
  },
  buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  viewport: { overflow: 'hidden' },
});
