import fc from 'fast-check';

import { LibraryLockedError } from '@/domain/errors';
import { isValidValue } from '@/domain/fieldValues';
import { listDeletedRecordKeys } from '@/services/deletedRecords';
import { getLibrarySchema, listLibraries } from '@/services/libraries';

import { createTestContext, listLabelledValues, listRecords, type TestContext } from '../support/builders';
import { getPropertyOptions } from '../support/propertyOptions';
import type { Model, ModelLibrary } from './model';
import { MODEL_ACTIONS, unlockModelLibrary } from './modelActions';

const OPENING_ACTIONS = ['createLibrary', 'createRecord', 'createRecord', 'createBackup'];
const TIMEOUT_MS = 3_600_000;

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(MODEL_ACTIONS), 'createRecord', 'retypeField', 'mergeBackup'),
  seed: fc.noBias(fc.nat(1_000_000)),
});

async function expectLibraryToMatch(context: TestContext, id: string, library: ModelLibrary) {
  if (library.isLocked) return expect(listRecords(context, id)).rejects.toThrow(LibraryLockedError);

  const { fields } = await getLibrarySchema(context, id);
  const records = await listRecords(context, id);
  const labelledValues = await listLabelledValues(context, id);
  const modelRecords = Object.entries(library.records);
  const activeRecords = modelRecords.filter(([, record]) => !record.isDeleted);
  const invalidEntries = records
    .flatMap(({ values }) => Object.entries(values))
    .filter(
      ([fieldId, value]) => !fields.some((field) => field.id === fieldId && isValidValue(field, value)),
    );

  expect(fields.map(({ label, type }) => `${label}: ${type}`).sort()).toEqual(
    library.fields.map(({ label, type }) => `${label}: ${type}`).sort(),
  );
  // Photos are compared by their files' contents, so this also checks that each attachment has its file.
  expect(Object.fromEntries(records.map((record, index) => [record.id, labelledValues[index]]))).toEqual(
    Object.fromEntries(activeRecords.map(([recordId, record]) => [recordId, record.values])),
  );
  expect(await listDeletedRecordKeys(context, id)).toHaveLength(modelRecords.length - activeRecords.length);
  expect(invalidEntries).toEqual([]);
}

async function expectAppToMatch(context: TestContext, model: Model) {
  const summaries = await listLibraries(context);
  expect(summaries.map(({ library }) => library.id).sort()).toEqual(Object.keys(model.libraries).sort());
  for (const [id, library] of Object.entries(model.libraries))
    await expectLibraryToMatch(context, id, library);
}

test(
  'any sequence of user actions leaves the same data as the model',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
        const context = await createTestContext();
        const model: Model = { libraries: {}, backup: null };
        for (const { actionName, seed } of [
          ...OPENING_ACTIONS.map((actionName, seed) => ({ actionName, seed })),
          ...steps,
        ]) {
          context.platform.clock.advance(1000);
          await MODEL_ACTIONS[actionName]({ context, model, seed });
          await expectAppToMatch(context, model);
        }

        for (const [id, library] of Object.entries(model.libraries))
          await unlockModelLibrary(context, id, library);
        await expectAppToMatch(context, model);
      }),
      getPropertyOptions(25),
    ),
  TIMEOUT_MS,
);
