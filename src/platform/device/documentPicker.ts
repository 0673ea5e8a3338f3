import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePath } from '../fileSystem';
import type { DocumentPicker } from '../pickers';
import { deleteLocalCopy, prepareDestination } from './filePaths';
import { fileSystem } from './fileSystem';

/** iOS has already copied the document into the app's temporary directory. */
async function moveImportedCopy({ uri }: DocumentPickerAsset, destination: FilePath): Promise<void> {
  try {
    await new File(uri).move(prepareDestination(destination), { overwrite: true });
  } finally {
    deleteLocalCopy(uri);
  }
}

/** Android returns the `content:` URI of the user's original. */
async function copyFromProvider({ uri }: DocumentPickerAsset, destination: FilePath): Promise<void> {
  const source = new File(uri);
  const copy = prepareDestination(destination);
  await source.copy(copy, { overwrite: true });
  // File.copy transfers as many bytes as the descriptor reports: none, from a provider that uses a pipe.
  if (copy.size === 0) await fileSystem.write(destination, await source.bytes());
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // MIME filters hide valid files on Android, and copyToCacheDirectory would leave a second copy.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const importDocument = Platform.OS === 'ios' ? moveImportedCopy : copyFromProvider;
    return {
      name: asset.name,
      byteCount: asset.size ?? null,
      copyTo: (destination) => importDocument(asset, destination),
    };
  },
};
