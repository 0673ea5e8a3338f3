import fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { FilePath, FileSystem } from '@/platform/fileSystem';

/** Every call blocks the JavaScript thread, as a `FileHandle` does on a phone. */
export function createDiskFileSystem(directory: string): FileSystem {
  const resolvePath = (path: FilePath) => join(directory, path);

  function createParentDirectory(path: FilePath): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getSize: async (path) => fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    read: async (path) => fs.readFileSync(resolvePath(path)),
    write: async (path, bytes) => fs.writeFileSync(createParentDirectory(path), bytes),
    async openReader(path) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      return {
        async read(maxByteCount) {
          const bytes = new Uint8Array(maxByteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(path) {
      const descriptor = fs.openSync(createParentDirectory(path), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    delete: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    list: async (path) => (fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : []),
    getUri: async (path) => `file:///${path}`,
  };
}
