const TYPES = { n: 'node', w: 'way', r: 'relation' };
const WRITTEN =
  /^(?:\S*(?:openstreetmap|osm)\.org\/)?(node|way|relation|[nwr])[\s/:]*(\d+)(?:[/?#]\S*)?$/i;

/** `way/123` from "way/123", "Way 123", "w123" or the object's address on openstreetmap.org. */
export function parseOsmRef(text) {
  const [, type, id] = WRITTEN.exec(text.trim()) ?? [];
  return type && `${TYPES[type[0].toLowerCase()]}/${id}`;
}

export const osmUrl = (osmRef) => `https://www.openstreetmap.org/${osmRef}`;

export const refsOf = ({ osmRef, mergedRefs }) => [osmRef, ...mergedRefs];
