import { INVALID_BACKUP_REASONS, InvalidBackupError } from './format';

const MAX_NESTING_DEPTH = 32;
/** Characters outside strings in one value. It bounds the number of objects that `JSON.parse` allocates. */
const MAX_STRUCTURE_LENGTH = 1_000_000;

export const QUOTE_OR_BRACKET = /["[\]{}]/g;
const LITERAL_TERMINATOR = /[\s,\]}]/g;

/** Returns the index of the first match of a one-character global pattern from `start`, or -1. */
export function findCharacter(text: string, pattern: RegExp, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex - 1 : -1;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}

function findStringEnd(text: string, start: number): number {
  let quoteIndex = text.indexOf('"', start + 1);
  while (quoteIndex !== -1 && isEscaped(text, quoteIndex)) quoteIndex = text.indexOf('"', quoteIndex + 1);
  return quoteIndex === -1 ? -1 : quoteIndex + 1;
}

function findContainerEnd(text: string, start: number): number {
  let depth = 0;
  let structureLength = 0;
  let index = start;
  do {
    const tokenIndex = findCharacter(text, QUOTE_OR_BRACKET, index);
    structureLength += (tokenIndex === -1 ? text.length : tokenIndex + 1) - index;
    if (depth > MAX_NESTING_DEPTH || structureLength > MAX_STRUCTURE_LENGTH) {
      throw new InvalidBackupError(INVALID_BACKUP_REASONS.oversized);
    }
    if (tokenIndex === -1) return -1;

    const token = text[tokenIndex];
    if (token === '"') {
      index = findStringEnd(text, tokenIndex);
    } else {
      depth += token === '{' || token === '[' ? 1 : -1;
      index = tokenIndex + 1;
    }
  } while (depth > 0 && index !== -1);
  return index;
}

/**
 * Returns the index after the JSON value that begins at `start`, or -1 when `text` ends first.
 * It only finds the boundary; `JSON.parse` checks the syntax.
 */
export function findJsonValueEnd(text: string, start: number): number {
  const firstCharacter = text[start];
  if (firstCharacter === '"') return findStringEnd(text, start);
  if (firstCharacter === '{' || firstCharacter === '[') return findContainerEnd(text, start);
  return findCharacter(text, LITERAL_TERMINATOR, start);
}
