import type { FilePath } from '@/platform/fileSystem';

import { generateId, type ServiceContext } from './context';
import { runSystemDialog } from './locks/autoLock';

export type FileDestination = 'shareSheet' | 'directory';

/** Emptied at launch, since another app may still be reading a file after the share sheet closes. */
export const TEMPORARY_DIRECTORY: FilePath = 'cache/temporary';

/** Returns a path that ends in `fileName`, inside a new directory. */
export function createTemporaryPath(context: ServiceContext, fileName: string): FilePath {
  return `${TEMPORARY_DIRECTORY}/${generateId(context)}/${fileName}`;
}

/** Never rejects: the next launch deletes a file that remains. */
export async function deleteTemporaryFile({ platform }: ServiceContext, path: FilePath): Promise<void> {
  await platform.files.delete(path).catch(() => undefined);
}

/**
 * Passes a temporary file to the system, and returns false when the user cancels. The file is then deleted,
 * unless it was shared: the receiving app may read it later.
 */
export async function sendTemporaryFile(
  context: ServiceContext,
  path: FilePath,
  mimeType: string,
  destination: FileDestination,
): Promise<boolean> {
  const { sharing } = context.platform;
  let isSent = false;
  try {
    isSent = await runSystemDialog(context, () =>
      destination === 'shareSheet'
        ? sharing.shareFile(path, mimeType)
        : sharing.saveToDirectory(path, mimeType),
    );
    return isSent;
  } finally {
    if (!isSent || destination === 'directory') await deleteTemporaryFile(context, path);
  }
}
