import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { resolveUri } from '@/platform/device/filePaths';
import { sharing } from '@/platform/device/sharing';

import {
  createFile,
  createNativeError,
  deleteAppFiles,
  describeOnPlatform,
  isIos,
  listNames,
} from './deviceTestSupport';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'cache/export/Books.csv';
const MIME_TYPE = 'text/csv';
const pickedDirectory = new Directory(Paths.document, 'picked/');

/** Only Android gives a name clash an error code, and the shipped mock gives it none. */
function addNameClashErrorCode() {
  const copyFile = File.prototype.copy;
  jest.spyOn(File.prototype, 'copy').mockImplementation(function (this: File, destination) {
    if (new File(destination, this.name).exists) throw createNativeError('ERR_DESTINATION_ALREADY_EXISTS');
    return copyFile.call(this, destination);
  });
}

/** Both platforms escape the new name in the file's URI, and the shipped mock does not. */
function addRenameEscaping() {
  const renameFile = File.prototype.rename;
  jest.spyOn(File.prototype, 'rename').mockImplementation(function (this: File, name) {
    renameFile.call(this, encodeURIComponent(name));
  });
}

beforeEach(() => {
  addRenameEscaping();
  createFile(resolveUri(PATH), 'new');
  pickedDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  if (!isIos) addNameClashErrorCode();
});

afterEach(() => {
  jest.restoreAllMocks();
  deleteAppFiles();
});

describeOnPlatform('ios', () => {
  test("passes the file's URL to the share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await sharing.shareFile(PATH, MIME_TYPE);

    expect(share).toHaveBeenCalledWith({ url: resolveUri(PATH) });
  });

  test.each([
    [Share.sharedAction, true],
    [Share.dismissedAction, false],
  ])('reports %s as %p', async (action, expectedResult) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await sharing.shareFile(PATH, MIME_TYPE)).toBe(expectedResult);
  });
});

describeOnPlatform('android', () => {
  test('shares the file through expo-sharing', async () => {
    await sharing.shareFile(PATH, MIME_TYPE);

    expect(shareAsync).toHaveBeenCalledWith(resolveUri(PATH), { mimeType: MIME_TYPE });
  });
});

describe('saveToDirectory', () => {
  test('copies the file into the picked directory', async () => {
    expect(await sharing.saveToDirectory(PATH, MIME_TYPE)).toBe(true);
    expect(await new File(pickedDirectory, 'Books.csv').text()).toBe('new');
  });

  test('returns false on cancellation', async () => {
    const code = isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createNativeError(code));

    expect(await sharing.saveToDirectory(PATH, MIME_TYPE)).toBe(false);
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(sharing.saveToDirectory(PATH, MIME_TYPE)).rejects.toThrow('ERR_UNEXPECTED');
  });

  test('rejects when the copy fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));

    await expect(sharing.saveToDirectory(PATH, MIME_TYPE)).rejects.toThrow('ENOSPC');
  });

  test('numbers the copies on a name clash', async () => {
    await sharing.saveToDirectory(PATH, MIME_TYPE);
    await sharing.saveToDirectory(PATH, MIME_TYPE);
    await sharing.saveToDirectory(PATH, MIME_TYPE);

    expect(listNames(pickedDirectory)).toEqual(['Books (2).csv', 'Books (3).csv', 'Books.csv']);
  });

  test('does not overwrite a file of the same name', async () => {
    const existingFile = createFile(Paths.join(pickedDirectory, 'Books.csv'), 'old');

    await sharing.saveToDirectory(PATH, MIME_TYPE);

    expect(await existingFile.text()).toBe('old');
  });
});
