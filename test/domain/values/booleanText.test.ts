import { parseBoolean } from '@/domain/values/booleanText';

test.each(['Yes', ' TRUE ', '1', 'x', '✓', 'WAHR'])('parses "%s" as true', (text) => {
  expect(parseBoolean(text)).toBe(true);
});

test.each(['No', 'false', '0', 'FALSCH'])('parses "%s" as false', (text) => {
  expect(parseBoolean(text)).toBe(false);
});

test.each(['maybe', '2', 'F'])('rejects "%s"', (text) => {
  expect(parseBoolean(text)).toBeNull();
});
