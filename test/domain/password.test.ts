import { getPasswordStrength } from '@/domain/password';

test.each([
  ['abcd', 'weak'],
  ['12345678901234567890', 'weak'],
  ['aaaaaaaaaaaaaaaaaaaaaaaa', 'weak'],
  ['Password2026!', 'weak'],
  ['x7!Qm2#vL', 'fair'],
  ['plum ladder fjord orbit', 'strong'],
])('rates %s as %s', (password, expectedStrength) => {
  expect(getPasswordStrength(password)).toBe(expectedStrength);
});

test('ignores the characters past the maximum length', () => {
  expect(getPasswordStrength(`${'a'.repeat(64)}x7!Qm2#vL plum ladder fjord`)).toBe('weak');
});
