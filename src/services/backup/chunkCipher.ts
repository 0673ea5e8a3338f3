import { INVALID_BACKUP_REASONS, InvalidBackupError } from '@/domain/backup/format';
import type { AppPlatform } from '@/platform';
import type { Bytes } from '@/platform/fileSystem';
import type { ChunkPosition } from '@/types/backup';
import { encodeHex } from '@/utils/hex';

const NONCE_BYTE_COUNT = 12;

/** AES-256-GCM. A ciphertext is the nonce, the encrypted bytes and the 16-byte tag. */
export interface ChunkCipher {
  encrypt(position: ChunkPosition, plaintext: Bytes): Promise<Bytes>;
  /** Rejects with `InvalidBackupError` when the ciphertext or its position was altered. */
  decrypt(position: ChunkPosition, ciphertext: Bytes): Promise<Bytes>;
}

function getAlgorithm({ libraryId, chunkIndex, isLastChunk }: ChunkPosition, nonce: Bytes): AesGcmParams {
  const additionalData = new TextEncoder().encode(`${libraryId}:${chunkIndex}:${String(isLastChunk)}`);
  return { name: 'AES-GCM', iv: nonce, additionalData, tagLength: 128 };
}

export async function createChunkCipher({ crypto }: AppPlatform, backupKey: Bytes): Promise<ChunkCipher> {
  const key = await crypto.subtle.importKey('raw', backupKey, 'AES-GCM', false, ['encrypt', 'decrypt']);
  return {
    async encrypt(position, plaintext) {
      const nonce = crypto.getRandomBytes(NONCE_BYTE_COUNT);
      const output = await crypto.subtle.encrypt(getAlgorithm(position, nonce), key, plaintext);
      const ciphertext = new Uint8Array(NONCE_BYTE_COUNT + output.byteLength);
      ciphertext.set(nonce);
      ciphertext.set(new Uint8Array(output), NONCE_BYTE_COUNT);
      return ciphertext;
    },

    async decrypt(position, ciphertext) {
      const algorithm = getAlgorithm(position, ciphertext.slice(0, NONCE_BYTE_COUNT));
      try {
        return new Uint8Array(
          await crypto.subtle.decrypt(algorithm, key, ciphertext.slice(NONCE_BYTE_COUNT)),
        );
      } catch {
        throw new InvalidBackupError(INVALID_BACKUP_REASONS.damagedChunk);
      }
    },
  };
}

export async function computeSha256({ crypto }: AppPlatform, bytes: Bytes): Promise<string> {
  return encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}
