import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordList, type RecordRenderer } from '@/components/records/RecordList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { TextPlaceholder } from '@/components/ui/LoadingState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { formatDay } from '@/domain/values/dates';
import { type CalendarState, useCalendar } from '@/hooks/calendar/useCalendar';
import type { RecordQuery } from '@/types/viewState';
import { formatEntryCount } from '@/utils/phrases';

import { MonthCard } from './MonthCard';

interface CalendarViewProps {
  query: RecordQuery;
  renderRecord: RecordRenderer;
}

function EmptyDayCard({ nearestDay, selectDay }: CalendarState): ReactElement {
  const locale = useLocale();
  return (
    <Card style={styles.emptyDay}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {nearestDay === undefined ? 'No entries on this day. Tap + to add one.' : 'No entries in this month.'}
      </AppText>
      {nearestDay !== undefined && (
        <Button
          isCompact
          variant="secondary"
          icon="event"
          label={`Go to ${formatDay(nearestDay, 'short', locale)}`}
          onPress={() => selectDay(nearestDay)}
        />
      )}
    </Card>
  );
}

export function CalendarView({ query, renderRecord }: CalendarViewProps): ReactElement {
  const locale = useLocale();
  const calendar = useCalendar(query);
  const { selectedDay, countsByDay, dayKeys, error } = calendar;
  if (error) {
    return <ErrorState title="The calendar couldn’t be loaded" error={error} onRetry={calendar.refetch} />;
  }

  const dayLabel = formatDay(selectedDay, 'weekday', locale);
  const recordCount = countsByDay?.[selectedDay];
  const header = (
    <View>
      <MonthCard {...calendar} />
      <View style={styles.dayTitle}>
        <SectionTitle>
          {recordCount ? `${dayLabel} · ${formatEntryCount(recordCount)}` : dayLabel}
        </SectionTitle>
      </View>
      {dayKeys === undefined && <TextPlaceholder />}
      {dayKeys?.length === 0 && <EmptyDayCard {...calendar} />}
    </View>
  );
  return <RecordList keys={dayKeys ?? []} renderRecord={renderRecord} header={header} />;
}

const styles = StyleSheet.create({
  dayTitle: { marginTop: SPACING.lg },
  emptyDay: { alignItems: 'flex-start', gap: SPACING.sm },
});
