import { LibraryLockedError } from '@/domain/errors';
import { deleteRecords } from '@/services/deletedRecords';
import { discardDraft, getEditorSource, saveDraft } from '@/services/drafts';
import { createDraftWriter, DRAFT_WRITE_DELAY_MS } from '@/services/draftWriter';

import { createTestContext, createTestLibrary, listRecords, saveTestRecord } from '../support/builders';
import { buildDraft, listDrafts } from '../support/drafts';

async function createWriter() {
  const context = await createTestContext();
  const library = await createTestLibrary(context);
  const onError = jest.fn();
  return { context, library, onError, writer: createDraftWriter(context, onError) };
}

test('saves a draft while the library is locked', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { password: 'abcd' });

  await saveDraft(context, buildDraft(library, 'Typed'));

  expect(await listDrafts(context, library)).toEqual([buildDraft(library, 'Typed')]);
});

test('rejects reading a draft while the library is locked', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { password: 'abcd' });

  const source = getEditorSource(context, { libraryId: library.id, recordId: null });

  await expect(source).rejects.toThrow(LibraryLockedError);
});

test('returns no source for a deleted record', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { records: [{ Name: 'Deleted' }] });
  const [record] = await listRecords(context, library.id);
  await deleteRecords(context, library.id, [record!.key]);

  expect(await getEditorSource(context, { libraryId: library.id, recordId: record!.id })).toBeNull();
});

test('deletes a draft whose changes were all reverted', async () => {
  const { context, library } = await createWriter();
  await saveDraft(context, buildDraft(library, 'Typed'));

  await saveDraft(context, { ...buildDraft(library, ''), changedFieldIds: [] });

  expect(await listDrafts(context, library)).toEqual([]);
});

test('writes the latest draft within the delay during continuous typing', async () => {
  const { context, library, writer } = await createWriter();

  for (const name of ['T', 'Ty']) {
    writer.schedule(() => buildDraft(library, name));
    context.platform.clock.advance(DRAFT_WRITE_DELAY_MS / 2);
  }

  expect(await listDrafts(context, library)).toEqual([buildDraft(library, 'Ty')]);
});

test('writes no draft when the delay ends during a save', async () => {
  const { context, library, writer } = await createWriter();
  writer.schedule(() => buildDraft(library, 'Typed'));

  const save = writer.closeWith(() => saveTestRecord(context, library, { Name: 'Typed' }));
  context.platform.clock.advance(DRAFT_WRITE_DELAY_MS);
  await save;

  expect(await listDrafts(context, library)).toEqual([]);
});

test('writes no draft on a flush after a discard', async () => {
  const { context, library, writer } = await createWriter();
  writer.schedule(() => buildDraft(library, 'Typed'));

  await writer.closeWith(() => discardDraft(context, { libraryId: library.id, recordId: null }));
  writer.flush();

  expect(await listDrafts(context, library)).toEqual([]);
});

test('writes the draft when the save fails', async () => {
  const { context, library, writer } = await createWriter();
  writer.schedule(() => buildDraft(library, 'Typed'));

  await expect(writer.closeWith(() => Promise.reject(new LibraryLockedError(library.id)))).rejects.toThrow();

  expect(await listDrafts(context, library)).toEqual([buildDraft(library, 'Typed')]);
});

test('reports consecutive failed writes once', async () => {
  const { context, library, writer, onError } = await createWriter();
  context.platform.faults.failMatching(/INTO drafts/);

  for (const name of ['T', 'Ty']) {
    writer.schedule(() => buildDraft(library, name));
    writer.flush();
    await listDrafts(context, library);
  }

  expect(onError).toHaveBeenCalledTimes(1);
});

test('rejects discarding a draft while the library is locked', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { password: 'abcd' });

  const discard = discardDraft(context, { libraryId: library.id, recordId: null });

  await expect(discard).rejects.toThrow(LibraryLockedError);
});
