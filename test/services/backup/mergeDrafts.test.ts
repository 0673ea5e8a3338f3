import { saveDraft } from '@/services/drafts';
import { applyFieldChanges } from '@/services/fieldChanges';

import { createBackupText, mergeContents, restoreOnNewPhone } from '../../support/backups';
import { createTestContext, createTestLibrary, saveTestRecord } from '../../support/builders';
import { buildDraft, listDrafts } from '../../support/drafts';
import { editFields } from '../../support/libraryForms';

test('does not count a dropped invalid input as a change, which would clear the saved value', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Name: 'number' } });
  const record = await saveTestRecord(context, library, { Name: 70 });
  const otherPhone = await restoreOnNewPhone(await createBackupText(context));
  await applyFieldChanges(otherPhone, library.id, editFields(library, { Name: { type: 'text' } }));
  const invalidInputs = { [library.getField('Name').id]: '7o' };
  await saveDraft(context, { ...buildDraft(library, ''), recordId: record.id, values: {}, invalidInputs });

  await mergeContents(context, await createBackupText(otherPhone));

  const [draft] = await listDrafts(context, library);
  expect(draft?.changedFieldIds).toEqual([]);
});
