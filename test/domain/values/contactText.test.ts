import { addMissingScheme, isEmailAddress, isPhoneNumber, isWebUrl } from '@/domain/values/contactText';

test.each([
  [' example.com/menu ', 'https://example.com/menu'],
  ['http://example.com', 'http://example.com'],
  ['93.5', '93.5'],
  ['name@example.com', 'name@example.com'],
])('addMissingScheme("%s") is %s', (text, expectedUrl) => {
  expect(addMissingScheme(text)).toBe(expectedUrl);
});

test.each([
  ['HTTPS://example.com/a?b#c', true],
  ['javascript:alert(1)', false],
  ['ftp://example.com', false],
  ['https://', false],
])('isWebUrl(%s) is %s', (text, expectedResult) => {
  expect(isWebUrl(text)).toBe(expectedResult);
});

test.each([
  ['first.last+tag@example.co.uk', true],
  ['name@example', false],
  ['a@example.com ::: b@example.org', false],
])('isEmailAddress(%s) is %s', (text, expectedResult) => {
  expect(isEmailAddress(text)).toBe(expectedResult);
});

test.each([
  ['+1 (202) 555-0143 ext. 12', true],
  ['112', true],
  ['12', false],
  ['call me', false],
])('isPhoneNumber(%s) is %s', (text, expectedResult) => {
  expect(isPhoneNumber(text)).toBe(expectedResult);
});
