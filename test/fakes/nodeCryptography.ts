import { randomBytes, randomUUID, webcrypto } from 'node:crypto';

import type { Base64Codec, Cryptography } from '@/platform/cryptography';

const pendingOperations = new Set<Promise<unknown>>();

function trackOperation(name: keyof Cryptography['subtle']) {
  return (...parameters: unknown[]) => {
    const operation = Reflect.apply(
      Reflect.get(webcrypto.subtle, name),
      webcrypto.subtle,
      parameters,
    ) as Promise<unknown>;
    const settlement: Promise<unknown> = operation
      .catch(() => undefined)
      .then(() => pendingOperations.delete(settlement));
    pendingOperations.add(settlement);
    return operation;
  };
}

/** Resolves to true after waiting for operations on Node's thread pool, which fake timers do not drive. */
export async function waitForCryptography() {
  const hasPendingOperations = pendingOperations.size > 0;
  await Promise.all(pendingOperations);
  return hasPendingOperations;
}

export const nodeCryptography: Cryptography = {
  subtle: {
    importKey: trackOperation('importKey'),
    deriveBits: trackOperation('deriveBits'),
    digest: trackOperation('digest'),
    encrypt: trackOperation('encrypt'),
    decrypt: trackOperation('decrypt'),
  } as Cryptography['subtle'],
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  generateUuid: randomUUID,
};

export const nodeBase64: Base64Codec = {
  encode: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
  decode(text) {
    const buffer = Buffer.from(text, 'base64');
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  },
};
