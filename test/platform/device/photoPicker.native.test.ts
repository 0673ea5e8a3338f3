import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { resolveFile } from '@/platform/device/filePaths';
import { photoPicker } from '@/platform/device/photoPicker';

import { createFile, createNativeError, deleteAppFiles, isIos, listNames } from './deviceTestSupport';

jest.mock('expo-image-picker');
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: Paths.join(Paths.cache, 'picked.heic'), width: 3000, height: 4000 };
const PICKER_RESULT = { canceled: false as const, assets: [{ ...PHOTO, fileName: 'IMG_1.HEIC' }] };
const ENCODED_SIZE = { width: 1536, height: 2048 };
const DESTINATION = 'document/photos/photo.jpg';

function mockCameraPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

function mockManipulator() {
  const saveImage = async () => ({
    ...ENCODED_SIZE,
    uri: createFile(Paths.join(Paths.cache, 'encoded.jpg'), 'JPEG').uri,
  });
  const image = { saveAsync: jest.fn(saveImage), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  jest.clearAllMocks();
  createFile(PHOTO.uri);
  jest.mocked(launchCameraAsync).mockResolvedValue(PICKER_RESULT);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
});

afterEach(deleteAppFiles);

describe('pickPhotos', () => {
  test.each(['gallery', 'camera'] as const)('returns the photos from the %s', async (source) => {
    mockCameraPermission(true);

    expect(await photoPicker.pickPhotos(source, 5)).toEqual({ status: 'picked', photos: [PHOTO] });
  });

  test('requests no permission for the gallery', async () => {
    await photoPicker.pickPhotos('gallery', 5);

    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('limits the gallery selection to maxCount images', async () => {
    await photoPicker.pickPhotos('gallery', 5);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: 5 }),
    );
  });

  test('reports a cancellation', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos('gallery', 5)).toEqual({ status: 'cancelled' });
  });

  test('reports a refused camera permission as denied', async () => {
    mockCameraPermission(false);

    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  test.each(['gallery', 'camera'] as const)(
    'reports a permission error of the %s as denied',
    async (source) => {
      mockCameraPermission(true);
      const code = isIos ? 'ERR_MISSING_CAMERA_PERMISSION' : 'ERR_USER_REJECTED_PERMISSIONS';
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      jest.mocked(launchPicker).mockRejectedValue(createNativeError(code));

      expect(await photoPicker.pickPhotos(source, 1)).toEqual({ status: 'denied' });
    },
  );

  test('rejects on any other picker error', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_IMAGE'));

    await expect(photoPicker.pickPhotos('gallery', 1)).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
  });
});

test.each([
  ['a picker result', PICKER_RESULT, [PHOTO]],
  ['no result', null, []],
  ['an error result', { code: 'ERR_UNEXPECTED', message: 'Picker failed' }, []],
])('returns the pending photos of %s', async (_description, result, expectedPhotos) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotos()).toEqual(expectedPhotos);
});

describe('saveAsJpeg', () => {
  test('writes the encoded image to the destination', async () => {
    mockManipulator();

    await photoPicker.saveAsJpeg(PHOTO, null, DESTINATION);

    expect(await resolveFile(DESTINATION).text()).toBe('JPEG');
  });

  test('returns the size of the encoded image', async () => {
    mockManipulator();

    expect(await photoPicker.saveAsJpeg(PHOTO, { height: 2048 }, DESTINATION)).toEqual(ENCODED_SIZE);
  });

  test.each([
    [{ height: 2048 }, [[{ height: 2048 }]]],
    [null, []],
  ])('resizes according to resizeTarget %j', async (resizeTarget, expectedCalls) => {
    const { context } = mockManipulator();

    await photoPicker.saveAsJpeg(PHOTO, resizeTarget, DESTINATION);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('leaves no copy in the cache', async () => {
    mockManipulator();

    await photoPicker.saveAsJpeg(PHOTO, null, DESTINATION);

    expect(listNames(Paths.cache)).toEqual([]);
  });

  test('leaves no copy in the cache when decoding fails', async () => {
    mockManipulator().context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

    await expect(photoPicker.saveAsJpeg(PHOTO, null, DESTINATION)).rejects.toThrow('Decoding failed');

    expect(listNames(Paths.cache)).toEqual([]);
  });

  test('does not delete a photo behind a content URI', async () => {
    mockManipulator();
    const { uri } = createFile('content://media/picker/17');

    await photoPicker.saveAsJpeg({ ...PHOTO, uri }, null, DESTINATION);

    expect(new File(uri).exists).toBe(true);
  });

  test('releases the native bitmaps when encoding fails', async () => {
    const { context, image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoPicker.saveAsJpeg(PHOTO, null, DESTINATION)).rejects.toThrow('ENOSPC');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
  });
});

test('resolves when clearing the image cache fails', async () => {
  jest.mocked(Image.clearMemoryCache).mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

  await expect(photoPicker.clearImageCache()).resolves.toBeUndefined();
});
