import Supercluster from 'supercluster';

import { boundsOf, fromPair, toPair } from '../../functions/game/geo.js';
import { getHighlightWorth } from '../../planner/worth.js';
import { getLongitudeSpan, selectSpacedPlaces } from './overlap.js';

// Leaves room under the 150-marker budget for the position, target and outing stop markers.
export const MAX_PLACE_MARKERS = 125;
const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 28;
// Fewer places are drawn as one marker and dots, which say more than a count.
const MIN_CLUSTER_SIZE = 5;
const CLUSTER_MARGIN_M = 60;
const MARKER_GAP_PT = 34;

const isLargeCluster = ({ properties }) => properties.point_count >= MIN_CLUSTER_SIZE;
const compareSights = (a, b) =>
  getHighlightWorth(b) - getHighlightWorth(a) || (a.id < b.id ? -1 : 1);

function toClusterItem({ properties, geometry }) {
  return {
    key: `cluster-${properties.cluster_id}`,
    clusterId: properties.cluster_id,
    count: properties.point_count,
    ...fromPair(geometry.coordinates),
  };
}

export function createClusterIndex(places) {
  const points = places.map((place) => ({
    type: 'Feature',
    properties: { place },
    geometry: { type: 'Point', coordinates: toPair(place) },
  }));
  const index = new Supercluster({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: 17,
  }).load(points);

  function listFeatures({ bounds: { west, south, east, north }, width }) {
    const longitudeSpan = getLongitudeSpan({ west, east });
    let zoom = Math.round(Math.log2((360 * width) / (longitudeSpan * TILE_SIZE_PX)));
    let items;
    do {
      items = index.getClusters([west, south, east, north], zoom);
      zoom -= 1;
    } while (items.length > MAX_PLACE_MARKERS && zoom >= 0);
    return items;
  }

  const listMembers = (clusterId) =>
    index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place);

  /**
   * Returns at most MAX_PLACE_MARKERS clusters and `{ place, isDot }` for a viewport. The best sight
   * of each small group is always among them, and its other places while the limit allows.
   */
  function listMarkerItems(viewport) {
    const features = listFeatures(viewport);
    const clusters = features.filter(isLargeCluster).map(toClusterItem);
    const groups = features
      .filter((feature) => !isLargeCluster(feature))
      .map(({ properties: { place, cluster_id: clusterId } }) =>
        place ? [place] : listMembers(clusterId).sort(compareSights),
      );
    const shownPlaces = [
      ...groups.map(([best]) => best).sort(compareSights),
      ...groups.flatMap((group) => group.slice(1)).sort(compareSights),
    ].slice(0, MAX_PLACE_MARKERS - clusters.length);
    const spacedPlaces = selectSpacedPlaces([...clusters, ...shownPlaces], viewport, MARKER_GAP_PT);
    return [
      ...clusters,
      ...shownPlaces.map((place) => ({ key: place.id, place, isDot: !spacedPlaces.has(place) })),
    ];
  }

  const getClusterBounds = (clusterId) => boundsOf(listMembers(clusterId), CLUSTER_MARGIN_M);

  return { listMarkerItems, getClusterBounds };
}
