import { Paths } from 'expo-file-system';

import { fileSystem } from '@/platform/device/fileSystem';

import { deleteAppFiles } from './deviceTestSupport';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

afterEach(deleteAppFiles);

test.each([
  ['document/photos/a.jpg', `${Paths.document.uri}photos/a.jpg`],
  ['cache/temporary/a.csv', `${Paths.cache.uri}temporary/a.csv`],
] as const)('resolves %s against its root directory', async (path, expectedUri) => {
  expect(await fileSystem.getUri(path)).toBe(expectedUri);
});

test('escapes the characters that java.net.URI rejects', async () => {
  expect(await fileSystem.getUri('cache/[a]|^ 100%')).toBe(`${Paths.cache.uri}%5Ba%5D%7C%5E%20100%25`);
});

test('lists a file with escaped characters under its original name', async () => {
  await fileSystem.write('cache/export/Bücher [100%] #1.csv', BYTES);

  expect(await fileSystem.list('cache/export')).toEqual(['Bücher [100%] #1.csv']);
});

test('creates missing parent directories on write', async () => {
  await fileSystem.write('document/a/b/file', BYTES);

  expect(await fileSystem.read('document/a/b/file')).toEqual(BYTES);
});

test('replaces a longer file on write', async () => {
  await fileSystem.write('cache/file', BYTES);

  await fileSystem.write('cache/file', Uint8Array.of(9));

  expect(await fileSystem.read('cache/file')).toEqual(Uint8Array.of(9));
});

test('appends successive chunks of a writer', async () => {
  const writer = await fileSystem.openWriter('cache/file');

  await writer.write(BYTES.subarray(0, 2));
  await writer.write(BYTES.subarray(2));
  await writer.close();

  expect(await fileSystem.read('cache/file')).toEqual(BYTES);
});

test('ends the chunks of a reader with an empty array', async () => {
  await fileSystem.write('cache/file', BYTES);
  const reader = await fileSystem.openReader('cache/file');

  const chunks = [await reader.read(3), await reader.read(3), await reader.read(3)];

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2, 3], [4, 5], []]);
});

test('rejects instead of throwing when the file of a reader is missing', async () => {
  await expect(fileSystem.openReader('cache/missing')).rejects.toThrow();
});

test('returns size 0 for an empty file', async () => {
  await fileSystem.write('cache/file', new Uint8Array());

  expect(await fileSystem.getSize('cache/file')).toBe(0);
});

test('returns a null size for a missing file', async () => {
  expect(await fileSystem.getSize('cache/missing')).toBeNull();
});

test.each(['cache/directory', 'cache/directory/file'] as const)('deletes %s', async (path) => {
  await fileSystem.write('cache/directory/file', BYTES);

  await fileSystem.delete(path);

  expect(await fileSystem.getSize('cache/directory/file')).toBeNull();
});

test('ignores the deletion of a missing path', async () => {
  await expect(fileSystem.delete('cache/missing')).resolves.toBeUndefined();
});

test('lists no names for a missing directory', async () => {
  expect(await fileSystem.list('document/missing')).toEqual([]);
});
