// English, and the words that German, French and Spanish spreadsheets write.
const TRUE_WORDS = new Set('yes y true 1 x ✓ ✔ checked ja wahr oui vrai sí verdadero'.split(' '));
const FALSE_WORDS = new Set('no n false 0 unchecked nein falsch non faux falso'.split(' '));

export function parseBoolean(text: string): boolean | null {
  const word = text.trim().toLowerCase();
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : null;
}
