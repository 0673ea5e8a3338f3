import fc from 'fast-check';

import { InvalidBackupError } from '@/domain/backup/format';
import { createJsonSplitter, MAX_ELEMENT_LENGTH } from '@/domain/backup/jsonSplitter';

import { getPropertyOptions } from '../../support/propertyOptions';

/** Feeds `text` in reads of `readByteCount` bytes, and assembles the parts into an object again. */
function splitAndAssemble(text: string, readByteCount = 1_000_000) {
  const bytes = new TextEncoder().encode(text);
  const splitter = createJsonSplitter();
  const members = new Map<string, unknown>();
  for (let start = 0; start < bytes.length + readByteCount; start += readByteCount) {
    for (const { kind, key, value } of splitter.split(bytes.subarray(start, start + readByteCount))) {
      if (kind === 'member') members.set(key, value);
      else (members.get(key) as unknown[]).push(value);
    }
  }
  return Object.fromEntries(members);
}

test('equals JSON.parse for any object, indentation and read size', () => {
  const object = fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 4, stringUnit: 'binary' }));
  const indentation = fc.constantFrom('', '  ', '\t', '\r\n');
  fc.assert(
    fc.property(object, indentation, fc.integer({ min: 1, max: 64 }), (value, space, readByteCount) => {
      const text = JSON.stringify(value, null, space);
      expect(splitAndAssemble(text, readByteCount)).toEqual(JSON.parse(text));
    }),
    getPropertyOptions(300),
  );
});

test('ends a string at a quote that follows an escaped backslash', () => {
  expect(splitAndAssemble(String.raw`{"a":[["\\","\"]","\\\"}"]]}`, 1)).toEqual({
    a: [['\\', '"]', '\\"}']],
  });
});

test.each([
  '[]',
  '{"a":1,}',
  '{"a":[1,]}',
  '{"a":[1 2]}',
  '{"a" 1}',
  '{1:2}',
  '{"a":[{]}]}',
  '{"a":tru}',
  '{"a":1}{}',
  '{"a":"b',
])('rejects the malformed document %s', (text) => {
  expect(() => splitAndAssemble(text)).toThrow(InvalidBackupError);
});

test.each([
  ['nesting depth', '['.repeat(100)],
  ['structure length', `[${'0,'.repeat(600_000)}`],
  ['element length', `"${'a'.repeat(MAX_ELEMENT_LENGTH)}`],
])('rejects an element past the %s limit before the input ends', (_name, elementStart) => {
  const bytes = new TextEncoder().encode(`{"a":[${elementStart}`);

  expect(() => createJsonSplitter().split(bytes)).toThrow('far larger');
});
