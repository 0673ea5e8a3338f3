import { File, Paths } from 'expo-file-system';

import type { FilePath } from '../fileSystem';

export function resolveUri(path: FilePath): string {
  const [rootName, ...segments] = path.split('/');
  const root = rootName === 'document' ? Paths.document : Paths.cache;
  // Paths.join leaves `[`, `]`, `|` and `^` unescaped, and Android's java.net.URI rejects them.
  return `${root.uri}${segments.map(encodeURIComponent).join('/')}`;
}

export function resolveFile(path: FilePath): File {
  return new File(resolveUri(path));
}

/** Creates the parent directories of `path`, which `File.copy` and `File.move` require. */
export function prepareDestination(path: FilePath): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Deletes the copy that a picker made in the app's storage. A `content:` URI is the user's original. */
export function deleteLocalCopy(uri: string): void {
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
