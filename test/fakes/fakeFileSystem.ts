import type { Bytes, FileSystem } from '@/platform/fileSystem';

import type { FaultInjector } from './faultInjector';

export function createFakeFileSystem(faults: FaultInjector): FileSystem & { contents: Map<string, Bytes> } {
  const contents = new Map<string, Bytes>();
  const runCall = <Result>(description: string, operation: () => Result) =>
    faults.runCall('file', description, operation);
  const listPaths = (directory: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  function getBytes(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`File not found: path=${path}`);
    return bytes;
  }

  return {
    contents,
    getSize: (path) => runCall(`getSize ${path}`, () => contents.get(path)?.length ?? null),
    read: (path) => runCall(`read ${path}`, () => getBytes(path).slice()),
    write: (path, bytes) => runCall(`write ${path}`, () => void contents.set(path, new Uint8Array(bytes))),
    openReader: (path) =>
      runCall(`openReader ${path}`, () => {
        let remainingBytes = getBytes(path);
        return {
          read: (maxByteCount) =>
            runCall(`read ${path}`, () => {
              const bytes = remainingBytes.slice(0, maxByteCount);
              remainingBytes = remainingBytes.subarray(bytes.length);
              return bytes;
            }),
          close: () => Promise.resolve(),
        };
      }),
    openWriter: (path) =>
      runCall(`openWriter ${path}`, () => {
        contents.set(path, new Uint8Array());
        return {
          write: (bytes) =>
            runCall(
              `write ${path}`,
              () => void contents.set(path, new Uint8Array(Buffer.concat([getBytes(path), bytes]))),
            ),
          close: () => runCall(`close ${path}`, () => undefined),
        };
      }),
    delete: (path) =>
      runCall(`delete ${path}`, () => [path, ...listPaths(path)].forEach((match) => contents.delete(match))),
    list: (directory) =>
      runCall(`list ${directory}`, () =>
        listPaths(directory).map((path) => path.slice(directory.length + 1)),
      ),
    getUri: (path) => Promise.resolve(`file:///${path}`),
  };
}
