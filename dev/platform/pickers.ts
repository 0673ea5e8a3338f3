import type { FileSystem } from '@/platform/fileSystem';
import type { DocumentPicker, PhotoPicker, PickedPhoto } from '@/platform/pickers';

import { encodeJpeg } from './canvas';
import { isFaultActive } from './faults';

function chooseFiles(attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  const { src: uri, width, height } = await loadImage(URL.createObjectURL(file));
  return { uri, width, height };
}

/** The camera and the gallery both open the browser's file chooser. */
export function createBrowserPhotoPicker(files: FileSystem): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (isFaultActive('deniedPhotos')) return { status: 'denied' };
      const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: source === 'gallery' });
      if (chosenFiles.length === 0) return { status: 'cancelled' };
      return {
        status: 'picked',
        photos: await Promise.all(chosenFiles.slice(0, maxCount).map(toPickedPhoto)),
      };
    },
    getPendingPhotos: () => Promise.resolve([]),
    async saveAsJpeg(photo, resizeTarget, destination) {
      const target = resizeTarget ?? { width: photo.width };
      const scale = 'width' in target ? target.width / photo.width : target.height / photo.height;
      const size = { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
      const image = await loadImage(photo.uri);
      await files.write(
        destination,
        await encodeJpeg(size, (drawing) => drawing.drawImage(image, 0, 0, size.width, size.height)),
      );
      URL.revokeObjectURL(photo.uri);
      return size;
    },
    clearImageCache: () => Promise.resolve(),
  };
}

export function createBrowserDocumentPicker(files: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({});
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        copyTo: async (destination) => files.write(destination, new Uint8Array(await file.arrayBuffer())),
      };
    },
  };
}
