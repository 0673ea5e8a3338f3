import { isImageField } from '@/domain/fieldTypes';
import { toStringList } from '@/domain/fieldValues';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { Attachment, LibraryRecord } from '@/types/record';

import { generateId, type ServiceContext } from './context';

/**
 * Inserts `records` into `target` under new record and attachment ids, and returns the copies.
 * Each record keeps its source's `id`, and has its `values` keyed by the target's field ids.
 */
export async function insertRecordCopies(
  context: ServiceContext,
  tables: Tables,
  target: StoredLibrary,
  records: readonly LibraryRecord[],
): Promise<LibraryRecord[]> {
  const imageFields = target.fields.filter(isImageField);
  const sourceAttachments =
    imageFields.length > 0 ? await tables.attachments.listForRecords(records.map(({ id }) => id)) : [];
  const sourcesById = new Map(sourceAttachments.map((attachment) => [attachment.id, attachment]));
  const attachments: Attachment[] = [];

  function copyAttachment(sourceId: string, recordId: string): string {
    const source = sourcesById.get(sourceId);
    if (!source) throw new Error(`Attachment not found: attachmentId=${sourceId}`);
    const id = generateId(context);
    attachments.push({ ...source, id, recordId });
    return id;
  }

  const copies = records.map(({ values: sourceValues, createdAt, updatedAt }) => {
    const id = generateId(context);
    const values = imageFields.length > 0 ? { ...sourceValues } : sourceValues;
    for (const field of imageFields) {
      const attachmentIds = toStringList(values[field.id]).map((sourceId) => copyAttachment(sourceId, id));
      if (attachmentIds.length > 0) values[field.id] = attachmentIds;
    }
    return { id, libraryId: target.library.id, values, createdAt, updatedAt };
  });
  await tables.records.save(target, copies);
  await tables.attachments.insert(attachments);
  return copies;
}
