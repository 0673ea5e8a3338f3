import {
  type FieldMapping,
  haveEqualValues,
  isFileCopyNewer,
  mapFields,
  mergeValues,
} from '@/domain/backup/mergeRecords';
import { isImageField } from '@/domain/fieldTypes';
import { listAttachmentIds, setValue, toStringList } from '@/domain/fieldValues';
import { removeInvalidInputs } from '@/domain/recordDraft';
import { normalizeLibraryViews, normalizeViewState } from '@/domain/viewState';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';
import type { Attachment, LibraryRecord } from '@/types/record';

import { hasPassword } from '../locks/lockSession';
import { forEachMergedBatch, type LibraryMerge, type MergedRecord } from './recordMerge';

/** The phone keeps its order and any lock that it has. A library without one takes the file's. */
function mergeLibraries(phoneLibrary: Library, fileLibrary: Library): Library {
  const newerLibrary = isFileCopyNewer(phoneLibrary, fileLibrary) ? fileLibrary : phoneLibrary;
  const { lockHash, lockSalt } = hasPassword(phoneLibrary) ? phoneLibrary : fileLibrary;
  return { ...newerLibrary, sortOrder: phoneLibrary.sortOrder, lockHash, lockSalt };
}

function isRetyped({ phone, merged }: FieldMapping): boolean {
  return phone !== undefined && phone.type !== merged.type;
}

function hasChanged(mappings: readonly FieldMapping[], { record, phoneRecord }: MergedRecord): boolean {
  return (
    phoneRecord?.updatedAt !== record.updatedAt ||
    !haveEqualValues(mappings, record.values, phoneRecord.values)
  );
}

/** Saves records, and gives each exactly the attachments that its values reference. */
async function saveRecords(
  tables: Tables,
  storedLibrary: StoredLibrary,
  records: LibraryRecord[],
  fileAttachments: Attachment[],
): Promise<void> {
  if (records.length === 0) return;
  await tables.records.save(storedLibrary, records);

  const recordIds = records.map((record) => record.id);
  const imageFields = storedLibrary.fields.filter(isImageField);
  const referencedIds = records.flatMap((record) => listAttachmentIds(imageFields, record.values));
  await tables.attachments.deleteUnused(recordIds, referencedIds);
  const missingIds = new Set(referencedIds);
  for (const { id } of await tables.attachments.listForRecords(recordIds)) missingIds.delete(id);
  await tables.attachments.insert(fileAttachments.filter(({ id }) => missingIds.has(id)));
}

/** Keeps each draft, in the merged field types and without the photos that its record has lost. */
async function convertDrafts(
  { tables, phone, locale }: LibraryMerge,
  mappings: readonly FieldMapping[],
): Promise<void> {
  const imageFields = mappings.map(({ merged }) => merged).filter(isImageField);
  const retypedIds = mappings.filter(isRetyped).map(({ merged }) => merged.id);
  for (const draft of await tables.drafts.list(phone.library.id)) {
    const recordIds = draft.recordId === null ? [] : [draft.recordId];
    const attachments = await tables.attachments.listForRecords(recordIds);
    const availableIds = new Set([...attachments, ...draft.newPhotos].map((photo) => photo.id));
    const [savedRecord] = await tables.records.getByIds(phone, recordIds);
    // The draft predates the fields that the file added, so saving it must not clear their merged values.
    const savedMappings = mappings.map((mapping) => ({ ...mapping, file: mapping.merged }));
    let { values } = mergeValues(
      savedMappings,
      { phone: draft.values, file: savedRecord?.values },
      'phone',
      locale,
    );
    for (const { id } of imageFields) {
      const photoIds = toStringList(values[id]).filter((photoId) => availableIds.has(photoId));
      values = setValue(values, id, photoIds);
    }
    await tables.drafts.save({ ...removeInvalidInputs(draft, retypedIds), values });
  }
}

/** Writes the merge of one library with the `fields` of its plan, inside the caller's transaction. */
export async function applyLibraryMerge(merge: LibraryMerge, fields: Field[]): Promise<void> {
  const { tables, phone, file } = merge;
  const library = normalizeLibraryViews(mergeLibraries(phone.library, file.library), fields);
  const storedLibrary = await tables.libraries.save(library, fields);
  const mappings = mapFields(fields, { phone: phone.fields, file: file.fields });
  // A field's type decides its search text, so records are saved again even when their values are equal.
  const hasRetypedField = mappings.some(isRetyped);

  await forEachMergedBatch(merge, mappings, async (mergedRecords, fileAttachments) => {
    const changedRecords = mergedRecords
      .filter((mergedRecord) => hasRetypedField || hasChanged(mappings, mergedRecord))
      .map(({ record }) => record);
    await saveRecords(tables, storedLibrary, changedRecords, fileAttachments);
    const returningKeys = mergedRecords.flatMap(({ status, phoneRecord }) =>
      status === 'added' && phoneRecord ? [phoneRecord.key] : [],
    );
    if (returningKeys.length > 0) await tables.records.setDeletedAt(storedLibrary, returningKeys, null);
  });

  await convertDrafts(merge, mappings);
  const viewState = await tables.viewStates.get(library.id);
  if (viewState) await tables.viewStates.save(library.id, normalizeViewState(viewState, fields));
}
