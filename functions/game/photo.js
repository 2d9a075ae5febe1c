import base64 from 'base64-js';

/** Each photo is stored as two JPEGs, in `profiles/{uid}/{collection}/{placeId}`. */
export const PHOTO_VARIANTS = {
  full: { collection: 'photos', maxEdgePx: 1600, maxBytes: 1_000_000 },
  thumbnail: { collection: 'thumbnails', maxEdgePx: 560, maxBytes: 80_000 },
};

// Firestore's React Native build overflows the call stack on one large Bytes value. The size is a
// multiple of 3, so the base64 of consecutive chunks concatenates without padding.
const CHUNK_BYTES = 30_000;

export function splitIntoChunks(bytes) {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

// The Admin SDK reads a chunk as a Buffer, and the client SDK as its own Bytes class.
const encodeChunk = (chunk) =>
  chunk instanceof Uint8Array ? base64.fromByteArray(chunk) : chunk.toBase64();

/** Returns the JPEG of a photo or thumbnail document, `{ photoId, chunks }`, as base64. */
export const readPhotoBase64 = ({ chunks }) => chunks.map(encodeChunk).join('');

export const countBase64Bytes = (text) => base64.byteLength(text);
