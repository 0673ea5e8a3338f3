import { BYTE_ORDER_MARK } from '@/domain/csv/cellText';
import { MAX_CSV_BYTE_COUNT } from '@/domain/csv/limits';
import { type CsvFile, parseCsvRows } from '@/domain/csv/rows';
import type { Steps } from '@/domain/csv/steps';
import { UserFacingError } from '@/domain/errors';
import type { Bytes } from '@/platform/fileSystem';
import type { PickedDocument } from '@/platform/pickers';
import { formatFileSize } from '@/utils/phrases';

import type { ServiceContext } from '../context';
import { getPhaseControl, reportProgress, type TaskControl } from '../task';
import { createTemporaryPath, deleteTemporaryFile } from '../temporaryFiles';
import { runSteps } from './runSteps';

const DECODED_CHUNK_BYTE_COUNT = 65_536;

const NOT_CSV_MESSAGE =
  'It isn’t a CSV file in UTF-8. In Excel, choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export or download it as CSV.';

function assertWithinSizeLimit(byteCount: number | null): void {
  if (byteCount === null || byteCount <= MAX_CSV_BYTE_COUNT) return;
  throw new UserFacingError(
    `It is larger than ${formatFileSize(MAX_CSV_BYTE_COUNT)}, the most that Fieldkeep imports at a time. Split it and import each part.`,
  );
}

/** The copy may hold passwords, so it is deleted as soon as it has been read. */
async function readDocument(context: ServiceContext, document: PickedDocument): Promise<Bytes> {
  const { files } = context.platform;
  const path = createTemporaryPath(context, 'import.csv');
  try {
    await document.copyTo(path);
    assertWithinSizeLimit(await files.getSize(path));
    return await files.read(path);
  } finally {
    await deleteTemporaryFile(context, path);
  }
}

/** The phone's decoder is written in JavaScript, so it is given one chunk a step. */
function* decodeUtf8(bytes: Bytes): Steps<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODED_CHUNK_BYTE_COUNT) {
    const end = start + DECODED_CHUNK_BYTE_COUNT;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      throw new UserFacingError(NOT_CSV_MESSAGE);
    }
    yield start / bytes.length;
  }
  // Binary and UTF-16 files can be valid UTF-8, but no header holds a NUL character.
  if (chunks[0]?.split('\n', 1)[0]?.includes('\0')) throw new UserFacingError(NOT_CSV_MESSAGE);
  return chunks.join('');
}

/** Reads a picked document into rows. A file that cannot be imported rejects with a `UserFacingError`. */
export async function readCsvFile(
  context: ServiceContext,
  document: PickedDocument,
  control: TaskControl = {},
): Promise<CsvFile> {
  assertWithinSizeLimit(document.byteCount);
  reportProgress(control, 0, 1);
  const bytes = await readDocument(context, document);
  const text = await runSteps(context, decodeUtf8(bytes), getPhaseControl(control, 0, 0.5));
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  const steps = parseCsvRows(hasByteOrderMark ? text.slice(1) : text);
  const rows = await runSteps(context, steps, getPhaseControl(control, 0.5, 1));
  if (!rows.some(({ cells }) => cells.some((cell) => cell.trim() !== ''))) {
    throw new UserFacingError(
      'It is empty. Choose a file that has a row of headers and a row for each entry.',
    );
  }
  return { name: document.name, hasByteOrderMark, rows };
}
