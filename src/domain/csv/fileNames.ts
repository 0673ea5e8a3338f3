import { MAX_LIBRARY_NAME_LENGTH } from '@/constants/limits';

import { truncateText } from '../text';

// At four bytes a code point, this stays under the 255 bytes that file systems allow.
const MAX_FILE_STEM_LENGTH = 50;

/** Returns "Fuel 2026" for "fuel-2026.csv". */
export function suggestLibraryName(fileName: string): string {
  const words = fileName
    .replace(/\.\w{1,4}$/, '')
    .replace(/(\d{4}-\d{2}-\d{2})|[-_\s]+/g, (_match, day: string | undefined) => day ?? ' ')
    .trim();
  const name = truncateText(words.charAt(0).toUpperCase() + words.slice(1), MAX_LIBRARY_NAME_LENGTH).trim();
  return name || 'Imported';
}

/** Returns a name such as "Fuel 2026-03-15.csv", without the characters that file systems or URIs reserve. */
export function buildExportFileName(libraryName: string, day: string): string {
  const safeName = libraryName.replace(/[^ -\uffff]|[\\/:*?"<>|#%.]/g, ' ').replace(/\s+/g, ' ');
  return `${truncateText(safeName, MAX_FILE_STEM_LENGTH).trim() || 'Library'} ${day}.csv`;
}
