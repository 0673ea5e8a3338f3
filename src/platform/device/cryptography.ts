import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { getRandomValues, randomUUID, subtle } from 'react-native-quick-crypto';

import type { Base64Codec, Cryptography } from '../cryptography';
import type { Bytes } from '../fileSystem';

export const cryptography: Cryptography = {
  // The library implements Web Crypto, but declares its own CryptoKey and algorithm types.
  subtle: subtle as unknown as Cryptography['subtle'],
  getRandomBytes(byteCount) {
    const bytes = new Uint8Array(byteCount);
    getRandomValues(bytes);
    return bytes;
  },
  generateUuid: () => randomUUID(),
};

export const base64: Base64Codec = {
  encode: (bytes) => fromByteArray(bytes),
  decode: (text) => toByteArray(text) as Bytes,
};
