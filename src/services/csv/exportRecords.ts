import { formatCsvHeader, formatCsvRecords, listExportedFields } from '@/domain/csv/exportText';
import { buildExportFileName } from '@/domain/csv/fileNames';
import { UserFacingError } from '@/domain/errors';
import { ALL_RECORDS } from '@/domain/filters';
import { toDayValue } from '@/domain/values/dates';
import type { FilePath } from '@/platform/fileSystem';
import { RECORD_BATCH_SIZE } from '@/repositories/sql';
import type { RecordQuery } from '@/types/viewState';
import { splitIntoBatches } from '@/utils/collections';

import { readLibrary } from '../access';
import type { ServiceContext } from '../context';
import { getLibrary } from '../libraries';
import { createProgressCounter, reportProgress, type TaskControl } from '../task';
import {
  createTemporaryPath,
  deleteTemporaryFile,
  type FileDestination,
  sendTemporaryFile,
} from '../temporaryFiles';

export interface ExportOptions {
  /** The records to export and their order; the whole library when it is absent. */
  query?: RecordQuery;
  includesSecrets: boolean;
}

const CSV_MIME_TYPE = 'text/csv';
const WHOLE_LIBRARY: RecordQuery = { ...ALL_RECORDS, sortFieldId: null, sortDir: 'asc' };

function writeRecords(
  context: ServiceContext,
  libraryId: string,
  path: FilePath,
  { query = WHOLE_LIBRARY, includesSecrets }: ExportOptions,
  control: TaskControl,
): Promise<void> {
  const { files, locale } = context.platform;
  return readLibrary(context, libraryId, async (tables, storedLibrary) => {
    const fields = listExportedFields(storedLibrary.fields, includesSecrets);
    if (fields.length === 0) throw new UserFacingError('This library has no fields that can be exported.');
    const keys = await tables.recordQueries.listKeys(storedLibrary, query, locale.languageTag);
    // A spreadsheet grows downwards, so without a sort the oldest record comes first.
    if (query.sortFieldId === null) keys.reverse();

    const addProgress = createProgressCounter(context, control, keys.length);
    const encoder = new TextEncoder();
    const writer = await files.openWriter(path);
    try {
      await writer.write(encoder.encode(formatCsvHeader(fields)));
      for (const batch of splitIntoBatches(keys, RECORD_BATCH_SIZE)) {
        const records = await tables.records.getByKeys(storedLibrary, batch);
        const valuesByKey = new Map(records.map((record) => [record.key, record.values]));
        const text = formatCsvRecords(
          fields,
          batch.map((key) => valuesByKey.get(key) ?? {}),
        );
        await writer.write(encoder.encode(text));
        await addProgress(batch.length);
      }
    } finally {
      await writer.close();
    }
  });
}

/** Writes a snapshot of a library's records to a temporary file. A failure or cancellation leaves no file. */
export async function writeCsvFile(
  context: ServiceContext,
  libraryId: string,
  options: ExportOptions,
  control: TaskControl = {},
): Promise<FilePath> {
  const { clock } = context.platform;
  const { name } = await getLibrary(context, libraryId);
  const path = createTemporaryPath(context, buildExportFileName(name, toDayValue(clock.getTimeMs())));
  reportProgress(control, 0, 1);
  try {
    await writeRecords(context, libraryId, path, options, control);
    reportProgress(control, 1, 1);
    return path;
  } catch (error) {
    await deleteTemporaryFile(context, path);
    throw error;
  }
}

/** Passes a file from `writeCsvFile` to the system. Returns false when the user cancels. */
export function sendCsvFile(
  context: ServiceContext,
  path: FilePath,
  destination: FileDestination,
): Promise<boolean> {
  return sendTemporaryFile(context, path, CSV_MIME_TYPE, destination);
}
