import Supercluster from 'supercluster';

import { boundsOf, fromPair, toPair } from '../../functions/game/geo.js';
import { getLongitudeSpan } from './overlap.js';

// Leaves room under the 150-marker budget for the position, target and outing stop markers.
export const MAX_PLACE_MARKERS = 125;
const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 28;
// Fewer places are drawn as one marker and dots, which say more than a count.
const MIN_CLUSTER_SIZE = 5;
const CLUSTER_MARGIN_M = 60;

function toMarkerItem({ properties, geometry }) {
  if (!properties.cluster) return { key: properties.place.id, place: properties.place };
  return {
    key: `cluster-${properties.cluster_id}`,
    clusterId: properties.cluster_id,
    count: properties.point_count,
    ...fromPair(geometry.coordinates),
  };
}

export function createClusterIndex(places) {
  const features = places.map((place) => ({
    type: 'Feature',
    properties: { place },
    geometry: { type: 'Point', coordinates: toPair(place) },
  }));
  const index = new Supercluster({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    minPoints: MIN_CLUSTER_SIZE,
    maxZoom: 17,
  }).load(features);

  /** Returns at most MAX_PLACE_MARKERS places and clusters for a viewport. */
  function listMarkerItems({ bounds: { west, south, east, north }, width }) {
    const longitudeSpan = getLongitudeSpan({ west, east });
    let zoom = Math.round(Math.log2((360 * width) / (longitudeSpan * TILE_SIZE_PX)));
    let items;
    do {
      items = index.getClusters([west, south, east, north], zoom);
      zoom -= 1;
    } while (items.length > MAX_PLACE_MARKERS && zoom >= 0);
    return items.map(toMarkerItem);
  }

  function getClusterBounds(clusterId) {
    const members = index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place);
    return boundsOf(members, CLUSTER_MARGIN_M);
  }

  return { listMarkerItems, getClusterBounds };
}
