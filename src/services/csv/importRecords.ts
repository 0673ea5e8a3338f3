import { hasHeaderHint } from '@/domain/csv/headerHints';
import { buildRowValues, type ImportPlan } from '@/domain/csv/importPlan';
import { UserFacingError } from '@/domain/errors';
import { isNumberField, isSecretField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { RECORD_BATCH_SIZE, type StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { LibrarySchema } from '@/types/library';
import { splitIntoBatches } from '@/utils/collections';

import { commitChange, writeLibrary } from '../access';
import { generateId, getTimestamp, type ServiceContext } from '../context';
import { insertLibrary } from '../libraries';
import { createProgressCounter, type TaskControl } from '../task';

interface ImportDestination {
  storedLibrary: StoredLibrary;
  /** The field of each of the plan's columns. */
  fieldIds: string[];
}

function assertImportable({ blockingMessage }: ImportPlan): void {
  if (blockingMessage !== null) throw new UserFacingError(blockingMessage);
}

async function insertRecords(
  context: ServiceContext,
  tables: Tables,
  { storedLibrary, fieldIds }: ImportDestination,
  { columns, rowIndexes }: ImportPlan,
  control: TaskControl,
): Promise<void> {
  const timestamp = getTimestamp(context);
  const addProgress = createProgressCounter(context, control, rowIndexes.length);
  await addProgress(0);
  for (const batch of splitIntoBatches(rowIndexes, RECORD_BATCH_SIZE)) {
    const records = batch.map((rowIndex) => ({
      id: generateId(context),
      libraryId: storedLibrary.library.id,
      values: buildRowValues(columns, fieldIds, rowIndex),
      createdAt: timestamp,
      updatedAt: timestamp,
    }));
    await tables.records.save(storedLibrary, records);
    await addProgress(batch.length);
  }
}

/** Creates a library with the plan's fields and records, in one transaction. With a date and a number it opens as a graph. */
export async function importLibrary(
  context: ServiceContext,
  name: string,
  plan: ImportPlan,
  control: TaskControl = {},
): Promise<LibrarySchema> {
  assertImportable(plan);
  const definitions = plan.columns.map((column) => column.field);
  const icon = definitions.some(isSecretField) ? 'vpn-key' : 'table-chart';
  return commitChange(context, null, async (tables) => {
    const storedLibrary = await insertLibrary(context, tables, {
      name,
      icon,
      fields: definitions,
      defaultView: 'graph',
    });
    const { fields } = storedLibrary;
    const measuredField = fields.find(
      (field) => isNumberField(field) && !hasHeaderHint(field.label, 'ordinal'),
    );
    const library = {
      ...storedLibrary.library,
      graphYFieldId: measuredField?.id ?? storedLibrary.library.graphYFieldId,
    };
    await tables.libraries.update(library);
    await insertRecords(
      context,
      tables,
      { storedLibrary, fieldIds: fields.map(({ id }) => id) },
      plan,
      control,
    );
    return { library, fields };
  });
}

/** Adds the plan's records to the library that it was made for, in one transaction. */
export async function importRecords(
  context: ServiceContext,
  libraryId: string,
  plan: ImportPlan,
  control: TaskControl = {},
): Promise<void> {
  assertImportable(plan);
  await writeLibrary(context, libraryId, (tables, storedLibrary) => {
    const fieldIds = plan.columns.map(({ fieldId, field }) => {
      const storedField = findField(storedLibrary.fields, fieldId);
      if (
        storedField?.type !== field.type ||
        !field.options.every((option) => storedField.options.includes(option))
      ) {
        throw new UserFacingError('This library’s fields have changed. Choose the file again.');
      }
      return storedField.id;
    });
    return insertRecords(context, tables, { storedLibrary, fieldIds }, plan, control);
  });
}
