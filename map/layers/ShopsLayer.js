import { memo } from 'react';

import { centreOf, getDiagonalM, holds } from '../../functions/game/geo.js';
import { useDrivers } from '../../services/hooks/context.js';
import { sortShops } from '../../services/hooks/shops.js';
import { useViewport } from '../../ui/map/BaseMap.js';
import { pins } from '../../ui/map/markerImages.js';
import { separatePositions } from '../../ui/map/overlap.js';

const MAX_MARKER_COUNT = 40;
const SPACING = { gapPt: 30, fixedCount: 0 };
// In a wider view, shops would crowd the places and their clusters.
const MAX_SHARED_DIAGONAL_M = 4000;

/** The shops in view. Unless `isOnlyLayer`, they appear only at street level. */
export const ShopsLayer = memo(function ShopsLayer({ shops, isOnlyLayer, onShopPress }) {
  const { Marker } = useDrivers().map;
  const viewport = useViewport();
  if (!viewport) return null;
  const { bounds } = viewport;
  if (!isOnlyLayer && getDiagonalM(bounds) > MAX_SHARED_DIAGONAL_M) return null;

  const shopsInView = shops.filter((shop) => holds(bounds, shop));
  const shownShops = sortShops(shopsInView, centreOf(bounds)).slice(0, MAX_MARKER_COUNT);
  const positions = separatePositions(shownShops, viewport, SPACING);
  return shownShops.map((shop, index) => (
    <Marker
      key={shop.id}
      position={positions[index]}
      image={pins.shop}
      label={shop.name}
      onPress={() => onShopPress(shop)}
    />
  ));
});
