import type { FileWriter } from '@/platform/fileSystem';

const FLUSH_LENGTH = 64 * 1024;

/** Streams a JSON object whose last members are arrays, with one element on each line. */
export interface JsonWriter {
  /** Ends the previous array, and starts the array `key`. */
  startArray(key: string): void;
  appendElements(elements: readonly object[]): Promise<void>;
  /** Ends the last array and the object, and returns the number of bytes written. */
  finish(): Promise<number>;
}

export function createJsonWriter(file: FileWriter, leadingMembers: object): JsonWriter {
  const encoder = new TextEncoder();
  let bufferedText = JSON.stringify(leadingMembers).slice(0, -1);
  let arrayEnd = '';
  let elementSeparator = '';
  let byteCount = 0;

  async function flushBuffer(): Promise<void> {
    const bytes = encoder.encode(bufferedText);
    bufferedText = '';
    await file.write(bytes);
    byteCount += bytes.length;
  }

  return {
    startArray(key) {
      bufferedText += `${arrayEnd},\n${JSON.stringify(key)}:[`;
      arrayEnd = '\n]';
      elementSeparator = '\n';
    },

    async appendElements(elements) {
      for (const element of elements) {
        bufferedText += elementSeparator + JSON.stringify(element);
        elementSeparator = ',\n';
        if (bufferedText.length >= FLUSH_LENGTH) await flushBuffer();
      }
    },

    async finish() {
      bufferedText += `${arrayEnd}}\n`;
      await flushBuffer();
      return byteCount;
    },
  };
}
