import { FieldValue } from 'firebase-admin/firestore';

import { albumRef, discoveryRef, photoRefs } from '../discoveries/records.js';
import { PHOTO_VARIANTS, splitIntoChunks } from '../game/photo.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { transact } from '../platform/transact.js';
import { deletePhotoInput, savePhotoInput } from './inputs.js';
import { sanitizeJpeg } from './jpeg.js';

const RATE_LIMIT = { most: 200, perMs: HOUR_MS };

/**
 * Points the album at `photoId` (null for none) and runs `writeDocuments(tx)`, unless a change with
 * a later `changedAt` is already stored: a request that timed out on the device can still arrive
 * after its successor. Resolves to `{ photoId }` of the photo that the discovery now has.
 */
function applyPhotoChange(call, photoId, writeDocuments) {
  const { placeId } = call.input;
  // A device clock that is ahead must not block later changes.
  const changedAt = Math.min(call.input.changedAt, call.now);
  const pageRef = albumRef(call, placeId);

  return transact(call, { limit: RATE_LIMIT, reading: [pageRef] }, (tx, profile, [page]) => {
    if (!page?.entries?.[placeId]) throw new Refusal('discovery-not-found');
    const lastChangedAt = page.photoChangedAt?.[placeId] ?? 0;
    if (changedAt < lastChangedAt) return { photoId: page.photos?.[placeId] ?? null };

    writeDocuments(tx);
    tx.update(pageRef, {
      [`photos.${placeId}`]: photoId ?? FieldValue.delete(),
      [`photoChangedAt.${placeId}`]: changedAt,
    });
    return { photoId };
  });
}

function createPhotoDocument(input, variant) {
  const jpeg = sanitizeJpeg(Buffer.from(input[variant], 'base64'), PHOTO_VARIANTS[variant]);
  return { photoId: input.photoId, chunks: splitIntoChunks(jpeg) };
}

/** Adds or replaces the photo of a discovery. */
export const savePhoto = {
  input: savePhotoInput,
  run(call) {
    const { placeId, photoId } = call.input;
    const [photoRef, thumbnailRef] = photoRefs(call, placeId);
    const photoDocument = createPhotoDocument(call.input, 'full');
    const thumbnailDocument = createPhotoDocument(call.input, 'thumbnail');

    return applyPhotoChange(call, photoId, (tx) => {
      tx.set(photoRef, photoDocument);
      tx.set(thumbnailRef, thumbnailDocument);
      tx.update(discoveryRef(call, placeId), { photoUrl: photoRef.path });
    });
  },
};

export const deletePhoto = {
  input: deletePhotoInput,
  run(call) {
    const { placeId } = call.input;
    return applyPhotoChange(call, null, (tx) => {
      for (const ref of photoRefs(call, placeId)) tx.delete(ref);
      tx.update(discoveryRef(call, placeId), { photoUrl: null });
    });
  },
};
