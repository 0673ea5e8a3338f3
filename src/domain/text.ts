const NON_ASCII_PATTERN = /[^ -~\t\n\r]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

// These letters have no Unicode decomposition, so removing combining accents leaves them unchanged.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', '’': "'" };
const UNDECOMPOSABLE_PATTERN = /[øłđæœ’]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function exceedsLength(text: string, maxCodePoints: number): boolean {
  return text.length > maxCodePoints && countCodePoints(text) > maxCodePoints;
}

export function truncateText(text: string, maxCodePoints: number): string {
  if (text.length <= maxCodePoints) return text;
  // A code point is at most two code units, so the rest of a long text need not be split.
  return Array.from(text.slice(0, 2 * maxCodePoints))
    .slice(0, maxCodePoints)
    .join('');
}

/** Removes case differences. The result is stored, so it must not depend on the device's locale. */
export function foldCase(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  // Upper-casing first merges ß with ss and the Turkish ı with i.
  return text
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i')
    .replaceAll('\0', ' ')
    .normalize('NFC');
}

/** Removes case and accent differences. */
export function foldForSearch(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(UNDECOMPOSABLE_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

export function getSearchWords(searchText: string): string[] {
  return foldForSearch(searchText).split(/\s+/).filter(Boolean);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
