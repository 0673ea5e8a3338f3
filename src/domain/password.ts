import * as yup from 'yup';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits';

import { countCodePoints, truncateText } from './text';

export const passwordSchema = yup
  .string()
  .test('length', `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`, (password = '') => {
    const length = countCodePoints(password.normalize('NFC'));
    return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
  });

export type PasswordStrength = 'weak' | 'fair' | 'strong';

const CHARACTER_CLASSES = [
  { pattern: /[a-z]/, size: 26 },
  { pattern: /[A-Z]/, size: 26 },
  { pattern: /\d/, size: 10 },
  { pattern: /[^a-zA-Z\d]/, size: 16 },
];
const COMMON_WORD_PATTERN =
  /p[a@]ssw[o0]rd|qwert[yz]|azerty|letmein|welcome|iloveyou|admin|secret|(19|20)\d\d/gi;
const FAIR_BIT_COUNT = 45;
const STRONG_BIT_COUNT = 70;

/** A rough estimate, in which repeats, runs such as `1234`, years and the commonest words add almost nothing. */
export function getPasswordStrength(typedText: string): PasswordStrength {
  // The search for repeats is quadratic, and pasted text can be of any length.
  const password = truncateText(typedText, MAX_PASSWORD_LENGTH);
  const reducedPassword = password.replace(COMMON_WORD_PATTERN, '0').replace(/(.{2,}?)\1+/g, '$1');
  const codePoints = Array.from(reducedPassword, (character) => character.codePointAt(0) ?? 0);
  const effectiveLength = codePoints.filter(
    (codePoint, index) => Math.abs(codePoint - (codePoints[index - 1] ?? -2)) > 1,
  ).length;
  const alphabetSize = CHARACTER_CLASSES.filter(({ pattern }) => pattern.test(password)).reduce(
    (sum, { size }) => sum + size,
    0,
  );
  const bitCount = effectiveLength * Math.log2(alphabetSize);
  if (bitCount >= STRONG_BIT_COUNT) return 'strong';
  return bitCount >= FAIR_BIT_COUNT ? 'fair' : 'weak';
}
