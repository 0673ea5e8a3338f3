import { UserFacingError } from '@/domain/errors';
import type { Bytes } from '@/platform/fileSystem';
import type { StoredLibrary } from '@/repositories/sql';
import type { BackupAttachment, EncryptedChunk, StoredChunk } from '@/types/backup';
import type { Field } from '@/types/field';
import type { Library } from '@/types/library';
import type { LibraryRecord } from '@/types/record';

import { getPhotoPath } from '../photoFiles';
import { computeSha256, createChunkCipher } from './chunkCipher';
import { type BackupExport, exportRecords, FILE_PROGRESS_WEIGHT, readPhotoBytes } from './libraryExport';

/** A chunk of several records is split above this size, so that long values cannot exceed the reader's limit. */
const MAX_RECORD_CHUNK_BYTE_COUNT = 2_000_000;

type ChunkWriter = (chunk: Omit<EncryptedChunk, 'ciphertext'>, ciphertext: Bytes) => Promise<void>;

interface ChunkContents {
  fields?: Field[];
  records?: LibraryRecord[];
  attachments?: BackupAttachment[];
}

function encodePlaintext({ fields = [], records = [], attachments = [] }: ChunkContents): Bytes {
  return new TextEncoder().encode(JSON.stringify({ fields, records, attachments }));
}

function encodeRecordPlaintexts(records: LibraryRecord[]): Bytes[] {
  if (records.length === 0) return [];
  const plaintext = encodePlaintext({ records });
  if (plaintext.length <= MAX_RECORD_CHUNK_BYTE_COUNT || records.length === 1) return [plaintext];
  const middle = Math.ceil(records.length / 2);
  return [records.slice(0, middle), records.slice(middle)].flatMap(encodeRecordPlaintexts);
}

async function copyPendingChunks(
  { context, addProgress }: BackupExport,
  library: Library,
  chunks: StoredChunk[],
  writeChunk: ChunkWriter,
): Promise<void> {
  const { platform } = context;
  for (const { fileName, ...chunk } of chunks) {
    const ciphertext = await platform.files.read(getPhotoPath(context, fileName));
    if ((await computeSha256(platform, ciphertext)) !== chunk.sha256) {
      throw new UserFacingError(
        `“${library.name}” is damaged on this phone, so no backup was made. Delete it, then restore it again.`,
      );
    }
    await writeChunk(chunk, ciphertext);
    await addProgress(FILE_PROGRESS_WEIGHT);
  }
}

async function encryptContents(
  backupExport: BackupExport,
  storedLibrary: StoredLibrary,
  writeChunk: ChunkWriter,
): Promise<void> {
  const { platform } = backupExport.context;
  const libraryId = storedLibrary.library.id;
  const backupKey = await backupExport.tables.backupKeys.get(libraryId);
  if (backupKey === null) throw new Error(`Protected library has no backup key: libraryId=${libraryId}`);
  const cipher = await createChunkCipher(platform, platform.base64.decode(backupKey));

  // A plaintext is buffered until the next one exists, since `isLastChunk` is part of its associated data.
  let bufferedPlaintext = encodePlaintext({ fields: storedLibrary.fields });
  let chunkIndex = 0;

  async function advanceChunk(nextPlaintext: Bytes | null): Promise<void> {
    const position = { libraryId, chunkIndex, isLastChunk: nextPlaintext === null };
    const ciphertext = await cipher.encrypt(position, bufferedPlaintext);
    const sha256 = await computeSha256(platform, ciphertext);
    await writeChunk({ ...position, sha256 }, ciphertext);
    if (nextPlaintext) bufferedPlaintext = nextPlaintext;
    chunkIndex += 1;
  }

  const attachments = await exportRecords(backupExport, storedLibrary, async (records) => {
    for (const plaintext of encodeRecordPlaintexts(records)) await advanceChunk(plaintext);
  });
  for (const attachment of attachments) {
    const data = backupExport.context.platform.base64.encode(await readPhotoBytes(backupExport, attachment));
    await advanceChunk(encodePlaintext({ attachments: [{ ...attachment, data }] }));
  }
  await advanceChunk(null);
}

/** Passes a protected library's contents to `writeChunk`. It needs no password. */
export async function exportEncryptedLibrary(
  backupExport: BackupExport,
  storedLibrary: StoredLibrary,
  writeChunk: ChunkWriter,
): Promise<void> {
  const pendingChunks = await backupExport.tables.pendingChunks.list(storedLibrary.library.id);
  if (pendingChunks.length === 0) return encryptContents(backupExport, storedLibrary, writeChunk);
  return copyPendingChunks(backupExport, storedLibrary.library, pendingChunks, writeChunk);
}
