import { Directory, File, FileMode } from 'expo-file-system';

import type { FilePath, FileReader, FileSystem, FileWriter } from '../fileSystem';
import { resolveFile, resolveUri } from './filePaths';

/** Most calls of expo-file-system are synchronous; this turns their exceptions into rejections. */
function runAsync<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function createReader(path: FilePath): FileReader {
  const handle = resolveFile(path).open(FileMode.ReadOnly);
  return {
    read: (maxByteCount) => runAsync(() => handle.readBytes(maxByteCount)),
    close: () => runAsync(() => handle.close()),
  };
}

function createWriter(path: FilePath): FileWriter {
  const file = resolveFile(path);
  // iOS opens a handle only on an existing file.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => runAsync(() => handle.writeBytes(bytes)),
    close: () => runAsync(() => handle.close()),
  };
}

export const fileSystem: FileSystem = {
  getSize: (path) =>
    runAsync(() => {
      const file = resolveFile(path);
      return file.exists ? file.size : null;
    }),
  read: (path) => runAsync(() => resolveFile(path).bytes()),
  // On Android, File.write ignores a short write to a full disk, whereas a handle reports it.
  async write(path, bytes) {
    const writer = createWriter(path);
    try {
      await writer.write(bytes);
    } finally {
      await writer.close();
    }
  },
  openReader: (path) => runAsync(() => createReader(path)),
  openWriter: (path) => runAsync(() => createWriter(path)),
  delete: (path) =>
    runAsync(() => {
      const uri = resolveUri(path);
      [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
    }),
  list: (path) =>
    runAsync(() => {
      const directory = new Directory(resolveUri(path));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),
  getUri: (path) => runAsync(() => resolveUri(path)),
};
