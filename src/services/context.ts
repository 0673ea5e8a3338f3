import type { AppPlatform } from '@/platform';
import type { FilePath } from '@/platform/fileSystem';
import type { LibraryRepository } from '@/repositories/LibraryRepository';
import type { LockStore } from '@/stores/lockStore';
import { encodeHex } from '@/utils/hex';

import type { ChangeEmitter } from './changeEmitter';

const FIELD_ID_BYTE_COUNT = 6;

/** The first argument of every service function. */
export interface ServiceContext {
  platform: AppPlatform;
  repository: LibraryRepository;
  photoDirectory: FilePath;
  lockStore: LockStore;
  changes: ChangeEmitter;
}

export function getTimestamp({ platform }: ServiceContext): string {
  return new Date(platform.clock.getTimeMs()).toISOString();
}

/** Returns a timestamp later than `previousTimestamp`, so that an edit wins a merge after the clock was set back. */
export function getNextTimestamp({ platform }: ServiceContext, previousTimestamp: string): string {
  return new Date(Math.max(platform.clock.getTimeMs(), Date.parse(previousTimestamp) + 1)).toISOString();
}

export function generateId({ platform }: ServiceContext): string {
  return platform.crypto.generateUuid();
}

/** Field ids are repeated in every record, so they are shorter than UUIDs. */
export function generateFieldId({ platform }: ServiceContext): string {
  return `f${encodeHex(platform.crypto.getRandomBytes(FIELD_ID_BYTE_COUNT))}`;
}
