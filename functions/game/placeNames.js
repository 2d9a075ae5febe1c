/**
 * Returns the `name` and, if present, the `names` of a place, for a record that copies them.
 * `names` maps a language to a name. For a viewpoint that the importer named, it is
 * `{ viewpointAt }` or `{ viewpointNear }`, with the name of the landmark.
 */
export const pickNames = ({ name, names }) => (names ? { name, names } : { name });
