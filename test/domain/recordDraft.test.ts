import { type EditorDraft, restoreDraftInputs } from '@/domain/recordDraft';
import type { RecordInputs } from '@/domain/recordForm';

import { ENGLISH } from '../fakes/locales';
import { buildField } from '../support/builders';

const FIELDS = [
  buildField('text'),
  buildField('number'),
  buildField('checkbox'),
  buildField('singleChoice', { options: ['Small'] }),
  buildField('image'),
];

function restoreInputs(changes: Partial<EditorDraft>, baseInputs: RecordInputs = {}) {
  const draft = {
    libraryId: 'library',
    recordId: 'record',
    values: {},
    invalidInputs: {},
    newPhotos: [],
    ...changes,
  };
  return restoreDraftInputs({ draft, fields: FIELDS, baseInputs, photoIds: ['existing'], format: ENGLISH });
}

test('keeps the saved value of a field that the draft did not change', () => {
  const inputs = restoreInputs({ values: { text: 'Draft' }, changedFieldIds: ['text'] }, { checkbox: true });

  expect(inputs).toEqual({ text: 'Draft', checkbox: true });
});

test('restores a field that the draft cleared', () => {
  expect(restoreInputs({ changedFieldIds: ['text'] }, { text: 'Saved' })).toEqual({ text: '' });
});

test('restores text that does not parse', () => {
  expect(restoreInputs({ invalidInputs: { number: '12..' } }).number).toBe('12..');
});

test('ignores a value that no longer fits its field', () => {
  const inputs = restoreInputs({ values: { singleChoice: 'Removed' } }, { singleChoice: 'Small' });

  expect(inputs.singleChoice).toBe('Small');
});

test('drops a photo that no longer exists', () => {
  expect(restoreInputs({ values: { image: ['deleted', 'existing'] } }).image).toEqual(['existing']);
});
