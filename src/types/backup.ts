import type { Attachment } from './record';

export interface BackupAttachment extends Attachment {
  /** The photo file in base64. */
  data: string;
}

/** The position of a chunk in its library's sequence, which the encryption authenticates. */
export interface ChunkPosition {
  libraryId: string;
  chunkIndex: number;
  isLastChunk: boolean;
}

/** A part of a locked library's contents, as a backup file holds it. */
export interface EncryptedChunk extends ChunkPosition {
  sha256: string;
  ciphertext: string;
}

/** A chunk on the phone. Its decoded ciphertext is a file in the photo directory. */
export interface StoredChunk extends ChunkPosition {
  sha256: string;
  fileName: string;
}
