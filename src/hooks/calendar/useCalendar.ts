import { useLibrary } from '@/contexts/LibraryContext';
import { type CalendarMonth, findNearestDay, getInitialDay, getMonthOfDay } from '@/domain/calendar';
import { countRecordsInMonth, listDaysWithRecords, listRecordKeysOnDay } from '@/services/calendar';
import { updateLibraryScreenState, useLibraryScreenState } from '@/stores/libraryScreenStore';
import type { RecordKey } from '@/types/record';
import type { RecordQuery } from '@/types/viewState';

import { useLibraryQuery } from '../useServiceQuery';
import { useToday } from '../useToday';

export interface CalendarState {
  today: string;
  /** The displayed month is always the one that contains this day. */
  selectedDay: string;
  /** Undefined while the month loads. */
  countsByDay: Record<string, number> | undefined;
  dayKeys: RecordKey[] | undefined;
  /** The closest day that has a matching record, when the month has none. */
  nearestDay: string | undefined;
  error: Error | null;
  refetch: () => void;
  selectDay: (day: string) => void;
  selectMonth: (month: CalendarMonth) => void;
}

export function useCalendar(query: RecordQuery): CalendarState {
  const libraryId = useLibrary().library.id;
  const today = useToday();
  const selectedDay = useLibraryScreenState(libraryId, (state) => state.selectedDay) ?? today;
  const month = getMonthOfDay(selectedDay);
  const criteria = { filters: query.filters, searchText: query.searchText };

  const monthQuery = useLibraryQuery(['calendarMonth', criteria, month], (context) =>
    countRecordsInMonth(context, libraryId, criteria, month),
  );
  const dayQuery = useLibraryQuery(
    ['calendarDay', query, selectedDay],
    (context) => listRecordKeysOnDay(context, libraryId, query, selectedDay),
    { keepsPreviousData: true },
  );
  const isMonthEmpty = monthQuery.data !== undefined && Object.keys(monthQuery.data).length === 0;
  const { data: daysWithRecords = [] } = useLibraryQuery(
    ['calendarDays', criteria],
    (context) => listDaysWithRecords(context, libraryId, criteria),
    { isEnabled: isMonthEmpty },
  );

  const selectDay = (day: string): void =>
    updateLibraryScreenState(libraryId, { selectedDay: day === today ? null : day });

  return {
    today,
    selectedDay,
    countsByDay: monthQuery.data,
    dayKeys: dayQuery.data,
    nearestDay: isMonthEmpty ? findNearestDay(daysWithRecords, selectedDay) : undefined,
    error: monthQuery.error ?? dayQuery.error,
    refetch: () => void Promise.all([monthQuery.refetch(), dayQuery.refetch()]),
    selectDay,
    selectMonth: (newMonth) => selectDay(getInitialDay(newMonth, today)),
  };
}
