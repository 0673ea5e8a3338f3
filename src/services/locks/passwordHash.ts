import type { AppPlatform } from '@/platform';
import type { Bytes } from '@/platform/fileSystem';
import { encodeHex } from '@/utils/hex';

const PBKDF2_ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;
const BACKUP_KEY_BIT_COUNT = 256;
const LOCK_SALT_PREFIX = `pbkdf2-sha256$${PBKDF2_ITERATION_COUNT}$`;
const ENCODED_SALT_PATTERN = /^[A-Za-z0-9+/]{22}==$/;

export interface PasswordLock {
  lockHash: string;
  lockSalt: string;
}

export interface DerivedLock extends PasswordLock {
  backupKey: Bytes;
}

export function isSupportedLockSalt(lockSalt: string): boolean {
  return (
    lockSalt.startsWith(LOCK_SALT_PREFIX) &&
    ENCODED_SALT_PATTERN.test(lockSalt.slice(LOCK_SALT_PREFIX.length))
  );
}

export function generateLockSalt({ base64, crypto }: AppPlatform): string {
  return `${LOCK_SALT_PREFIX}${base64.encode(crypto.getRandomBytes(SALT_BYTE_COUNT))}`;
}

/** Stretches `password` into the backup key, and hashes the salt with that key. */
export async function deriveLock(
  platform: AppPlatform,
  password: string,
  lockSalt: string,
): Promise<DerivedLock> {
  const { subtle } = platform.crypto;
  const salt = platform.base64.decode(lockSalt.slice(LOCK_SALT_PREFIX.length));
  const passwordBytes = new TextEncoder().encode(password.normalize('NFC'));
  const passwordKey = await subtle.importKey('raw', passwordBytes, 'PBKDF2', false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATION_COUNT };
  const backupKey = new Uint8Array(await subtle.deriveBits(algorithm, passwordKey, BACKUP_KEY_BIT_COUNT));
  const digest = await subtle.digest('SHA-256', Uint8Array.of(...salt, ...backupKey));
  return { lockHash: encodeHex(new Uint8Array(digest)), lockSalt, backupKey };
}
