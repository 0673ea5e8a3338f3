import { isImageField } from '@/domain/fieldTypes';
import { listAttachmentIds, setValue, toStringList } from '@/domain/fieldValues';
import type { Bytes } from '@/platform/fileSystem';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Field } from '@/types/field';
import type { Attachment, LibraryRecord } from '@/types/record';

import type { ServiceContext } from '../context';
import { getPhotoPath } from '../photoFiles';
import type { ProgressCounter } from '../task';

/** The progress of one photo or chunk, in records: writing it takes about as long as 500 of them. */
export const FILE_PROGRESS_WEIGHT = 500;

/** The state of one backup while it is written. */
export interface BackupExport {
  context: ServiceContext;
  tables: Tables;
  addProgress: ProgressCounter;
  recordCount: number;
  missingPhotoCount: number;
}

function removePhotos(record: LibraryRecord, imageFields: Field[], missingIds: Set<string>): LibraryRecord {
  let { values } = record;
  for (const field of imageFields) {
    const photoIds = toStringList(values[field.id]).filter((id) => !missingIds.has(id));
    values = setValue(values, field.id, photoIds);
  }
  return { ...record, values };
}

/** Returns the attachments of `records` whose files exist, and the ids of the other photos in their values. */
async function locatePhotos(
  { context, tables }: BackupExport,
  imageFields: Field[],
  records: LibraryRecord[],
): Promise<{ attachments: Attachment[]; missingIds: Set<string> }> {
  const missingIds = new Set(records.flatMap((record) => listAttachmentIds(imageFields, record.values)));
  const attachments: Attachment[] = [];
  if (missingIds.size === 0) return { attachments, missingIds };

  for (const attachment of await tables.attachments.listForRecords(records.map((record) => record.id))) {
    const byteCount = await context.platform.files.getSize(getPhotoPath(context, attachment.fileName));
    if (byteCount !== null && missingIds.delete(attachment.id)) attachments.push(attachment);
  }
  return { attachments, missingIds };
}

/** Passes a library's records to `writeBatch` in key order, and returns the attachments that they reference. */
export async function exportRecords(
  backupExport: BackupExport,
  storedLibrary: StoredLibrary,
  writeBatch: (records: LibraryRecord[]) => Promise<void>,
): Promise<Attachment[]> {
  const imageFields = storedLibrary.fields.filter(isImageField);
  const libraryAttachments: Attachment[] = [];
  await backupExport.tables.records.forEachBatch(storedLibrary, async (storedRecords) => {
    const records = storedRecords
      .filter((record) => record.deletedAt === null)
      .map(({ id, libraryId, values, createdAt, updatedAt }) => ({
        id,
        libraryId,
        values,
        createdAt,
        updatedAt,
      }));
    const { attachments, missingIds } = await locatePhotos(backupExport, imageFields, records);
    await writeBatch(
      missingIds.size === 0
        ? records
        : records.map((record) => removePhotos(record, imageFields, missingIds)),
    );
    for (const attachment of attachments) libraryAttachments.push(attachment);
    backupExport.recordCount += records.length;
    backupExport.missingPhotoCount += missingIds.size;
    await backupExport.addProgress(records.length);
  });
  return libraryAttachments;
}

export async function readPhotoBytes(
  { context, addProgress }: BackupExport,
  attachment: Attachment,
): Promise<Bytes> {
  await addProgress(FILE_PROGRESS_WEIGHT);
  return context.platform.files.read(getPhotoPath(context, attachment.fileName));
}
