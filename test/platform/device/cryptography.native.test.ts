import { base64, cryptography } from '@/platform/device/cryptography';
import { deriveLock } from '@/services/locks/passwordHash';

import { createFakePlatform } from '../../fakes/fakePlatform';

// The library's own Jest mock forwards to node:crypto.
jest.mock('react-native-quick-crypto', () => jest.requireActual<object>('react-native-quick-crypto/jest'));

// Only the C++ module is replaced, so the library's handling of array views runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const quickBase64 = {
    base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (text: string) => new Uint8Array(Buffer.from(text, 'base64')).buffer,
  };
  return {
    ...registry,
    getEnforcing: (name: string) => (name === 'QuickBase64' ? quickBase64 : registry.getEnforcing(name)),
  };
});

test('encodes only the bytes of an array view', () => {
  expect(base64.encode(Uint8Array.of(0, 251, 255, 0).subarray(1, 3))).toBe('+/8=');
});

test('decodes the standard base64 alphabet', () => {
  expect([...base64.decode('+/8=')]).toEqual([251, 255]);
});

test('returns the requested number of random bytes', () => {
  expect(cryptography.getRandomBytes(32)).toHaveLength(32);
});

test('returns different random bytes on each call', () => {
  expect(cryptography.getRandomBytes(32)).not.toEqual(cryptography.getRandomBytes(32));
});

test('generates a version 4 UUID', () => {
  expect(cryptography.generateUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});

test('derives the same lock as the other platforms', async () => {
  const fakePlatform = createFakePlatform();
  const lockSalt = 'pbkdf2-sha256$600000$AAECAwQFBgcICQoLDA0ODw==';

  const lock = await deriveLock({ ...fakePlatform, base64, crypto: cryptography }, 'abcd', lockSalt);

  expect(lock).toEqual(await deriveLock(fakePlatform, 'abcd', lockSalt));
});
