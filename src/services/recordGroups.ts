import { findField } from '@/domain/fieldValues';
import { groupRecordKeys, type RecordGroup } from '@/domain/recordGroups';
import { getDefaultDirection } from '@/domain/viewState';
import { createTimeSlicer } from '@/platform/timeSlicer';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Field } from '@/types/field';
import type { DisplayRecord, FieldValue, RecordKey } from '@/types/record';
import type { RecordQuery } from '@/types/viewState';
import { forEachInSlices } from '@/utils/collections';

import { readLibrary } from './access';
import type { ServiceContext } from './context';
import { loadDisplayRecords, RECORD_PAGE_SIZE } from './recordQueries';

export interface RecordQueryResult {
  keys: RecordKey[];
  /** Null when the records are not grouped. */
  groups: RecordGroup[] | null;
  /** The first page of the list, or of its first group. */
  firstRecords: DisplayRecord[];
}

async function groupKeys(
  context: ServiceContext,
  tables: Tables,
  storedLibrary: StoredLibrary,
  query: RecordQuery,
  keys: RecordKey[],
  groupField: Field,
): Promise<RecordGroup[]> {
  const { keys: columnKeys, columns } = await tables.recordQueries.listColumns(storedLibrary, query, [
    groupField,
  ]);
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  const valuesByKey = new Map<RecordKey, FieldValue | null>();
  await forEachInSlices(columnKeys, yieldIfDue, (key, index) =>
    valuesByKey.set(key, columns[0]?.[index] ?? null),
  );
  const direction = query.sortFieldId === groupField.id ? query.sortDir : getDefaultDirection(groupField);
  return groupRecordKeys(keys, valuesByKey, groupField, direction, yieldIfDue);
}

/** Returns the matching keys in order, and their groups when `groupFieldId` names a field. */
export function queryRecords(
  context: ServiceContext,
  libraryId: string,
  query: RecordQuery,
  groupFieldId: string | null,
): Promise<RecordQueryResult> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const { languageTag } = context.platform.locale;
    const keys = await tables.recordQueries.listKeys(storedLibrary, query, languageTag);
    const groupField = findField(storedLibrary.fields, groupFieldId);
    const groups = groupField
      ? await groupKeys(context, tables, storedLibrary, query, keys, groupField)
      : null;
    const firstKeys = (groups?.[0]?.keys ?? keys).slice(0, RECORD_PAGE_SIZE);
    return {
      keys,
      groups,
      firstRecords: await loadDisplayRecords(context, tables, storedLibrary, firstKeys),
    };
  });
}
