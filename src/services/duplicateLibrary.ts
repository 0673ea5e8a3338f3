import { MAX_LIBRARY_NAME_LENGTH } from '@/constants/limits';
import { truncateText } from '@/domain/text';
import type { Tables } from '@/repositories/tables';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';
import type { RecordValues } from '@/types/record';

import { writeLibrary } from './access';
import type { ServiceContext } from './context';
import { insertLibrary } from './libraries';
import { forEachRecordBatch } from './recordBatches';
import { insertRecordCopies } from './recordCopies';
import type { TaskControl } from './task';

export interface DuplicateOptions {
  name: string;
  includesRecords: boolean;
}

/** The copy's fields, by the id of the original field. */
type FieldMap = ReadonlyMap<string | null, Field | undefined>;

const COPY_SUFFIX = ' copy';

export function getCopyName(name: string): string {
  return `${truncateText(name, MAX_LIBRARY_NAME_LENGTH - COPY_SUFFIX.length).trimEnd()}${COPY_SUFFIX}`;
}

/** Copies the lock, the position on Home, the view settings and the view state. */
async function copySettings(
  tables: Tables,
  original: Library,
  copy: Library,
  fieldMap: FieldMap,
): Promise<Library> {
  const mapFieldId = (fieldId: string | null): string | null => fieldMap.get(fieldId)?.id ?? null;
  const library = {
    ...copy,
    // Libraries with the same sortOrder are listed oldest first, so the copy follows the original.
    sortOrder: original.sortOrder,
    lockHash: original.lockHash,
    lockSalt: original.lockSalt,
    calendarFieldId: mapFieldId(original.calendarFieldId),
    graphXFieldId: mapFieldId(original.graphXFieldId),
    graphYFieldId: mapFieldId(original.graphYFieldId),
  };
  await tables.libraries.update(library);

  const backupKey = await tables.backupKeys.get(original.id);
  if (backupKey !== null) await tables.backupKeys.save(copy.id, backupKey);

  const viewState = await tables.viewStates.get(original.id);
  if (viewState) {
    await tables.viewStates.save(copy.id, {
      ...viewState,
      sortFieldId: mapFieldId(viewState.sortFieldId),
      groupFieldId: mapFieldId(viewState.groupFieldId),
      filters: [],
    });
  }
  return library;
}

function mapValues(values: RecordValues, fieldMap: FieldMap): RecordValues {
  const newValues: RecordValues = {};
  for (const [fieldId, value] of Object.entries(values)) {
    const field = fieldMap.get(fieldId);
    if (field) newValues[field.id] = value;
  }
  return newValues;
}

/** Copies a library under new ids, in one transaction. A protected copy has the same password and starts locked. */
export function duplicateLibrary(
  context: ServiceContext,
  libraryId: string,
  { name, includesRecords }: DuplicateOptions,
  control: TaskControl = {},
): Promise<Library> {
  return writeLibrary(context, libraryId, async (tables, original) => {
    const { icon, defaultView, templateKey } = original.library;
    const definition = { name, icon, defaultView, templateKey, fields: original.fields };
    const copy = await insertLibrary(context, tables, definition);
    const fieldMap: FieldMap = new Map(original.fields.map((field, index) => [field.id, copy.fields[index]]));
    if (includesRecords) {
      await forEachRecordBatch(context, tables, original, control, async (records) => {
        const mappedRecords = records
          .filter((record) => record.deletedAt === null)
          .map((record) => ({ ...record, values: mapValues(record.values, fieldMap) }));
        await insertRecordCopies(context, tables, copy, mappedRecords);
      });
    }
    return copySettings(tables, original.library, copy.library, fieldMap);
  });
}
