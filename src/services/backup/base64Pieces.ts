import type { Base64Codec } from '@/platform/cryptography';
import type { Bytes } from '@/platform/fileSystem';

// A multiple of 3, so that only the last piece is padded. Small strings are collected much sooner than large ones.
const PIECE_BYTE_COUNT = 48 * 1024;

/** Yields strings whose concatenation is the base64 of `bytes`. */
export function* encodeBase64Pieces(base64: Base64Codec, bytes: Bytes): Generator<string> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTE_COUNT) {
    yield base64.encode(bytes.subarray(start, start + PIECE_BYTE_COUNT));
  }
}

/** Returns null when `text` is not base64. */
export function decodeBase64(base64: Base64Codec, text: string): Bytes | null {
  try {
    const bytes = base64.decode(text);
    // Encoding again is native, and much faster than a regular expression over a photo.
    let index = 0;
    for (const piece of encodeBase64Pieces(base64, bytes)) {
      if (piece !== text.slice(index, index + piece.length)) return null;
      index += piece.length;
    }
    return index === text.length ? bytes : null;
  } catch {
    return null;
  }
}
