import { isImageField } from '@/domain/fieldTypes';
import type { StoredLibrary } from '@/repositories/sql';
import type { Tables } from '@/repositories/tables';
import type { DisplayRecord, RecordKey, StoredRecord } from '@/types/record';
import type { RecordCriteria, RecordQuery } from '@/types/viewState';

import { readLibrary } from './access';
import type { ServiceContext } from './context';
import { getPhotoPath } from './photoFiles';

/** The number of records that a list loads at a time. */
export const RECORD_PAGE_SIZE = 30;

export async function addPhotoUris(
  context: ServiceContext,
  tables: Tables,
  { fields }: StoredLibrary,
  records: readonly StoredRecord[],
): Promise<DisplayRecord[]> {
  const recordsById = new Map<string, DisplayRecord>(
    records.map((record) => [record.id, { ...record, photoUris: {} }]),
  );
  const attachments = fields.some(isImageField)
    ? await tables.attachments.listForRecords([...recordsById.keys()])
    : [];
  await Promise.all(
    attachments.map(async ({ id, recordId, fileName }) => {
      const uri = await context.platform.files.getUri(getPhotoPath(context, fileName));
      const record = recordsById.get(recordId);
      if (record) record.photoUris[id] = uri;
    }),
  );
  return [...recordsById.values()];
}

export function listRecordKeys(
  context: ServiceContext,
  libraryId: string,
  query: RecordQuery,
): Promise<RecordKey[]> {
  return readLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.recordQueries.listKeys(storedLibrary, query, context.platform.locale.languageTag),
  );
}

export function countRecords(
  context: ServiceContext,
  libraryId: string,
  criteria: RecordCriteria,
): Promise<number> {
  return readLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.recordQueries.count(storedLibrary, criteria),
  );
}

export function isRecordMatching(
  context: ServiceContext,
  libraryId: string,
  recordId: string,
  criteria: RecordCriteria,
): Promise<boolean> {
  return readLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.recordQueries.hasMatch(storedLibrary, criteria, recordId),
  );
}

/** Returns the records that exist, in the order of `keys`. */
export async function loadDisplayRecords(
  context: ServiceContext,
  tables: Tables,
  storedLibrary: StoredLibrary,
  keys: readonly RecordKey[],
): Promise<DisplayRecord[]> {
  const records = await tables.records.getByKeys(storedLibrary, keys);
  const recordsByKey = new Map(records.map((record) => [record.key, record]));
  const orderedRecords = keys.flatMap((key) => recordsByKey.get(key) ?? []);
  return addPhotoUris(context, tables, storedLibrary, orderedRecords);
}

export function getRecordsByKeys(
  context: ServiceContext,
  libraryId: string,
  keys: readonly RecordKey[],
): Promise<DisplayRecord[]> {
  return readLibrary(context, libraryId, (tables, storedLibrary) =>
    loadDisplayRecords(context, tables, storedLibrary, keys),
  );
}

/** Returns null for a record that does not exist or is deleted. */
export function getRecord(
  context: ServiceContext,
  libraryId: string,
  recordId: string,
): Promise<DisplayRecord | null> {
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const records = await tables.records.getByIds(storedLibrary, [recordId]);
    const [record] = await addPhotoUris(context, tables, storedLibrary, records);
    return record?.deletedAt === null ? record : null;
  });
}
