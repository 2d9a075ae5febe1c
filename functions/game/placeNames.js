/**
 * Returns the `name` and, if present, the `names` of a place, for a record that copies them.
 * `names` maps a language to a name. For a viewpoint that the importer named, it is
 * `{ viewpointAt }` or `{ viewpointNear }`, with the name of the landmark.
 */
export const pickNames = ({ name, names }) => (names ? { name, names } : { name });

/** Packs both fields into one element of a tile row or an album entry. */
export const packNames = ({ name, names }) => (names ? [name, names] : name);

export const readNames = (packed) =>
  Array.isArray(packed) ? { name: packed[0], names: packed[1] } : { name: packed };
