import type { FilePath } from '@/platform/fileSystem';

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
  for (const fileName of fileNames) {
    await context.platform.files.delete(getPhotoPath(context, fileName)).catch(() => undefined);
  }
}
