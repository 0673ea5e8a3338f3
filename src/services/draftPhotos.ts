import { MAX_PHOTO_DIMENSION, MAX_PHOTOS_PER_FIELD } from '@/constants/limits';
import { isStorageFullError } from '@/domain/errors';
import { toStringList } from '@/domain/fieldValues';
import { addPhotoToDraft, type DraftKey, type EditorDraft } from '@/domain/recordDraft';
import type { PhotoSource, PickedPhoto, PixelSize, ResizeTarget } from '@/platform/pickers';
import type { Library } from '@/types/library';

import { runWrite } from './access';
import { generateId, type ServiceContext } from './context';
import { saveDraft, storeDraft } from './drafts';
import { getLibrary } from './libraries';
import { runSystemDialog } from './locks/autoLock';
import { deletePhotoFiles, generatePhotoFileName, getPhotoPath, PHOTO_MIME_TYPE } from './photoFiles';

// Picked photos go to the stored draft, not to the editor, which a relock or Android can end during the call.

export interface PhotoRequest {
  /** The editor's current state. */
  draft: EditorDraft;
  fieldId: string;
  source: PhotoSource;
  /** Awaited after each photo has reached the stored draft. */
  onPhotoAdded: () => Promise<void>;
}

export interface PhotoOutcome {
  isDenied: boolean;
  /** Photos that could not be read, or that exceeded the field's limit. */
  skippedCount: number;
}

function getResizeTarget({ width, height }: PixelSize): ResizeTarget | null {
  if (Math.max(width, height) <= MAX_PHOTO_DIMENSION) return null;
  return width >= height ? { width: MAX_PHOTO_DIMENSION } : { height: MAX_PHOTO_DIMENSION };
}

function getRemainingPhotoCount(draft: EditorDraft, fieldId: string): number {
  return MAX_PHOTOS_PER_FIELD - toStringList(draft.values[fieldId]).length;
}

/** Returns false when the photo is unreadable, the field is full, or the draft was saved or discarded. */
async function importPhoto(
  context: ServiceContext,
  key: DraftKey,
  pickedPhoto: PickedPhoto,
): Promise<boolean> {
  const fileName = generatePhotoFileName(context);
  let isAdded = false;
  try {
    const { width, height } = await context.platform.photoPicker.saveAsJpeg(
      pickedPhoto,
      getResizeTarget(pickedPhoto),
      getPhotoPath(context, fileName),
    );
    const photo = { id: generateId(context), fileName, mimeType: PHOTO_MIME_TYPE, width, height };
    isAdded = await runWrite(context, async (tables) => {
      const draft = await tables.drafts.get(key.libraryId, key.recordId);
      const fieldId = draft?.pendingPhotoFieldId;
      if (!draft || fieldId === undefined || getRemainingPhotoCount(draft, fieldId) <= 0) return false;
      await tables.drafts.save(addPhotoToDraft(draft, { fieldId, photo }));
      return true;
    });
  } catch (error) {
    if (isStorageFullError(error)) throw error;
  } finally {
    if (!isAdded) await deletePhotoFiles(context, [fileName]);
  }
  return isAdded;
}

function endPhotoRequest(context: ServiceContext, { libraryId, recordId }: DraftKey): Promise<void> {
  return runWrite(context, async (tables) => {
    const draft = await tables.drafts.get(libraryId, recordId);
    if (draft) await storeDraft(tables, { ...draft, pendingPhotoFieldId: undefined });
  });
}

/** Saves the draft, opens the gallery or the camera, and adds the photos to the stored draft one at a time. */
export async function pickDraftPhotos(context: ServiceContext, request: PhotoRequest): Promise<PhotoOutcome> {
  const { draft, fieldId, source, onPhotoAdded } = request;
  await saveDraft(context, { ...draft, pendingPhotoFieldId: fieldId });
  try {
    const result = await runSystemDialog(context, () =>
      context.platform.photoPicker.pickPhotos(source, getRemainingPhotoCount(draft, fieldId)),
    );
    let skippedCount = 0;
    for (const pickedPhoto of result.status === 'picked' ? result.photos : []) {
      if (await importPhoto(context, draft, pickedPhoto)) await onPhotoAdded();
      else skippedCount += 1;
    }
    return { isDenied: result.status === 'denied', skippedCount };
  } finally {
    await endPhotoRequest(context, draft);
  }
}

/**
 * Completes a picker call during which Android killed the app. Call it once at launch.
 * Returns the library whose draft received a photo, or null.
 */
export async function recoverPendingPhotos(context: ServiceContext): Promise<Library | null> {
  const drafts = await context.repository.read((tables) => tables.drafts.listAwaitingPhotos());
  const [latestDraft] = drafts;
  if (!latestDraft) return null;

  const pickedPhotos = await context.platform.photoPicker.getPendingPhotos();
  let addedCount = 0;
  for (const pickedPhoto of pickedPhotos) {
    if (await importPhoto(context, latestDraft, pickedPhoto)) addedCount += 1;
  }
  for (const draft of drafts) await endPhotoRequest(context, draft);
  if (pickedPhotos.length === 0) return null;
  if (addedCount === 0) throw new Error(`No pending photo was imported: photoCount=${pickedPhotos.length}`);
  context.changes.emit(latestDraft.libraryId);
  return getLibrary(context, latestDraft.libraryId);
}
