import { normalizeDateTimeValue } from '@/domain/backup/timestamps';
import { isImageField } from '@/domain/fieldTypes';
import type { StagedSchema } from '@/repositories/stagingTable';
import type { Tables } from '@/repositories/tables';
import type { Attachment, LibraryRecord } from '@/types/record';

/** A library of a validated backup. While it is encrypted it has no fields, and its counts are 0. */
export interface StagedLibrary extends StagedSchema {
  recordCount: number;
  attachmentCount: number;
}

/** Calls `visitBatch` with the library's staged records, in their stored form, and with their attachments. */
export function forEachStagedBatch(
  tables: Tables,
  schema: StagedSchema,
  visitBatch: (records: LibraryRecord[], attachments: Attachment[]) => Promise<void>,
): Promise<void> {
  const dateTimeFields = schema.fields.filter((field) => field.type === 'dateTime');
  const hasImageField = schema.fields.some(isImageField);
  return tables.staging.forEachBatch(schema, async (records) => {
    for (const { id: fieldId } of dateTimeFields) {
      for (const { values } of records) {
        const value = values[fieldId];
        if (typeof value === 'string') values[fieldId] = normalizeDateTimeValue(value);
      }
    }
    const recordIds = records.map((record) => record.id);
    await visitBatch(
      records,
      hasImageField ? await tables.staging.listAttachments(schema.stagingKey, recordIds) : [],
    );
  });
}

export function countStagedRecords(stagedLibraries: readonly StagedLibrary[]): number {
  return stagedLibraries.reduce((sum, { recordCount }) => sum + recordCount, 0);
}

export function countStagedAttachments(stagedLibraries: readonly StagedLibrary[]): number {
  return stagedLibraries.reduce((sum, { attachmentCount }) => sum + attachmentCount, 0);
}
