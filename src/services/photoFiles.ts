import type { FilePath } from '@/platform/fileSystem';
import { createTimeSlicer } from '@/platform/timeSlicer';

import { generateId, type ServiceContext } from './context';

export const PHOTO_MIME_TYPE = 'image/jpeg';

export function generatePhotoFileName(context: ServiceContext): string {
  return `${generateId(context)}.jpg`;
}

export function getPhotoPath({ photoDirectory }: ServiceContext, fileName: string): FilePath {
  return `${photoDirectory}/${fileName}`;
}

/** Never rejects: a file that cannot be deleted is unreferenced, so the next launch deletes it. */
export async function deletePhotoFiles(context: ServiceContext, fileNames: readonly string[]): Promise<void> {
  // A phone deletes a file on the JavaScript thread.
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  for (const fileName of fileNames) {
    await yieldIfDue();
    await context.platform.files.delete(getPhotoPath(context, fileName)).catch(() => undefined);
  }
}
