import { Refusal } from '../../functions/game/refusals/index.js';

const PHOTO_DIRECTORY = 'photos';

const getPath = (photoId, variant) => `${PHOTO_DIRECTORY}/${photoId}.${variant}`;

/** Stores base64 JPEGs by relative path, because iOS moves the documents directory on an update. */
export const createPhotoFiles = (files) => ({
  readJpeg: (photoId, variant) => files.readRecord(getPath(photoId, variant)),
  writeJpeg: (photoId, variant, base64) => files.writeText(getPath(photoId, variant), base64),

  /** For the server to judge, which also accepts a JPEG with data after its end marker. */
  async readUncheckedJpegs(photoId) {
    const full = await files.readText(getPath(photoId, 'full'));
    const thumbnail = await files.readText(getPath(photoId, 'thumbnail'));
    if (!full || !thumbnail) throw new Refusal('photo-not-found');
    return { full, thumbnail };
  },

  /** `getRetainedIds` returns a Set per variant. It is called after the listing, so that it is current. */
  async deleteUnusedJpegs(getRetainedIds) {
    const fileNames = await files.listDirectory(PHOTO_DIRECTORY);
    const retainedIds = getRetainedIds();
    for (const fileName of fileNames) {
      const [photoId, variant] = fileName.split('.');
      if (!retainedIds[variant]?.has(photoId)) await files.deletePath(getPath(photoId, variant));
    }
  },
});
