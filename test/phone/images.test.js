import { File, Paths } from 'expo-file-system';

import { images } from '../../drivers/images.js';
import { getNativeModule } from './support/nativeModules.js';

const nativePicker = getNativeModule('ExponentImagePicker');
const nativeManipulator = getNativeModule('ExpoImageManipulator');
const ENCODING = { width: 1200, height: 1600, quality: 0.8 };

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write('pixels');
  return file;
}

function mockManipulator() {
  const pickedFile = createCacheFile('picked.heic');
  const encodedFile = createCacheFile('encoded.jpg');
  const nativeImage = {
    width: 3000,
    height: 4000,
    saveAsync: jest.fn(async () => ({ uri: encodedFile.uri, base64: '/9j/' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => nativeImage),
    release: jest.fn(),
  };
  nativeManipulator.manipulate.mockReturnValue(context);
  return { pickedFile, encodedFile, nativeImage, context };
}

test('the gallery resolves to the picked URI', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///picked.jpg' }],
  });
  expect(await images.pickImage('gallery')).toBe('file:///picked.jpg');
});

test('the gallery offers only images', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await images.pickImage('gallery');
  expect(nativePicker.launchImageLibraryAsync.mock.lastCall[0].mediaTypes).toEqual(['images']);
});

test('a cancelled camera resolves to null', async () => {
  nativePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await images.pickImage('camera')).toBeNull();
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///picked.jpg' }] }, 'file:///picked.jpg'],
  [{ code: 'ERR_PICKER', message: 'Failed' }, null],
  [null, null],
])('recoverImage converts the pending result %j to %j', async (pendingResult, expected) => {
  nativePicker.getPendingResultAsync = async () => pendingResult;

  expect(await images.recoverImage()).toBe(expected);
});

test('encodeJpeg resolves to base64 at the requested size and quality', async () => {
  const { pickedFile, nativeImage, context } = mockManipulator();
  const image = await images.decodeImage(pickedFile.uri);

  expect(await image.encodeJpeg(ENCODING)).toBe('/9j/');
  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(nativeImage.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
    base64: true,
  });
});

test('no copy of the photo remains in the cache directory', async () => {
  const { pickedFile, encodedFile } = mockManipulator();
  const image = await images.decodeImage(pickedFile.uri);

  await image.encodeJpeg(ENCODING);

  expect([pickedFile.exists, encodedFile.exists]).toEqual([false, false]);
});

test('a file that fails to decode is deleted', async () => {
  const { pickedFile, context } = mockManipulator();
  context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

  await expect(images.decodeImage(pickedFile.uri)).rejects.toThrow('Could not load the image');
  expect(pickedFile.exists).toBe(false);
});
