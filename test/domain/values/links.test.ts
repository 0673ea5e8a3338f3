import { buildLink } from '@/domain/values/links';

test.each([
  ['url', 'HTTPS://example.com/Menu?day=1', 'https://example.com/Menu?day=1'],
  ['phone', '+1 (202) 555-0143', 'tel:+12025550143'],
  ['phone', '202 555 0143 ext. 12', 'tel:2025550143,12'],
  ['phone', '*100#', 'tel:*100%23'],
  ['email', 'name@example.com', 'mailto:name@example.com'],
  ['email', 'a?subject=b&c@example.com', 'mailto:a%3Fsubject%3Db%26c@example.com'],
] as const)('builds the %s link for %s', (type, text, expectedLink) => {
  expect(buildLink(type, text)).toBe(expectedLink);
});

test.each([
  ['url', 'javascript:alert(1)'],
  ['url', 'file:///notes.txt'],
  ['phone', 'call me'],
  ['email', 'name@example.com?subject=hello'],
] as const)('returns null for the invalid %s value %s', (type, text) => {
  expect(buildLink(type, text)).toBeNull();
});
