import { UserFacingError } from '@/domain/errors';
import { areValuesEqual, findField, getValueError, isEmptyValue, setValue } from '@/domain/fieldValues';
import type { FieldValue, RecordKey } from '@/types/record';

import { writeLibrary } from './access';
import { getNextTimestamp, getTimestamp, type ServiceContext } from './context';
import { forEachSelectedBatch } from './recordBatches';
import { insertRecordCopies } from './recordCopies';
import type { TaskControl } from './task';

export interface FieldAssignment {
  fieldId: string;
  /** Undefined clears the field. */
  value: FieldValue | undefined;
}

/** Sets one field of each record, in one transaction. A record that already has the value keeps its `updatedAt`. */
export function setFieldValue(
  context: ServiceContext,
  libraryId: string,
  keys: readonly RecordKey[],
  assignment: FieldAssignment,
  control: TaskControl = {},
): Promise<void> {
  return writeLibrary(context, libraryId, async (tables, storedLibrary) => {
    const field = findField(storedLibrary.fields, assignment.fieldId);
    if (!field || field.type === 'image')
      throw new Error(`Field is not assignable: fieldId=${assignment.fieldId}`);
    const value = isEmptyValue(assignment.value) ? undefined : assignment.value;
    const message = getValueError(field, value);
    if (message !== undefined) throw new UserFacingError(message);

    await forEachSelectedBatch(context, tables, storedLibrary, keys, control, (records) => {
      const changedRecords = records
        .filter((record) => !areValuesEqual(record.values[field.id], value))
        .map((record) => ({
          ...record,
          values: setValue(record.values, field.id, value),
          updatedAt: getNextTimestamp(context, record.updatedAt),
        }));
      return tables.records.updateValues(storedLibrary, changedRecords);
    });
  });
}

/** Copies records with their photos, in one transaction, and returns the ids of the copies. */
export function duplicateRecords(
  context: ServiceContext,
  libraryId: string,
  keys: readonly RecordKey[],
  control: TaskControl = {},
): Promise<string[]> {
  return writeLibrary(context, libraryId, async (tables, storedLibrary) => {
    const timestamp = getTimestamp(context);
    const copyIds: string[] = [];
    await forEachSelectedBatch(context, tables, storedLibrary, keys, control, async (records) => {
      const sources = records.map((record) => ({ ...record, createdAt: timestamp, updatedAt: timestamp }));
      const copies = await insertRecordCopies(context, tables, storedLibrary, sources);
      copyIds.push(...copies.map((copy) => copy.id));
    });
    return copyIds;
  });
}
