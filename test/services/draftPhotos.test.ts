import { MAX_PHOTOS_PER_FIELD } from '@/constants/limits';
import type { PickedPhoto } from '@/platform/pickers';
import { type PhotoRequest, pickDraftPhotos, recoverPendingPhotos } from '@/services/draftPhotos';
import { discardDraft, saveDraft } from '@/services/drafts';

import { createTestContext, createTestLibrary } from '../support/builders';
import { buildDraft, listDrafts } from '../support/drafts';

const PHOTO = { uri: 'photo', width: 40, height: 30 };

async function createPhotoLibrary(photos: PickedPhoto[]) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, {
    fields: { Name: 'text', Cover: 'image', Photos: 'image' },
  });
  context.platform.photoPicker.nextResult = { status: 'picked', photos };
  const request: PhotoRequest = {
    draft: buildDraft(library, 'Typed'),
    fieldId: library.getField('Photos').id,
    source: 'gallery',
    onPhotoAdded: () => Promise.resolve(),
  };
  return { context, library, request, listFiles: () => context.platform.files.list(context.photoDirectory) };
}

test.each([
  [4096, 3072, 2048, 1536],
  [3072, 4096, 1536, 2048],
  [800, 600, 800, 600],
])('stores a photo of %d × %d px at %d × %d px', async (width, height, expectedWidth, expectedHeight) => {
  const { context, library, request } = await createPhotoLibrary([{ ...PHOTO, width, height }]);

  await pickDraftPhotos(context, request);

  const [draft] = await listDrafts(context, library);
  expect(draft?.newPhotos).toMatchObject([{ width: expectedWidth, height: expectedHeight }]);
});

test('skips photos beyond the limit of a field', async () => {
  const { context, request, listFiles } = await createPhotoLibrary(
    Array(MAX_PHOTOS_PER_FIELD + 2).fill(PHOTO),
  );

  const { skippedCount } = await pickDraftPhotos(context, request);

  expect([skippedCount, (await listFiles()).length]).toEqual([2, MAX_PHOTOS_PER_FIELD]);
});

test('adds the remaining photos after an unreadable one', async () => {
  const { context, request, listFiles } = await createPhotoLibrary([PHOTO, PHOTO]);
  jest.spyOn(context.platform.photoPicker, 'saveAsJpeg').mockRejectedValueOnce(new Error('Decoding failed'));

  const { skippedCount } = await pickDraftPhotos(context, request);

  expect([skippedCount, (await listFiles()).length]).toEqual([1, 1]);
});

test('keeps a picked photo when the editor saves a draft that lacks it', async () => {
  const { context, library, request } = await createPhotoLibrary([PHOTO]);
  await pickDraftPhotos(context, request);

  await saveDraft(context, buildDraft(library, 'Typed more'));

  const [draft] = await listDrafts(context, library);
  expect(draft?.values[request.fieldId]).toHaveLength(1);
});

test('does not restore a photo that the editor removed', async () => {
  const { context, library, request } = await createPhotoLibrary([PHOTO]);
  await pickDraftPhotos(context, request);
  const [{ newPhotos } = request.draft] = await listDrafts(context, library);

  await saveDraft(context, { ...request.draft, newPhotos });

  const [draft] = await listDrafts(context, library);
  expect(draft?.values[request.fieldId]).toBeUndefined();
});

test('leaves no draft and no file when the draft is discarded during the import', async () => {
  const { context, library, request, listFiles } = await createPhotoLibrary([PHOTO, PHOTO]);

  await pickDraftPhotos(context, { ...request, onPhotoAdded: () => discardDraft(context, request.draft) });

  expect([await listDrafts(context, library), await listFiles()]).toEqual([[], []]);
});

test('leaves no draft when the picker of an unchanged form is cancelled', async () => {
  const { context, library, request } = await createPhotoLibrary([]);
  context.platform.photoPicker.nextResult = { status: 'cancelled' };

  await pickDraftPhotos(context, { ...request, draft: { ...request.draft, changedFieldIds: [] } });

  expect(await listDrafts(context, library)).toEqual([]);
});

test('recovers a pending photo into the library and field that opened the camera', async () => {
  const { context, library, request } = await createPhotoLibrary([]);
  await saveDraft(context, { ...request.draft, pendingPhotoFieldId: request.fieldId });
  await saveDraft(context, buildDraft(await createTestLibrary(context), 'Another draft'));
  context.platform.photoPicker.pendingPhotos = [PHOTO];

  await recoverPendingPhotos(context);

  const [draft] = await listDrafts(context, library);
  expect(draft?.values[request.fieldId]).toHaveLength(1);
});
