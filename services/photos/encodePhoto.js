import { countBase64Bytes, PHOTO_VARIANTS } from '../../functions/game/photo.js';
import { Refusal } from '../../functions/game/refusals/index.js';

// Tried in order until the JPEG fits. `edgeFraction` scales the variant's `maxEdgePx`.
const ENCODING_STEPS = [
  { edgeFraction: 1, quality: 0.8 },
  { edgeFraction: 1, quality: 0.6 },
  { edgeFraction: 0.75, quality: 0.6 },
  { edgeFraction: 0.5, quality: 0.5 },
];

/** Keeps the aspect ratio and never enlarges. */
function fitDimensions({ width, height }, maxEdgePx) {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  const scaleEdge = (edgePx) => Math.max(1, Math.round(edgePx * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

async function encodeVariant(image, { maxEdgePx, maxBytes }) {
  for (const { edgeFraction, quality } of ENCODING_STEPS) {
    const dimensions = fitDimensions(image, maxEdgePx * edgeFraction);
    const base64 = await image.encodeJpeg({ ...dimensions, quality });
    if (countBase64Bytes(base64) <= maxBytes) return base64;
  }
  throw new Refusal('photo-too-large');
}

export const createJpegUri = (base64) => `data:image/jpeg;base64,${base64}`;

/** Converts the picked file at `uri` to the base64 JPEGs `{ full, thumbnail }`. */
export async function encodePhoto(images, uri) {
  const image = await images.decodeImage(uri).catch((cause) => {
    throw new Refusal('invalid-image', { cause });
  });
  try {
    return {
      full: await encodeVariant(image, PHOTO_VARIANTS.full),
      thumbnail: await encodeVariant(image, PHOTO_VARIANTS.thumbnail),
    };
  } finally {
    image.releaseBitmap();
  }
}
