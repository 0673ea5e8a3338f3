import fc from 'fast-check';

import { toLibraryForm } from '@/domain/libraryForm';
import { generateFieldId } from '@/services/context';
import {
  deleteRecords,
  listDeletedRecordKeys,
  purgeRecords,
  restoreRecords,
} from '@/services/deletedRecords';
import { duplicateLibrary } from '@/services/duplicateLibrary';
import { applyFieldChanges } from '@/services/fieldChanges';
import { deleteLibrary, getLibrarySchema } from '@/services/libraries';
import { lockLibrary } from '@/services/locks/lockSession';
import { setPassword } from '@/services/locks/passwords';
import { unlockLibrary } from '@/services/locks/unlock';
import type { FieldType } from '@/types/field';
import type { EditedField } from '@/types/libraryForm';

import { ALL_TYPE_FIELDS } from '../support/allFieldTypes';
import { createValuesArbitrary } from '../support/arbitraries';
import { createBackupText, mergeContents, replaceWithContents } from '../support/backups';
import {
  createTestLibrary,
  listRecords,
  saveTestRecord,
  type TestContext,
  toTestLibrary,
} from '../support/builders';
import { importCsvLibrary } from '../support/csvFiles';
import {
  convertModelValues,
  copyForBackup,
  mergeModelLibraries,
  type Model,
  type ModelLibrary,
} from './model';

const PASSWORD = 'abcd';

const TARGET_TYPES: FieldType[] = [
  'text',
  'number',
  'date',
  'dateTime',
  'checkbox',
  'rating',
  'secret',
  'image',
];

/** `seed` drives every choice of the step. */
export interface Step {
  context: TestContext;
  model: Model;
  seed: number;
}

interface LibraryStep extends Step {
  id: string;
  library: ModelLibrary;
}

const pickItem = <Item>(items: Item[], seed: number): Item | undefined => items[seed % items.length];

async function addModelLibrary({ context, model }: Step, id: string, hasPassword = false) {
  const { fields } = await getLibrarySchema(context, id);
  model.libraries[id] = { fields, records: {}, hasPassword, isLocked: false };
  return model.libraries[id];
}

export async function unlockModelLibrary(context: TestContext, id: string, library: ModelLibrary) {
  if (library.isLocked) await unlockLibrary(context, id, PASSWORD);
  library.isLocked = false;
}

/** Runs `action` on one library, which it unlocks first. */
function withLibrary(action: (step: LibraryStep) => Promise<unknown>) {
  return async (step: Step) => {
    const [id, library] = pickItem(Object.entries(step.model.libraries), step.seed >> 8) ?? [];
    if (!id || !library) return;
    await unlockModelLibrary(step.context, id, library);
    await action({ ...step, id, library });
  };
}

async function saveGeneratedRecord({ context, id, library, seed }: LibraryStep, recordId?: string) {
  const schema = await getLibrarySchema(context, id);
  const [values] = fc.sample(createValuesArbitrary(schema.fields), { seed, numRuns: 1 });
  const record = await saveTestRecord(context, toTestLibrary(schema), values, recordId);
  library.records[record.id] = { values, isDeleted: false };
}

async function changeFields(
  { context, id, library }: LibraryStep,
  editFields: (fields: EditedField[]) => EditedField[],
) {
  const form = toLibraryForm(await getLibrarySchema(context, id));
  const fields = editFields(form.fields);
  if (fields.length === 0) return;
  await applyFieldChanges(context, id, { ...form, fields });
  const newFields = fields.map((field) => ({
    ...field,
    options: field.type.endsWith('Choice') ? field.options.map(({ name }) => name) : [],
  }));
  for (const record of Object.values(library.records))
    record.values = convertModelValues(record.values, library.fields, newFields);
  library.fields = newFields;
}

/** Each action changes the app through its services, and makes the same change to the model. */
export const MODEL_ACTIONS: Record<string, (step: Step) => Promise<unknown>> = {
  createLibrary: async (step) =>
    addModelLibrary(step, (await createTestLibrary(step.context, { fields: ALL_TYPE_FIELDS })).id),

  importLibrary: async (step) => {
    const { id } = (await importCsvLibrary(step.context, `Name,Count\nPens,${step.seed}`)).library;
    const [record] = await listRecords(step.context, id);
    const library = await addModelLibrary(step, id);
    library.records[record.id] = { values: { Name: 'Pens', Count: step.seed }, isDeleted: false };
  },

  duplicateLibrary: withLibrary(async (step) => {
    const { context, id, library } = step;
    const copy = await duplicateLibrary(context, id, { name: 'Copy', includesRecords: true });
    if (library.hasPassword) await unlockLibrary(context, copy.id, PASSWORD);
    const modelCopy = await addModelLibrary(step, copy.id, library.hasPassword);
    const originals = await listRecords(context, id);
    for (const [index, record] of (await listRecords(context, copy.id)).entries()) {
      modelCopy.records[record.id] = { ...library.records[originals[index].id] };
    }
  }),

  deleteLibrary: withLibrary(async ({ context, model, id }) => {
    await deleteLibrary(context, id);
    delete model.libraries[id];
  }),

  createRecord: withLibrary(saveGeneratedRecord),

  editRecord: withLibrary(async (step) =>
    saveGeneratedRecord(step, pickItem(await listRecords(step.context, step.id), step.seed)?.id),
  ),

  deleteRecord: withLibrary(async ({ context, id, library, seed }) => {
    const record = pickItem(await listRecords(context, id), seed);
    if (!record) return;
    await deleteRecords(context, id, [record.key]);
    library.records[record.id].isDeleted = true;
  }),

  restoreRecords: withLibrary(async ({ context, id, library }) => {
    await restoreRecords(context, id, await listDeletedRecordKeys(context, id));
    for (const record of Object.values(library.records)) record.isDeleted = false;
  }),

  purgeRecords: withLibrary(async ({ context, id, library }) => {
    await purgeRecords(context, id, await listDeletedRecordKeys(context, id));
    library.records = Object.fromEntries(
      Object.entries(library.records).filter(([, record]) => !record.isDeleted),
    );
  }),

  addField: withLibrary((step) => {
    const id = generateFieldId(step.context);
    const type = pickItem(TARGET_TYPES, step.seed)!;
    return changeFields(step, (fields) => [...fields, { id, label: id, type, required: false, options: [] }]);
  }),

  removeField: withLibrary((step) =>
    changeFields(step, (fields) => fields.filter((field) => field !== pickItem(fields, step.seed))),
  ),

  retypeField: withLibrary((step) => {
    const type = pickItem(TARGET_TYPES, step.seed >> 4)!;
    return changeFields(step, (fields) =>
      fields.map((field) => (field === pickItem(fields, step.seed) ? { ...field, type } : field)),
    );
  }),

  lockLibrary: withLibrary(async ({ context, id, library }) => {
    if (!library.hasPassword) await setPassword(context, id, PASSWORD);
    lockLibrary(context, id);
    Object.assign(library, { hasPassword: true, isLocked: true });
  }),

  createBackup: async ({ context, model }) => {
    model.backup = { text: await createBackupText(context), libraries: copyForBackup(model.libraries) };
  },

  mergeBackup: async ({ context, model }) => {
    if (!model.backup) return;
    await mergeContents(context, model.backup.text, [PASSWORD]);
    mergeModelLibraries(model.libraries, model.backup.libraries);
  },

  replaceWithBackup: async ({ context, model }) => {
    if (!model.backup) return;
    await replaceWithContents(context, model.backup.text);
    model.libraries = copyForBackup(model.backup.libraries);
  },
};
