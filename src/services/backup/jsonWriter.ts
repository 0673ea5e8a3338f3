import type { FileWriter } from '@/platform/fileSystem';

const FLUSH_LENGTH = 64 * 1024;
const OUTPUT_BYTE_COUNT = 256 * 1024;

/** Streams a JSON object whose last members are arrays, with one element on each line. */
export interface JsonWriter {
  /** Ends the previous array, and starts the array `key`. */
  startArray(key: string): void;
  appendElements(elements: readonly object[]): Promise<void>;
  /** Appends `element` with one more member: a string that needs no escapes, written piece by piece. */
  appendElementWithText(element: object, key: string, textPieces: Iterable<string>): Promise<void>;
  /** Ends the last array and the object, and returns the number of bytes written. */
  finish(): Promise<number>;
}

export function createJsonWriter(file: FileWriter, leadingMembers: object): JsonWriter {
  const encoder = new TextEncoder();
  // One array serves every write: the collector frees a discarded array's memory late.
  const outputBytes = new Uint8Array(OUTPUT_BYTE_COUNT);
  let bufferedText = JSON.stringify(leadingMembers).slice(0, -1);
  let arrayEnd = '';
  let elementSeparator = '';
  let byteCount = 0;

  async function flushBuffer(): Promise<void> {
    while (bufferedText !== '') {
      const { read, written } = encoder.encodeInto(bufferedText, outputBytes);
      bufferedText = bufferedText.slice(read);
      await file.write(outputBytes.subarray(0, written));
      byteCount += written;
    }
  }

  function startElement(text: string): void {
    bufferedText += elementSeparator + text;
    elementSeparator = ',\n';
  }

  return {
    startArray(key) {
      bufferedText += `${arrayEnd},\n${JSON.stringify(key)}:[`;
      arrayEnd = '\n]';
      elementSeparator = '\n';
    },

    async appendElements(elements) {
      for (const element of elements) {
        startElement(JSON.stringify(element));
        if (bufferedText.length >= FLUSH_LENGTH) await flushBuffer();
      }
    },

    async appendElementWithText(element, key, textPieces) {
      startElement(`${JSON.stringify(element).slice(0, -1)},${JSON.stringify(key)}:"`);
      for (const piece of textPieces) {
        bufferedText += piece;
        await flushBuffer();
      }
      bufferedText += '"}';
    },

    async finish() {
      bufferedText += `${arrayEnd}}\n`;
      await flushBuffer();
      return byteCount;
    },
  };
}
