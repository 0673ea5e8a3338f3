import { randomBytes } from 'node:crypto';

import { generatePassword } from '@/domain/passwordGenerator';

/** Yields the byte values 0 to 255 in turn, repeatedly. */
function createCountingSource() {
  let nextByte = 0;
  return (byteCount: number) => Uint8Array.from({ length: byteCount }, () => nextByte++ % 256);
}

test('uses only the chosen character set, at the chosen length', () => {
  expect(generatePassword({ length: 30, setNames: ['digits'] }, randomBytes)).toMatch(/^\d{30}$/);
});

test('includes a character of every chosen set in the shortest password', () => {
  const setNames = ['lowercase', 'uppercase', 'digits', 'symbols'] as const;

  const passwords = Array.from({ length: 50 }, () => generatePassword({ length: 4, setNames }, randomBytes));

  for (const password of passwords)
    expect(password).toMatch(/^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[^a-zA-Z\d])/);
});

test('maps uniformly distributed bytes to uniformly distributed characters', () => {
  const password = generatePassword({ length: 2500, setNames: ['digits'] }, createCountingSource());

  const digitCounts = [...'0123456789'].map((digit) => password.split(digit).length - 1);

  expect(digitCounts).toEqual(Array(10).fill(250));
});

test('rejects options without a character set', () => {
  expect(() => generatePassword({ length: 8, setNames: [] }, randomBytes)).toThrow('setCount=0');
});
