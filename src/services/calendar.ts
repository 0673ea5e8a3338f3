import { type CalendarMonth, getDayRange } from '@/domain/calendar';
import { findField } from '@/domain/fieldValues';
import type { RecordKey } from '@/types/record';
import type { Filter, RecordCriteria, RecordQuery } from '@/types/viewState';

import { readLibrary } from './access';
import type { ServiceContext } from './context';

const ALL_DAYS: [string, string] = ['0001-01-01', '9999-12-31'];

function countRecordsByDay(
  context: ServiceContext,
  libraryId: string,
  criteria: RecordCriteria,
  dayRange: [firstDay: string, lastDay: string],
): Promise<Record<string, number>> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const dateField = findField(storedLibrary.fields, storedLibrary.library.calendarFieldId);
    return dateField ? tables.recordQueries.countByDay(storedLibrary, criteria, dateField, dayRange) : {};
  });
}

/** Counts the matching records by the day of the library's calendar field. A day without records is absent. */
export function countRecordsInMonth(
  context: ServiceContext,
  libraryId: string,
  criteria: RecordCriteria,
  month: CalendarMonth,
): Promise<Record<string, number>> {
  return countRecordsByDay(context, libraryId, criteria, getDayRange(month));
}

export async function listDaysWithRecords(
  context: ServiceContext,
  libraryId: string,
  criteria: RecordCriteria,
): Promise<string[]> {
  return Object.keys(await countRecordsByDay(context, libraryId, criteria, ALL_DAYS));
}

export function listRecordKeysOnDay(
  context: ServiceContext,
  libraryId: string,
  query: RecordQuery,
  day: string,
): Promise<RecordKey[]> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const fieldId = storedLibrary.library.calendarFieldId;
    if (fieldId === null) return [];
    const dayFilter: Filter = { fieldId, op: 'equals', value: day };
    return tables.recordQueries.listKeys(
      storedLibrary,
      { ...query, filters: [dayFilter, ...query.filters] },
      context.platform.locale.languageTag,
    );
  });
}
