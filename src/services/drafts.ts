import {
  addPhotoToDraft,
  type DraftKey,
  type EditorDraft,
  hasDraftChanges,
  listUnreceivedPhotos,
} from '@/domain/recordDraft';
import type { Tables } from '@/repositories/tables';
import type { DisplayRecord } from '@/types/record';

import { loadUnlockedLibrary, readLibrary, runWrite } from './access';
import type { ServiceContext } from './context';
import { getPhotoPath } from './photoFiles';
import { addPhotoUris } from './recordQueries';

export interface EditorSource {
  /** Null for a new record. */
  record: DisplayRecord | null;
  draft: EditorDraft | null;
  /** Image URIs of the record's attachments and the draft's new photos, by id. */
  photoUris: Record<string, string>;
}

/** Returns null when `recordId` names a record that does not exist or is deleted. */
export function getEditorSource(
  context: ServiceContext,
  { libraryId, recordId }: DraftKey,
): Promise<EditorSource | null> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const records = recordId === null ? [] : await tables.records.getByIds(storedLibrary, [recordId]);
    const [record = null] = await addPhotoUris(context, tables, storedLibrary, records);
    if (recordId !== null && record?.deletedAt !== null) return null;

    const draft = await tables.drafts.get(libraryId, recordId);
    const photoUris = { ...record?.photoUris };
    for (const { id, fileName } of draft?.newPhotos ?? []) {
      photoUris[id] = await context.platform.files.getUri(getPhotoPath(context, fileName));
    }
    return { record, draft, photoUris };
  });
}

/** Stores `draft` inside the caller's transaction, or deletes it when it has no change and awaits no photo. */
export function storeDraft(tables: Tables, draft: EditorDraft): Promise<void> {
  return hasDraftChanges(draft) || draft.pendingPhotoFieldId !== undefined
    ? tables.drafts.save(draft)
    : tables.drafts.delete(draft.libraryId, draft.recordId);
}

/**
 * Checks no lock, since the editor saves its draft while a relock unmounts it.
 * Keeps the stored draft's pending picker call, and the photos that the editor has not received yet.
 */
export function saveDraft(context: ServiceContext, draft: EditorDraft): Promise<void> {
  return runWrite(context, async (tables) => {
    const storedDraft = await tables.drafts.get(draft.libraryId, draft.recordId);
    const unreceivedPhotos = storedDraft ? listUnreceivedPhotos(storedDraft, draft.newPhotos) : [];
    await storeDraft(tables, {
      ...unreceivedPhotos.reduce(addPhotoToDraft, draft),
      pendingPhotoFieldId: draft.pendingPhotoFieldId ?? storedDraft?.pendingPhotoFieldId,
    });
  });
}

export function discardDraft(context: ServiceContext, { libraryId, recordId }: DraftKey): Promise<void> {
  return runWrite(context, async (tables) => {
    await loadUnlockedLibrary(context, tables, libraryId);
    await tables.drafts.delete(libraryId, recordId);
  });
}
