import type { Bytes } from './fileSystem';

export interface Cryptography {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'digest' | 'encrypt' | 'decrypt'>;
  getRandomBytes(byteCount: number): Bytes;
  generateUuid(): string;
}

/** Implemented natively, since photos make up most of a backup's size. */
export interface Base64Codec {
  encode(bytes: Bytes): string;
  /** The result for text that is not base64 is unspecified, so callers validate untrusted text. */
  decode(text: string): Bytes;
}

export interface KeyStore {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
}
