import { Fragment, memo } from 'react';

import { measureSidesM } from '../../functions/game/geo.js';
import { COBBLE_WIDTH_M } from '../../functions/game/ground/grid.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useExploredIds } from '../../services/hooks/ground.js';
import { cobbleColors } from '../theme.js';
import { useViewport } from './BaseMap.js';
import { buildCobbleShapes } from './cobbleShapes.js';

const MIN_HEXAGON_WIDTH_PT = 3;
const MIN_JOINT_SPACING_PT = 9;

/** Widens a range to multiples of a power of two, so that a small camera move changes no shape. */
function quantizeRange(min, max) {
  const step = 2 ** Math.floor(Math.log2(Math.abs(max - min) / 2));
  return [(Math.floor(min / step) - 1) * step, (Math.ceil(max / step) + 1) * step];
}

function quantizeBounds(bounds) {
  const [south, north] = quantizeRange(bounds.south, bounds.north);
  const [west, east] = quantizeRange(bounds.west, bounds.east);
  return { south, west, north, east };
}

const CobbleShapes = memo(function CobbleShapes({ ids, palette, minScale, hasJoints, ...bounds }) {
  const { Polygon, Polylines } = useDrivers().map;
  return buildCobbleShapes(ids, bounds, { minScale, hasJoints }).map(({ key, rings, joints }) => (
    <Fragment key={key}>
      {joints && <Polylines lines={[joints]} color={palette.joint} width={1} />}
      <Polygon
        rings={rings}
        isOneArea
        fillColor={palette.fill}
        strokeColor={palette.outline}
        strokeWidth={hasJoints ? 1.5 : 1}
      />
    </Fragment>
  ));
});

/** The explored cobbles in the viewport, with `newIds` highlighted. */
export function GroundLayer({ newIds }) {
  const viewport = useViewport();
  const bounds = viewport && quantizeBounds(viewport.bounds);
  const { exploredIds } = useExploredIds(bounds);
  if (!viewport) return null;

  const cobbleWidthPt = (viewport.width * COBBLE_WIDTH_M) / measureSidesM(viewport.bounds).widthM;
  const view = {
    ...bounds,
    minScale: Math.floor(MIN_HEXAGON_WIDTH_PT / cobbleWidthPt) + 1,
    hasJoints: cobbleWidthPt >= MIN_JOINT_SPACING_PT,
  };
  return (
    <>
      <CobbleShapes {...view} ids={exploredIds} palette={cobbleColors.explored} />
      {newIds && <CobbleShapes {...view} ids={newIds} palette={cobbleColors.new} />}
    </>
  );
}
