import type { Field } from '@/types/field';
import type { Photo, RecordDraft } from '@/types/record';

import { type InputValue, isKeyboardField, toInputValue } from './fieldInputs';
import { isImageField } from './fieldTypes';
import type { TextFormat } from './fieldTypes/definition';
import { isValidValue, toStringList } from './fieldValues';
import type { RecordInputs } from './recordForm';

/**
 * `newPhotos` only grows while a draft exists: a photo that the user removes leaves `values` alone.
 * A stored photo that the editor's `newPhotos` lacks is therefore one that the editor has not received yet.
 */
export interface EditorDraft extends RecordDraft {
  /** The fields that the user changed. Absent means every field. */
  changedFieldIds?: string[];
  /** The record's `updatedAt` when the editor opened it. */
  baseUpdatedAt?: string;
  /** The image field that an open photo picker adds to. */
  pendingPhotoFieldId?: string;
}

export type DraftKey = Pick<RecordDraft, 'libraryId' | 'recordId'>;

export interface FieldPhoto {
  fieldId: string;
  photo: Photo;
}

export function hasDraftChanges(draft: EditorDraft): boolean {
  return draft.changedFieldIds?.length !== 0;
}

/** Returns the photos in the values of `draft` that `receivedPhotos` lacks. */
export function listUnreceivedPhotos(draft: EditorDraft, receivedPhotos: readonly Photo[]): FieldPhoto[] {
  const receivedIds = new Set(receivedPhotos.map(({ id }) => id));
  return draft.newPhotos
    .filter((photo) => !receivedIds.has(photo.id))
    .flatMap((photo) => {
      const fieldId = Object.keys(draft.values).find((id) =>
        toStringList(draft.values[id]).includes(photo.id),
      );
      return fieldId === undefined ? [] : { fieldId, photo };
    });
}

export function addPhotoToDraft(draft: EditorDraft, { fieldId, photo }: FieldPhoto): EditorDraft {
  return {
    ...draft,
    values: { ...draft.values, [fieldId]: [...toStringList(draft.values[fieldId]), photo.id] },
    newPhotos: [...draft.newPhotos, photo],
    changedFieldIds: draft.changedFieldIds && [...new Set(draft.changedFieldIds).add(fieldId)],
  };
}

/** Removes the invalid inputs of `fieldIds`, so that a saved record displays its stored values for them again. */
export function removeInvalidInputs(draft: EditorDraft, fieldIds: readonly string[]): EditorDraft {
  const isRetained = (fieldId: string): boolean =>
    !(fieldIds.includes(fieldId) && fieldId in draft.invalidInputs);
  return {
    ...draft,
    invalidInputs: Object.fromEntries(Object.entries(draft.invalidInputs).filter(([id]) => isRetained(id))),
    changedFieldIds: draft.changedFieldIds?.filter(isRetained),
  };
}

interface DraftRestoration {
  draft: EditorDraft;
  fields: readonly Field[];
  /** The inputs without a draft: the record as saved now, or a new record's defaults. */
  baseInputs: RecordInputs;
  /** The record's attachments and the draft's new photos. */
  photoIds: readonly string[];
  format: TextFormat;
}

function restoreInput(field: Field, { draft, baseInputs, photoIds, format }: DraftRestoration): InputValue {
  const invalidInput = draft.invalidInputs[field.id];
  if (invalidInput !== undefined && isKeyboardField(field)) return invalidInput;
  const value = draft.values[field.id];
  if (value !== undefined && !isValidValue(field, value)) return baseInputs[field.id];
  if (isImageField(field)) return toStringList(value).filter((id) => photoIds.includes(id));
  return toInputValue(field, value, format);
}

/** A saved record takes only the fields that the draft changed, so a later change to another field survives. */
export function restoreDraftInputs(restoration: DraftRestoration): RecordInputs {
  const { draft, fields, baseInputs } = restoration;
  if (!hasDraftChanges(draft)) return baseInputs;
  const restoredFields = fields.filter(
    ({ id }) => draft.recordId === null || (draft.changedFieldIds?.includes(id) ?? true),
  );
  return {
    ...baseInputs,
    ...Object.fromEntries(restoredFields.map((field) => [field.id, restoreInput(field, restoration)])),
  };
}
