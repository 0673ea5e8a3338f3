import fc from 'fast-check';

import { createUtf8Decoder } from '@/utils/utf8Decoder';

import { getPropertyOptions } from '../support/propertyOptions';

const encodeText = (text: string) => new TextEncoder().encode(text);

test('decodes ASCII runs and other characters, wherever the input is split', () => {
  const asciiRun = fc.nat(9000).map((length) => 'a'.repeat(length));
  const text = fc
    .array(fc.oneof(asciiRun, fc.constantFrom('é', '猫', '🙂', '\0')))
    .map((runs) => runs.join(''));

  fc.assert(
    fc.property(text, fc.nat(), (expectedText, position) => {
      const bytes = encodeText(expectedText);
      const splitIndex = position % (bytes.length + 1);
      const decode = createUtf8Decoder();
      expect(decode(bytes.subarray(0, splitIndex), false) + decode(bytes.subarray(splitIndex), true)).toBe(
        expectedText,
      );
    }),
    getPropertyOptions(200),
  );
});

test('rejects ASCII after an incomplete character', () => {
  const decode = createUtf8Decoder();
  decode(encodeText('é').subarray(0, 1), false);

  expect(() => decode(encodeText('abc'), false)).toThrow();
});

test('rejects an incomplete last character', () => {
  expect(() => createUtf8Decoder()(encodeText('猫').subarray(0, 2), true)).toThrow();
});

test('removes a byte order mark only at the start of the stream', () => {
  const decode = createUtf8Decoder();

  expect(decode(encodeText('\ufeffa'), false) + decode(encodeText('\ufeffb'), true)).toBe('a\ufeffb');
});
