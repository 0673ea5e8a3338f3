import { Directory, File } from 'expo-file-system';

import { MS_PER_DAY } from '@/domain/values/dates';

import { resolveUri } from './filePaths';

const CACHE_DIRECTORIES = ['cache/ImagePicker', 'cache/ImageManipulator'] as const;

/**
 * Deletes the copies, location data included, that an interrupted photo import left in the cache.
 * Files of the last day are kept, since one may be the camera result that Android is about to deliver.
 */
export function deleteStalePhotoCopies(nowMs: number): void {
  try {
    const directories = CACHE_DIRECTORIES.map((path) => new Directory(resolveUri(path)));
    for (const entry of directories.flatMap((directory) => (directory.exists ? directory.list() : []))) {
      if (entry instanceof File && nowMs - (entry.lastModified ?? 0) > MS_PER_DAY) entry.delete();
    }
  } catch {
    // A failure must not prevent the launch, and the next launch tries again.
  }
}
