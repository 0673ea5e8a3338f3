import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { formatCalendarMonth, getMonthOfDay, listWeekdayNames, listWeeks } from '@/domain/calendar';
import type { CalendarState } from '@/hooks/calendar/useCalendar';

import { DayCell } from './DayCell';

type MonthGridProps = Pick<CalendarState, 'today' | 'selectedDay' | 'countsByDay' | 'selectDay'>;

export function MonthGrid({ today, selectedDay, countsByDay, selectDay }: MonthGridProps): ReactElement {
  const { firstWeekday } = useLocale();
  const month = getMonthOfDay(selectedDay);
  return (
    <View role="radiogroup" aria-label={`Days of ${formatCalendarMonth(month)}`}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdayNames(firstWeekday).map((name) => (
          <AppText
            key={name}
            variant="captionMedium"
            color="onSurfaceVariant"
            align="center"
            style={styles.column}
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
      {listWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day !== null && (
                <DayCell
                  day={day}
                  recordCount={countsByDay && (countsByDay[day] ?? 0)}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  onSelect={selectDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
