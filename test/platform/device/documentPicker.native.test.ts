import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { documentPicker } from '@/platform/device/documentPicker';
import { resolveFile } from '@/platform/device/filePaths';

import { createFile, deleteAppFiles, describeOnPlatform, isIos } from './deviceTestSupport';

jest.mock('expo-document-picker');

const SOURCE_URI = isIos ? 'file:///mock/tmp/Inbox/backup.json' : 'content://provider/document/17';
const DESTINATION = 'cache/temporary/import/backup.json';

function pickDocument(size?: number) {
  createFile(SOURCE_URI, '{}');
  const asset = { uri: SOURCE_URI, name: 'backup.json', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return documentPicker.pickDocument();
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteAppFiles();
});

test('requests any file type, without a copy in the cache', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('returns null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test.each([
  [2, 2],
  [undefined, null],
])('reports size %p as byteCount %p', async (size, byteCount) => {
  expect(await pickDocument(size)).toMatchObject({ name: 'backup.json', byteCount });
});

test('places the contents in a directory that does not exist yet', async () => {
  const document = await pickDocument();

  await document?.copyTo(DESTINATION);

  expect(await resolveFile(DESTINATION).text()).toBe('{}');
});

describeOnPlatform('ios', () => {
  test("removes the system's copy", async () => {
    const document = await pickDocument();

    await document?.copyTo(DESTINATION);

    expect(new File(SOURCE_URI).exists).toBe(false);
  });

  test("removes the system's copy when the move fails", async () => {
    const document = await pickDocument();
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('Move failed'));

    await expect(document?.copyTo(DESTINATION)).rejects.toThrow('Move failed');

    expect(new File(SOURCE_URI).exists).toBe(false);
  });
});

describeOnPlatform('android', () => {
  test("keeps the user's original", async () => {
    const document = await pickDocument();

    await document?.copyTo(DESTINATION);

    expect(new File(SOURCE_URI).exists).toBe(true);
  });

  test('reads the input stream when the descriptor of a provider reports no bytes', async () => {
    const document = await pickDocument();
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => destination.create());

    await document?.copyTo(DESTINATION);

    expect(await resolveFile(DESTINATION).text()).toBe('{}');
  });
});
