import { INVALID_BACKUP_REASONS, InvalidBackupError } from './format';
import { findCharacter, findJsonValueEnd, QUOTE_OR_BRACKET } from './jsonValueEnd';

/** Characters in one array element: room for 50 values of the maximum length, or a photo of 35 MB. */
export const MAX_ELEMENT_LENGTH = 48_000_000;

const SYNTAX_REASON = 'It has been damaged or edited, and is no longer well-formed JSON.';
const ENCODING_REASON = 'A backup is a UTF-8 text file, and this isn’t one.';

const NON_WHITESPACE = /[^ \t\r\n]/g;

/** A top-level array yields a `member` whose value is `[]`, then one `element` for each of its items. */
export interface JsonPart {
  kind: 'member' | 'element';
  key: string;
  value: unknown;
}

export interface JsonSplitter {
  /** Returns the parts that `bytes` completes. An empty array marks the end of the input. */
  split(bytes: Uint8Array): JsonPart[];
}

type State =
  | 'start'
  | 'firstKey'
  | 'key'
  | 'afterKey'
  | 'member'
  | 'afterMember'
  | 'firstElement'
  | 'element'
  | 'afterElement'
  | 'end';

/** The grammar of the top-level object and its arrays: the next state for each character, or for a value. */
const TRANSITIONS: Record<State, Partial<Record<string, State>>> = {
  start: { '{': 'firstKey' },
  firstKey: { '}': 'end', value: 'afterKey' },
  key: { value: 'afterKey' },
  afterKey: { ':': 'member' },
  member: { '[': 'firstElement', value: 'afterMember' },
  afterMember: { ',': 'key', '}': 'end' },
  firstElement: { ']': 'afterMember', value: 'afterElement' },
  element: { value: 'afterElement' },
  afterElement: { ',': 'element', ']': 'afterMember' },
  end: {},
};

function rejectOnError<Result>(reason: string, operation: () => Result): Result {
  try {
    return operation();
  } catch {
    throw new InvalidBackupError(reason);
  }
}

/**
 * Streams a UTF-8 JSON object by passing each member, and each element of its arrays, to `JSON.parse`.
 * Without a JIT, that is several times faster than a parser that emits a token for each value.
 */
export function createJsonSplitter(): JsonSplitter {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let state: State = 'start';
  let key = '';
  let text = '';
  // An incomplete value is scanned again only after the text has doubled, which keeps the total work linear.
  let nextScanLength = 0;

  /** Consumes the punctuation or value at `start`, and returns the index after it, or -1 if it is incomplete. */
  function consumeToken(start: number, parts: JsonPart[]): number {
    const transitions = TRANSITIONS[state];
    const stateAfterPunctuation = transitions[text.charAt(start)];
    if (stateAfterPunctuation) {
      state = stateAfterPunctuation;
      if (state === 'firstElement') parts.push({ kind: 'member', key, value: [] });
      return start + 1;
    }
    if (state === 'start') throw new InvalidBackupError(INVALID_BACKUP_REASONS.foreign);
    if (!transitions.value) throw new InvalidBackupError(SYNTAX_REASON);

    const end = findJsonValueEnd(text, start);
    if ((end === -1 ? text.length : end) - start > MAX_ELEMENT_LENGTH) {
      throw new InvalidBackupError(INVALID_BACKUP_REASONS.oversized);
    }
    if (end === -1) return -1;

    const value = rejectOnError(SYNTAX_REASON, (): unknown => JSON.parse(text.slice(start, end)));
    state = transitions.value;
    if (state !== 'afterKey')
      parts.push({ kind: state === 'afterMember' ? 'member' : 'element', key, value });
    else if (typeof value === 'string') key = value;
    else throw new InvalidBackupError(SYNTAX_REASON);
    return end;
  }

  function consumeText(newText: string): JsonPart[] {
    const parts: JsonPart[] = [];
    let start = findCharacter(text, NON_WHITESPACE, 0);
    while (start !== -1) {
      const end = consumeToken(start, parts);
      if (end === -1) break;
      start = findCharacter(text, NON_WHITESPACE, end);
    }
    const remainingLength = start === -1 ? 0 : text.length - start;
    // A slice keeps its source in memory, so it is taken from the latest read where possible, not from a whole photo.
    const source = remainingLength <= newText.length ? newText : text;
    text = source.slice(source.length - remainingLength);
    nextScanLength = Math.min(text.length * 2, MAX_ELEMENT_LENGTH);
    return parts;
  }

  return {
    split(bytes) {
      const isEnd = bytes.length === 0;
      const newText = rejectOnError(ENCODING_REASON, () => decoder.decode(bytes, { stream: !isEnd }));
      text += newText;
      // A photo spans many reads. Each scan copies the pending text, so none runs until the value can have ended.
      const isInsideValue = nextScanLength > 0 && findCharacter(newText, QUOTE_OR_BRACKET, 0) === -1;
      const parts =
        isEnd || text.length > (isInsideValue ? MAX_ELEMENT_LENGTH : nextScanLength)
          ? consumeText(newText)
          : [];
      if (isEnd && state === 'start') throw new InvalidBackupError('It is empty.');
      if (isEnd && state !== 'end') {
        throw new InvalidBackupError('It ends too early. It may not have been copied completely.');
      }
      return parts;
    },
  };
}
