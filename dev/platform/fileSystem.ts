import type { FilePath, FileSystem } from '@/platform/fileSystem';

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Stores files in the origin private file system, under one directory for each dataset. */
export function createBrowserFileSystem(datasetName: string): FileSystem {
  const urisByPath = new Map<FilePath, string>();

  async function resolvePath(path: FilePath): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
    const segments = [`files-${datasetName}`, ...path.split('/')];
    const name = segments.pop() ?? '';
    let parent = await navigator.storage.getDirectory();
    for (const segment of segments) parent = await parent.getDirectoryHandle(segment, { create: true });
    return { parent, name };
  }

  async function getFile(path: FilePath): Promise<File> {
    const { parent, name } = await resolvePath(path);
    return (await parent.getFileHandle(name)).getFile();
  }

  async function openWriter(path: FilePath): Promise<FileSystemWritableFileStream> {
    const { parent, name } = await resolvePath(path);
    return (await parent.getFileHandle(name, { create: true })).createWritable();
  }

  return {
    openWriter,
    getSize: (path) => getFile(path).then((file) => file.size, ignoreNotFound),
    read: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
    async write(path, bytes) {
      const writer = await openWriter(path);
      await writer.write(bytes);
      await writer.close();
    },
    async openReader(path) {
      const file = await getFile(path);
      let offset = 0;
      return {
        async read(maxByteCount) {
          const bytes = new Uint8Array(await file.slice(offset, offset + maxByteCount).arrayBuffer());
          offset += bytes.length;
          return bytes;
        },
        close: () => Promise.resolve(),
      };
    },
    async delete(path) {
      const { parent, name } = await resolvePath(path);
      await parent.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
    },
    async list(path) {
      const { parent, name } = await resolvePath(path);
      const directory = await parent.getDirectoryHandle(name, { create: true });
      const names: string[] = [];
      for await (const entryName of directory.keys()) names.push(entryName);
      return names;
    },
    async getUri(path) {
      const uri =
        urisByPath.get(path) ??
        URL.createObjectURL((await getFile(path).catch(ignoreNotFound)) ?? new Blob());
      urisByPath.set(path, uri);
      return uri;
    },
  };
}
