const TYPES = { n: 'node', w: 'way', r: 'relation' };
const WRITTEN =
  /^(?:\S*(?:openstreetmap|osm)\.org\/)?(node|way|relation|[nwr])[\s/:]*(\d+)(?:[/?#]\S*)?$/i;

/** `way/123` from "way/123", "Way 123", "w123" or the object's address on openstreetmap.org. */
export function parseOsmRef(text) {
  const [, type, id] = WRITTEN.exec(text.trim()) ?? [];
  return type && `${TYPES[type[0].toLowerCase()]}/${id}`;
}

/** Whether `ref` identifies a place that a table row created, which has no OpenStreetMap object. */
export const isTableRef = (ref) => /^table\/[0-9a-f]{16}$/.test(ref);

export const parsePlaceRef = (text) => (isTableRef(text.trim()) ? text.trim() : parseOsmRef(text));

export const osmUrl = (osmRef) => `https://www.openstreetmap.org/${osmRef}`;

export const getMapUrl = ({ osmRef, lat, lon }) =>
  osmUrl(isTableRef(osmRef) ? `?mlat=${lat}&mlon=${lon}` : osmRef);

export const refsOf = ({ osmRef, mergedRefs }) => [osmRef, ...mergedRefs];
