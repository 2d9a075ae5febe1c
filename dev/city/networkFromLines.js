import { fromPair } from '../../functions/game/geo.js';
import { buildNetwork } from '../../operator/city/network/index.js';
import { GeometryStore } from '../../operator/city/osm/store.js';
import { StreetStore } from '../../operator/city/osm/streets.js';

const STREET_TAGS = { highway: 'residential' };
const ROUTABLE_KINDS = ['main-street', 'street', 'path', 'square'];

/** The streets, paths and edges of squares in a backdrop. */
export const listBackdropLines = ({ features }) =>
  features
    .filter(({ properties }) => ROUTABLE_KINDS.includes(properties.kind))
    .map(({ geometry: { type, coordinates } }) =>
      (type === 'Polygon' ? coordinates[0] : coordinates).map(fromPair),
    );

/** The importer's network of two-way streets along `lines`, which join at shared positions. */
export function buildNetworkFromLines(lines, markers = []) {
  const geometry = new GeometryStore();
  const streets = new StreetStore();
  const nodeIds = new Map();

  function getNodeId({ lat, lon }) {
    const key = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    if (!nodeIds.has(key)) {
      geometry.addNode(nodeIds.size, lat, lon);
      nodeIds.set(key, nodeIds.size);
    }
    return nodeIds.get(key);
  }

  lines.forEach((line, wayRow) => {
    geometry.addWay(wayRow, line.map(getNodeId));
    streets.addWay(wayRow, STREET_TAGS);
  });
  streets.attachGeometry(geometry);
  return buildNetwork(streets, markers);
}
