import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../system';
import { resolveFile, resolveUri } from './filePaths';
import { hasErrorCode } from './nativeErrors';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** Returns false, and copies nothing, when `directory` has a file of the same name. */
async function copyUnlessNameExists(file: File, directory: Directory): Promise<boolean> {
  // iOS has no error code for this, and Android has no URI for a child of a picked directory.
  if (Platform.OS === 'ios' && new File(`${directory.uri}${encodeURIComponent(file.name)}`).exists)
    return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, ['ERR_DESTINATION_ALREADY_EXISTS'])) return false;
    throw error;
  }
}

/** A copy into a directory takes the name of its source, so `file` is renamed for the duration. */
async function copyWithUniqueName(file: File, directory: Directory): Promise<void> {
  const originalName = file.name;
  const { name, ext: extension } = Paths.parse(file);
  try {
    for (let copyNumber = 2; !(await copyUnlessNameExists(file, directory)); copyNumber += 1) {
      file.rename(`${name} (${copyNumber})${extension}`);
    }
  } finally {
    if (file.name !== originalName) file.rename(originalName);
  }
}

export const sharing: Sharing = {
  async shareFile(path, mimeType) {
    const uri = resolveUri(path);
    if (Platform.OS === 'ios') {
      const { action } = await Share.share({ url: uri });
      return action === Share.sharedAction;
    }
    // React Native's Share drops the file on Android, and the system reports no cancellation there.
    await shareAsync(uri, { mimeType });
    return true;
  },

  async saveToDirectory(path) {
    const directory = await pickDirectory();
    if (directory === null) return false;
    await copyWithUniqueName(resolveFile(path), directory);
    return true;
  },
};
