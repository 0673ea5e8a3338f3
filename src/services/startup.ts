import { getRetentionStart } from '@/domain/retention';
import type { AppPlatform } from '@/platform';
import { UnsupportedSchemaError } from '@/repositories/migrations';
import { openLibraryRepository } from '@/repositories/sqliteLibraryRepository';
import { createLockStore } from '@/stores/lockStore';
import type { Settings } from '@/types/settings';
import { encodeHex } from '@/utils/hex';

import { runWrite } from './access';
import { createChangeEmitter } from './changeEmitter';
import type { ServiceContext } from './context';
import { deletePhotoFiles } from './photoFiles';
import { getSettings } from './settings';
import { TEMPORARY_DIRECTORY } from './temporaryFiles';

const DATABASE_KEY_BYTE_COUNT = 32;

export type StorageMode = 'latest' | 'new';

export type StartupFailure = 'missingKey' | 'unreadableDatabase' | 'newerDatabase';

export type StartupResult =
  | { status: 'ready'; context: ServiceContext; settings: Settings }
  | { status: 'failed'; failure: StartupFailure };

// A generation is one database with its key and photo directory. Starting again adds a generation,
// so the unreadable one is neither moved nor overwritten.
function getDatabaseName(generation: number): string {
  return `fieldkeep-${generation}.db`;
}

/** Returns 0 on a new installation. */
async function getLatestGeneration({ database }: AppPlatform): Promise<number> {
  let generation = 0;
  while (await database.exists(getDatabaseName(generation + 1))) generation += 1;
  return generation;
}

/** Generates a key only for a database that does not exist yet. */
async function getDatabaseKey(platform: AppPlatform, generation: number): Promise<string | null> {
  const keyName = `database-key-${generation}`;
  if (await platform.database.exists(getDatabaseName(generation))) return platform.keyStore.getItem(keyName);
  const keyHex = encodeHex(platform.crypto.getRandomBytes(DATABASE_KEY_BYTE_COUNT));
  await platform.keyStore.setItem(keyName, keyHex);
  return keyHex;
}

/** Runs before any screen can write a file, so a file without a reference is never one in use. */
async function deleteExpiredData(context: ServiceContext): Promise<void> {
  const { clock, files } = context.platform;
  await files.delete(TEMPORARY_DIRECTORY);
  const referencedFiles = await runWrite(context, async (tables) => {
    await tables.records.purgeDeletedBefore(getRetentionStart(clock.getTimeMs()));
    await tables.staging.deleteAll();
    return new Set([
      ...(await tables.attachments.listReferencedFiles()),
      ...(await tables.pendingChunks.listFiles()),
    ]);
  });
  const fileNames = await files.list(context.photoDirectory);
  await deletePhotoFiles(
    context,
    fileNames.filter((fileName) => !referencedFiles.has(fileName)),
  );
}

async function openGeneration(platform: AppPlatform, generation: number): Promise<StartupResult> {
  const keyHex = await getDatabaseKey(platform, generation);
  if (keyHex === null) return { status: 'failed', failure: 'missingKey' };

  const repository = await openLibraryRepository(
    await platform.database.open(getDatabaseName(generation), keyHex),
    platform.clock,
  );
  const context: ServiceContext = {
    platform,
    repository,
    photoDirectory: `document/photos-${generation}`,
    lockStore: createLockStore(),
    changes: createChangeEmitter(),
  };
  try {
    const settings = await getSettings(context);
    // Cleanup is retried at the next launch, and must not keep a user with a full disk from their data.
    await deleteExpiredData(context).catch(() => undefined);
    return { status: 'ready', context, settings };
  } catch (error) {
    await repository.close();
    throw error;
  }
}

/** Opens the latest storage generation, or with mode `new` an empty one beside it. Never rejects. */
export async function openStorage(
  platform: AppPlatform,
  mode: StorageMode = 'latest',
): Promise<StartupResult> {
  try {
    const latestGeneration = await getLatestGeneration(platform);
    return await openGeneration(
      platform,
      mode === 'new' ? latestGeneration + 1 : Math.max(1, latestGeneration),
    );
  } catch (error) {
    const failure = error instanceof UnsupportedSchemaError ? 'newerDatabase' : 'unreadableDatabase';
    return { status: 'failed', failure };
  }
}
