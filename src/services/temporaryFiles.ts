import type { FilePath } from '@/platform/fileSystem';

import { generateId, type ServiceContext } from './context';

/** Emptied at launch, since another app may still be reading a file after the share sheet closes. */
export const TEMPORARY_DIRECTORY: FilePath = 'cache/temporary';

/** Returns a path that ends in `fileName`, inside a new directory. */
export function createTemporaryPath(context: ServiceContext, fileName: string): FilePath {
  return `${TEMPORARY_DIRECTORY}/${generateId(context)}/${fileName}`;
}
