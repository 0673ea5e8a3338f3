import { getRetentionStart } from '@/domain/retention';
import type { RecordKey } from '@/types/record';

import { readLibrary, writeLibrary } from './access';
import { getTimestamp, type ServiceContext } from './context';

/** Soft-deletes records. They keep their photos until they are purged. */
export function deleteRecords(
  context: ServiceContext,
  libraryId: string,
  keys: readonly RecordKey[],
): Promise<void> {
  return writeLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.records.setDeletedAt(storedLibrary, keys, getTimestamp(context)),
  );
}

export function restoreRecords(
  context: ServiceContext,
  libraryId: string,
  keys: readonly RecordKey[],
): Promise<void> {
  return writeLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.records.setDeletedAt(storedLibrary, keys, null),
  );
}

export function purgeRecords(
  context: ServiceContext,
  libraryId: string,
  keys: readonly RecordKey[],
): Promise<void> {
  return writeLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.records.purge(storedLibrary, keys),
  );
}

/** Omits expired records, which are purged only at launch. */
export function listDeletedRecordKeys(context: ServiceContext, libraryId: string): Promise<RecordKey[]> {
  return readLibrary(context, libraryId, (tables, storedLibrary) =>
    tables.records.listDeletedKeys(storedLibrary, getRetentionStart(context.platform.clock.getTimeMs())),
  );
}
