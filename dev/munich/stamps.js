import { fromPair } from '../../functions/game/geo.js';
import { encloses } from '../../operator/city/places/geometry.js';
import { drawStamp } from '../../operator/city/stamps/drawStamp.js';
import { backdrop } from './backdrop.js';

const listShapes = (kind) =>
  backdrop.features
    .filter(({ properties }) => properties.kind === kind)
    .map(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? coordinates[0] : coordinates,
    )
    .map((pairs) => pairs.map(fromPair));

const LAYERS = {
  green: listShapes('park'),
  water: listShapes('water'),
  block: listShapes('building'),
  river: listShapes('river'),
  path: listShapes('path'),
  street: listShapes('street'),
  main: listShapes('main-street'),
};

/** Draws the stamp of a demo place from the backdrop. */
export function drawDemoStamp({ lat, lon, outline }) {
  const marker = { lat, lon };
  const parts =
    outline.length > 0
      ? outline
      : LAYERS.block.filter((ring) => encloses({ parts: [ring], isArea: true }, marker));
  return drawStamp({ marker, shape: { parts, isArea: parts.length > 0 } }, () => LAYERS);
}
