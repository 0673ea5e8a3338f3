import type { Bytes, FilePath, FileSystem } from '@/platform/fileSystem';
import type { PhotoPickResult, PickedDocument, PickedPhoto, ResizeTarget } from '@/platform/pickers';

/** A saved photo's bytes are its URI in UTF-8, so a test can tell photos apart. */
export function createFakePhotoPicker(files: FileSystem) {
  const picker = {
    nextResult: { status: 'cancelled' } as PhotoPickResult | Promise<PhotoPickResult>,
    pendingPhotos: [] as PickedPhoto[],
    cacheClearCount: 0,
    pickPhotos: () => Promise.resolve(picker.nextResult),
    getPendingPhotos: () => Promise.resolve(picker.pendingPhotos.splice(0)),
    async saveAsJpeg(photo: PickedPhoto, resizeTarget: ResizeTarget | null, destination: FilePath) {
      await files.write(destination, new TextEncoder().encode(photo.uri));
      const target = resizeTarget ?? { width: photo.width };
      const scale = 'width' in target ? target.width / photo.width : target.height / photo.height;
      return { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
    },
    clearImageCache() {
      picker.cacheClearCount += 1;
      return Promise.resolve();
    },
  };
  return picker;
}

export function createFakeDocumentPicker(files: FileSystem) {
  let nextDocument: PickedDocument | null = null;
  return {
    /** Sets the file that the user picks, and returns it. */
    setDocument(name: string, contents: Bytes | string): PickedDocument {
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      nextDocument = {
        name,
        byteCount: bytes.length,
        copyTo: (destination) => files.write(destination, bytes),
      };
      return nextDocument;
    },
    pickDocument: () => Promise.resolve(nextDocument),
  };
}
