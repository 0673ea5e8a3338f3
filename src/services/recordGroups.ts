import { findField } from '@/domain/fieldValues';
import { groupRecordKeys, type RecordGroup } from '@/domain/recordGroups';
import { getDefaultDirection } from '@/domain/viewState';
import { createTimeSlicer } from '@/platform/timeSlicer';
import type { FieldValue, RecordKey } from '@/types/record';
import type { RecordQuery } from '@/types/viewState';
import { forEachInSlices } from '@/utils/collections';

import { readLibrary } from './access';
import type { ServiceContext } from './context';

export interface RecordQueryResult {
  keys: RecordKey[];
  /** Null when the records are not grouped. */
  groups: RecordGroup[] | null;
}

/** Returns the matching keys in order, and their groups when `groupFieldId` names a field. */
export function queryRecords(
  context: ServiceContext,
  libraryId: string,
  query: RecordQuery,
  groupFieldId: string | null,
): Promise<RecordQueryResult> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const keys = await tables.recordQueries.listKeys(
      storedLibrary,
      query,
      context.platform.locale.languageTag,
    );
    const groupField = findField(storedLibrary.fields, groupFieldId);
    if (!groupField) return { keys, groups: null };

    const { keys: columnKeys, columns } = await tables.recordQueries.listColumns(storedLibrary, query, [
      groupField,
    ]);
    const yieldIfDue = createTimeSlicer(context.platform.clock);
    const valuesByKey = new Map<RecordKey, FieldValue | null>();
    await forEachInSlices(columnKeys, yieldIfDue, (key, index) =>
      valuesByKey.set(key, columns[0]?.[index] ?? null),
    );
    const direction = query.sortFieldId === groupField.id ? query.sortDir : getDefaultDirection(groupField);
    return { keys, groups: await groupRecordKeys(keys, valuesByKey, groupField, direction, yieldIfDue) };
  });
}
