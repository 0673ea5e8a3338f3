import { InvalidBackupError } from '@/domain/backup/format';
import { base64, cryptography } from '@/platform/device/cryptography';
import { createChunkCipher } from '@/services/backup/chunkCipher';
import { deriveLock } from '@/services/locks/passwordHash';

import { createFakePlatform } from '../../fakes/fakePlatform';

jest.mock('react-native-nitro-modules', () => jest.requireActual<object>('./fakeNitroModules'));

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

const nodePlatform = createFakePlatform();
const phonePlatform = { ...nodePlatform, base64, crypto: cryptography };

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

test('derives the same lock as Node', async () => {
  const lockSalt = 'pbkdf2-sha256$600000$AAECAwQFBgcICQoLDA0ODw==';

  const lock = await deriveLock(phonePlatform, 'abcd', lockSalt);

  expect(lock).toEqual(await deriveLock(nodePlatform, 'abcd', lockSalt));
});

describe('backup chunks', () => {
  const KEY = new Uint8Array(32).fill(9);
  const PLAINTEXT = Uint8Array.of(1, 2, 3);
  const POSITION = { libraryId: 'library', chunkIndex: 0, isLastChunk: true };

  test.each([
    ['the phone', 'Node', phonePlatform, nodePlatform],
    ['Node', 'the phone', nodePlatform, phonePlatform],
  ])('encrypts on %s and decrypts on %s', async (_sourceName, _targetName, source, target) => {
    const ciphertext = await (await createChunkCipher(source, KEY)).encrypt(POSITION, PLAINTEXT);
    const targetCipher = await createChunkCipher(target, KEY);

    expect(await targetCipher.decrypt(POSITION, ciphertext)).toEqual(PLAINTEXT);
  });

  test('rejects a chunk whose associated data differs', async () => {
    const cipher = await createChunkCipher(phonePlatform, KEY);
    const ciphertext = await cipher.encrypt(POSITION, PLAINTEXT);

    await expect(cipher.decrypt({ ...POSITION, chunkIndex: 1 }, ciphertext)).rejects.toThrow(
      InvalidBackupError,
    );
  });
});
