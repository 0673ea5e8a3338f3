const TRUE_WORDS = new Set(['yes', 'y', 'true', '1', 'x', '✓', '✔', 'checked']);
const FALSE_WORDS = new Set(['no', 'n', 'false', '0', 'unchecked']);

export function parseBoolean(text: string): boolean | null {
  const word = text.trim().toLowerCase();
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : null;
}
