import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

// Quality 1 skips the picker's own compression, so the photo is encoded only once.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function pickImage(source) {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
  return canceled ? null : assets[0].uri;
}

async function recoverImage() {
  const result = await getPendingResultAsync();
  return result?.assets?.[0].uri ?? null;
}

// Contexts and images hold native bitmaps, which garbage collection frees too late.
const renderImage = (context) => context.renderAsync().finally(() => context.release());

async function encodeJpeg(image, { width, height, quality }) {
  const resizedImage = await renderImage(
    ImageManipulator.manipulate(image).resize({ width, height }),
  );
  const { uri, base64 } = await resizedImage
    .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
    .finally(() => resizedImage.release());
  new File(uri).delete();
  return base64;
}

async function decodeImage(uri) {
  // `uri` is the picker's copy in the cache directory, which still has the location metadata.
  const image = await renderImage(ImageManipulator.manipulate(uri)).finally(() =>
    new File(uri).delete(),
  );
  return {
    width: image.width,
    height: image.height,
    encodeJpeg: (options) => encodeJpeg(image, options),
    releaseBitmap: () => image.release(),
  };
}

/**
 * - `pickImage('camera' or 'gallery')` resolves to the URI of a temporary file, or null if
 *   cancelled. 'camera' needs the permission of the camera driver; 'gallery' needs none.
 * - `recoverImage()` resolves, once, to the URI that `pickImage` could not return because Android
 *   destroyed the app's activity behind the picker. Otherwise it resolves to null.
 * - `decodeImage(uri)` deletes that file, and rejects if it is not an image. It resolves to the
 *   upright bitmap: `{ width, height, encodeJpeg, releaseBitmap }`.
 * - `encodeJpeg({ width, height, quality })` resolves to base64 with none of the file's metadata.
 *   `quality` is from 0 to 1. Call the synchronous `releaseBitmap()` after the last encoding.
 */
export const images = { pickImage, recoverImage, decodeImage };
