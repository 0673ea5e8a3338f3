import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// expo-file-system runs on the in-memory native module that it ships for Jest.

export const isIos = Platform.OS === 'ios';

/** Registers the tests in `defineTests` only under the preset of `platformName`. */
export function describeOnPlatform(platformName: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platformName) describe(platformName, defineTests);
}

export function createNativeError(code: string) {
  return Object.assign(new Error(`Native call rejected: code=${code}`), { code });
}

export function createFile(uri: string, text = 'contents') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

export function listNames(directory: Directory) {
  return directory
    .list()
    .map((entry) => entry.name)
    .sort();
}

export function deleteAppFiles() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
