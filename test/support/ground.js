import { findCobble, packCell } from '../../functions/game/ground/grid.js';

/** The ids of `size` rows and columns of cobbles around `center`, `spacing` cobbles apart. */
export function listCobbleBlock(center, size, spacing = 1) {
  const offsets = Array.from({ length: size }, (_, index) => (index - (size >> 1)) * spacing);
  const centerId = findCobble(center);
  return offsets.flatMap((row) => offsets.map((column) => centerId + packCell(row, column)));
}

export function listPngChunkTypes(png) {
  const types = [];
  for (let offset = 8; offset < png.length; offset += png.readUInt32BE(offset) + 12)
    types.push(png.toString('latin1', offset + 4, offset + 8));
  return types;
}
