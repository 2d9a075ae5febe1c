/** Opens the browser's file chooser for both the camera and the gallery. */
function pickImage() {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(URL.createObjectURL(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeJpeg(bitmap, { width, height, quality }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
  return base64;
}

async function decodeImage(uri) {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const bitmap = await createImageBitmap(blob);
  return {
    width: bitmap.width,
    height: bitmap.height,
    encodeJpeg: (options) => encodeJpeg(bitmap, options),
    releaseBitmap: () => bitmap.close(),
  };
}

export const createImagesStandIn = () => ({
  pickImage,
  decodeImage,
  recoverImage: async () => null,
});
