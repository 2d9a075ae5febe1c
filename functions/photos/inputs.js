import { z } from 'zod';

import { change, id, instant } from '../game/inputs/fields.js';
import { PHOTO_VARIANTS } from '../game/photo.js';

const createJpegField = ({ maxBytes }) =>
  z
    .string()
    .max(4 * Math.ceil(maxBytes / 3), `Expected at most ${maxBytes} bytes, as base64.`)
    .pipe(z.base64());

// `changedAt` is the device time of the user's action, which orders the changes to one photo.
export const deletePhotoInput = change({ placeId: id, changedAt: instant });

export const savePhotoInput = deletePhotoInput.extend({
  photoId: id,
  full: createJpegField(PHOTO_VARIANTS.full),
  thumbnail: createJpegField(PHOTO_VARIANTS.thumbnail),
});
