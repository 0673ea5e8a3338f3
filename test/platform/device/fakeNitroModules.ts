// The C++ objects of react-native-quick-crypto, implemented on node:crypto. The library's JavaScript,
// which validates and converts every argument, runs unchanged above them.
import {
  type CipherGCM,
  type CipherGCMTypes,
  createCipheriv,
  createDecipheriv,
  createHash,
  type DecipherGCM,
  type Hash,
  pbkdf2Sync,
  randomFillSync,
} from 'node:crypto';

interface CipherOptions {
  isCipher: boolean;
  cipherType: CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

const toArrayBuffer = (bytes: Uint8Array) => new Uint8Array(bytes).buffer;

function createKeyHandle() {
  let key: ArrayBuffer;
  return {
    init: (_keyType: number, data: ArrayBuffer) => void (key = data),
    exportKey: () => key,
    getSymmetricKeySize: () => key.byteLength,
  };
}

function createHashHandle() {
  let hash: Hash;
  return {
    createHash: (algorithm: string) => void (hash = createHash(algorithm)),
    update: (data: ArrayBuffer) => void hash.update(Buffer.from(data)),
    digest: () => toArrayBuffer(hash.digest()),
  };
}

function createCipher({ isCipher, cipherType, cipherKey, iv }: CipherOptions) {
  const parameters = [cipherType, Buffer.from(cipherKey), Buffer.from(iv)] as const;
  const cipher = isCipher ? createCipheriv(...parameters) : createDecipheriv(...parameters);
  return {
    setAAD: (data: ArrayBuffer) => cipher.setAAD(Buffer.from(data)),
    setAuthTag: (tag: ArrayBuffer) => (cipher as DecipherGCM).setAuthTag(Buffer.from(tag)),
    getAuthTag: () => toArrayBuffer((cipher as CipherGCM).getAuthTag()),
    update: (data: ArrayBuffer) => toArrayBuffer(cipher.update(Buffer.from(data))),
    final: () => toArrayBuffer(cipher.final()),
  };
}

async function pbkdf2(password: ArrayBuffer, salt: ArrayBuffer, ...options: [number, number, string]) {
  return toArrayBuffer(pbkdf2Sync(Buffer.from(password), Buffer.from(salt), ...options));
}

const FACTORIES: Record<string, () => object> = {
  CipherFactory: () => ({ createCipher }),
  Hash: createHashHandle,
  KeyObjectHandle: createKeyHandle,
  Pbkdf2: () => ({ pbkdf2 }),
  Random: () => ({
    randomFillSync: (buffer: ArrayBuffer, offset: number, size: number) =>
      randomFillSync(Buffer.from(buffer), offset, size),
  }),
};

// The library creates several other objects at import, which the app never calls.
export const NitroModules = { createHybridObject: (name: string) => FACTORIES[name]?.() ?? {} };
