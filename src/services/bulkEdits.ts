import { UserFacingError } from '@/domain/errors';
import { findField, getValueError, isEmptyValue, setValue } from '@/domain/fieldValues';
import { RECORD_BATCH_SIZE } from '@/repositories/recordTable';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { FieldValue, RecordKey, StoredRecord } from '@/types/record';
import { splitIntoBatches } from '@/utils/collections';

import { writeLibrary } from './access';
import { getNextTimestamp, getTimestamp, type ServiceContext } from './context';
import { insertRecordCopies } from './recordCopies';
import { reportProgress, type TaskControl } from './task';

export interface FieldAssignment {
  fieldId: string;
  /** Undefined clears the field. */
  value: FieldValue | undefined;
}

/** Visits the records in insertion order, which is also their order on disk. */
async function forEachSelectedBatch(
  tables: Tables,
  storedLibrary: StoredLibrary,
  keys: readonly RecordKey[],
  control: TaskControl,
  visitBatch: (records: StoredRecord[]) => Promise<void>,
): Promise<void> {
  const batches = splitIntoBatches(Array.from(Float64Array.from(keys).sort()), RECORD_BATCH_SIZE);
  for (const [batchIndex, batchKeys] of batches.entries()) {
    reportProgress(control, batchIndex, batches.length);
    await visitBatch(await tables.records.getByKeys(storedLibrary, batchKeys));
  }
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

    const valueJson = JSON.stringify(value);
    await forEachSelectedBatch(tables, storedLibrary, keys, control, (records) => {
      const changedRecords = records
        .filter((record) => JSON.stringify(record.values[field.id]) !== valueJson)
        .map((record) => ({
          ...record,
          values: setValue(record.values, field.id, value),
          updatedAt: getNextTimestamp(context, record.updatedAt),
        }));
      return tables.records.save(storedLibrary, changedRecords);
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
    await forEachSelectedBatch(tables, storedLibrary, keys, control, async (records) => {
      const sources = records.map((record) => ({ ...record, createdAt: timestamp, updatedAt: timestamp }));
      const copies = await insertRecordCopies(context, tables, storedLibrary, sources);
      copyIds.push(...copies.map((copy) => copy.id));
    });
    return copyIds;
  });
}
