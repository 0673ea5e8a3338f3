import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoSource, PickedPhoto, ResizeTarget } from '../pickers';
import { deleteLocalCopy, prepareDestination } from './filePaths';
import { hasErrorCode, ignoreRejection } from './nativeErrors';

const JPEG_QUALITY = 0.85;
const PERMISSION_ERROR_CODES = ['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'];

// At quality 1 the picker copies the original, and reports its size with the EXIF orientation applied.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync(PICKER_OPTIONS);
  return launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

function getPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Decoding applies the EXIF orientation and drops all metadata. The result is a file in the cache. */
async function encodeJpeg(uri: string, resizeTarget: ResizeTarget | null): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Each native object holds a bitmap of tens of megabytes, too large to leave to the garbage collector.
  try {
    if (resizeTarget) context.resize(resizeTarget);
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    // The gallery picker runs outside the app's process, and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    try {
      const result = await launchPicker(source, maxCount);
      return result.canceled
        ? { status: 'cancelled' }
        : { status: 'picked', photos: getPickedPhotos(result) };
    } catch (error) {
      if (hasErrorCode(error, PERMISSION_ERROR_CODES)) return { status: 'denied' };
      throw error;
    }
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result !== null && 'assets' in result ? getPickedPhotos(result) : [];
  },

  async saveAsJpeg(photo, resizeTarget, destination) {
    const { uri, width, height } = await encodeJpeg(photo.uri, resizeTarget).finally(() =>
      deleteLocalCopy(photo.uri),
    );
    try {
      await new File(uri).move(prepareDestination(destination), { overwrite: true });
      return { width, height };
    } finally {
      deleteLocalCopy(uri);
    }
  },

  clearImageCache: () => ignoreRejection(Image.clearMemoryCache()),
};
