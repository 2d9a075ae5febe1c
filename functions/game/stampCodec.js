// A stamp is a list of shapes as ASCII text. A shape is one character for its layer, then two for
// each point: x and y on a square grid whose origin is the north-west corner.

export const STAMP_GRID_SIZE = 80;
// 500 with the quotes of a JSON string.
export const MAX_STAMP_BYTES = 498;
export const STAMP_LAYERS = [
  'green',
  'water',
  'block',
  'river',
  'path',
  'street',
  'main',
  'outline',
];

// Printable characters that JSON does not escape.
const ALPHABET = Array.from({ length: 92 }, (_, index) => String.fromCharCode(35 + index))
  .join('')
  .replace('\\', '');
const FIRST_LAYER_CODE = STAMP_GRID_SIZE + 1;

export const countShapeBytes = (pointCount) => 1 + 2 * pointCount;

/** `points` are `[x, y]` pairs of integers from 0 to STAMP_GRID_SIZE. */
export const encodeStampShape = ({ layer, points }) =>
  ALPHABET[FIRST_LAYER_CODE + STAMP_LAYERS.indexOf(layer)] +
  points.map((point) => ALPHABET[point[0]] + ALPHABET[point[1]]).join('');

/** Returns the `{ layer, points }` shapes of `stamp`. */
export function decodeStamp(stamp) {
  const shapes = [];
  for (let index = 0; index < stamp.length; index += 1) {
    const code = ALPHABET.indexOf(stamp[index]);
    if (code >= FIRST_LAYER_CODE) {
      shapes.push({ layer: STAMP_LAYERS[code - FIRST_LAYER_CODE], points: [] });
    } else {
      index += 1;
      shapes.at(-1).points.push([code, ALPHABET.indexOf(stamp[index])]);
    }
  }
  return shapes;
}
