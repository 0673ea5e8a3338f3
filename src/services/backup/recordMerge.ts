import {
  type FieldMapping,
  haveEqualValues,
  isFileCopyNewer,
  type MergedValues,
  mergeValues,
} from '@/domain/backup/mergeRecords';
import { RECORD_BATCH_SIZE, type StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Locale } from '@/types/locale';
import type { Attachment, LibraryRecord, RecordKey, StoredRecord } from '@/types/record';
import { splitIntoBatches } from '@/utils/collections';

import type { ProgressCounter } from '../task';
import { forEachStagedBatch, type StagedLibrary } from './stagedRecords';

/** The two copies of one library, inside a read or a transaction. */
export interface LibraryMerge {
  tables: Tables;
  phone: StoredLibrary;
  file: StagedLibrary;
  locale: Locale;
  addProgress: ProgressCounter;
}

export interface MergedRecord extends Omit<MergedValues, 'values'> {
  record: LibraryRecord;
  phoneRecord: StoredRecord | undefined;
  /** A soft-deleted record that the file brings back is `added`. One that the file lacks is `phoneOnly`. */
  status: 'added' | 'updated' | 'unchanged' | 'phoneOnly';
}

function mergeFileRecord(
  mappings: readonly FieldMapping[],
  fileRecord: LibraryRecord,
  phoneRecord: StoredRecord | undefined,
  locale: Locale,
): MergedRecord {
  const isFileNewer = !phoneRecord || isFileCopyNewer(phoneRecord, fileRecord);
  const copies = { phone: phoneRecord?.values, file: fileRecord.values };
  const isTie = phoneRecord?.updatedAt === fileRecord.updatedAt;
  const { values, ...counts } = mergeValues(mappings, copies, isFileNewer ? 'file' : 'phone', locale, isTie);
  const record = { ...(isFileNewer ? fileRecord : phoneRecord), values };
  if (phoneRecord?.deletedAt !== null) return { ...counts, record, phoneRecord, status: 'added' };
  const isUnchanged = !isFileNewer && haveEqualValues(mappings, values, phoneRecord.values);
  return { ...counts, record, phoneRecord, status: isUnchanged ? 'unchanged' : 'updated' };
}

/**
 * Calls `visitBatch` with each record as the merge leaves it, and with the file's attachments for the batch.
 * Records that only the phone has are visited when the file redefines their fields. It writes nothing itself.
 */
export async function forEachMergedBatch(
  { tables, phone, file, locale, addProgress }: LibraryMerge,
  mappings: readonly FieldMapping[],
  visitBatch: (mergedRecords: MergedRecord[], fileAttachments: Attachment[]) => Promise<void> | void,
): Promise<void> {
  const isFileSchemaNewer = isFileCopyNewer(phone.library, file.library);
  // These are listed first, since the visitor may insert records.
  const phoneOnlyKeys = new Set<RecordKey>();
  if (isFileSchemaNewer) {
    await tables.records.forEachBatch(phone, (records) =>
      records.forEach(({ key }) => phoneOnlyKeys.add(key)),
    );
  }

  await forEachStagedBatch(tables, file, async (fileRecords, fileAttachments) => {
    const recordIds = fileRecords.map((record) => record.id);
    const phoneRecords = await tables.records.getByIds(phone, recordIds);
    const phoneRecordsById = new Map(phoneRecords.map((record) => [record.id, record]));
    for (const { key } of phoneRecords) phoneOnlyKeys.delete(key);
    await visitBatch(
      fileRecords.map((record) => mergeFileRecord(mappings, record, phoneRecordsById.get(record.id), locale)),
      fileAttachments,
    );
    await addProgress(fileRecords.length);
  });

  for (const keys of splitIntoBatches([...phoneOnlyKeys], RECORD_BATCH_SIZE)) {
    const mergedRecords = (await tables.records.getByKeys(phone, keys)).map((phoneRecord): MergedRecord => {
      const { values, ...counts } = mergeValues(mappings, { phone: phoneRecord.values }, 'phone', locale);
      return { ...counts, record: { ...phoneRecord, values }, phoneRecord, status: 'phoneOnly' };
    });
    await visitBatch(mergedRecords, []);
    await addProgress(0);
  }
}
