/** Each byte of a block becomes one argument of a call, and Hermes limits their number. */
const BLOCK_BYTE_COUNT = 4096;

/** Decodes the next bytes of a stream. Throws a `TypeError` for invalid UTF-8, or for an incomplete last character. */
export type Utf8Decoder = (bytes: Uint8Array, isLast: boolean) => string;

/**
 * The phone's `TextDecoder` is JavaScript that visits every byte. Blocks of ASCII, such as a backup's photos in
 * base64, are converted and checked by built-in functions instead, which is several times faster.
 */
export function createUtf8Decoder(): Utf8Decoder {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const encoder = new TextEncoder();

  function decodeBlock(block: Uint8Array): string {
    const latin1Text = Reflect.apply(String.fromCharCode, null, block) as string;
    const isAscii = encoder.encode(latin1Text).length === block.length;
    // The decoder still receives the first byte, so that it rejects an incomplete character before the block.
    return isAscii
      ? decoder.decode(block.subarray(0, 1), { stream: true }) + latin1Text.slice(1)
      : decoder.decode(block, { stream: true });
  }

  return (bytes, isLast) => {
    const texts: string[] = [];
    for (let start = 0; start < bytes.length; start += BLOCK_BYTE_COUNT) {
      texts.push(decodeBlock(bytes.subarray(start, start + BLOCK_BYTE_COUNT)));
    }
    if (isLast) texts.push(decoder.decode());
    return texts.join('');
  };
}
