const CHARACTER_SETS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_',
} as const;

export type CharacterSetName = keyof typeof CHARACTER_SETS;

export const MIN_GENERATED_LENGTH = 4;
export const MAX_GENERATED_LENGTH = 64;
const BYTE_VALUE_COUNT = 256;

export interface GeneratorOptions {
  length: number;
  setNames: readonly CharacterSetName[];
}

type RandomSource = (byteCount: number) => Uint8Array;

function drawCharacters(alphabet: string, length: number, getRandomBytes: RandomSource): string[] {
  // Bytes from `byteLimit` up are rejected, since their remainders would favour the first characters.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
  const characters: string[] = [];
  while (characters.length < length) {
    for (const byte of getRandomBytes(length - characters.length)) {
      if (byte < byteLimit) characters.push(alphabet.charAt(byte % alphabet.length));
    }
  }
  return characters;
}

/** Returns a uniform choice among the passwords that have a character from every set. */
export function generatePassword(
  { length, setNames }: GeneratorOptions,
  getRandomBytes: RandomSource,
): string {
  if (setNames.length === 0 || length < setNames.length) {
    throw new Error(`Invalid generator options: length=${length}, setCount=${setNames.length}`);
  }
  const sets = setNames.map((name) => CHARACTER_SETS[name]);
  for (;;) {
    const characters = drawCharacters(sets.join(''), length, getRandomBytes);
    if (sets.every((set) => characters.some((character) => set.includes(character))))
      return characters.join('');
  }
}
