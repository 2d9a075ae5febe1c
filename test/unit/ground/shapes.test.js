import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { boundsOf } from '../../../functions/game/geo.js';
import { getCobbleCenter } from '../../../functions/game/ground/grid.js';
import { isInside } from '../../../functions/game/reach.js';
import { buildCobbleShapes, MAX_SHAPES_PER_LAYER } from '../../../ui/map/cobbleShapes.js';
import { listCobbleBlock } from '../../support/ground.js';

const CENTER = { lat: 48.14, lon: 11.57 };
const BOUNDS = boundsOf([CENTER], 100_000);
const BLOCK = listCobbleBlock(CENTER, 8);

test('the polygons cover each explored cobble once, and no other', () => {
  const property = fc.property(fc.subarray(BLOCK), (ids) => {
    const shapes = buildCobbleShapes(ids, BOUNDS);
    for (const id of BLOCK) {
      const center = getCobbleCenter(id);
      const coveringShapes = shapes.filter(
        ({ rings: [outer, ...holes] }) => isInside([outer], center) && !isInside(holes, center),
      );
      assert.equal(coveringShapes.length, Number(ids.includes(id)));
    }
  });
  fc.assert(property, { seed: 21 });
});

test('the joints of two neighbours follow each of their 11 edges there and back', () => {
  const [{ joints }] = buildCobbleShapes(BLOCK.slice(0, 2), BOUNDS, { hasJoints: true });
  assert.equal(joints.length, 2 * 11 + 1);
});

test('50,000 separate cobbles stay within the shape limit', () => {
  const shapes = buildCobbleShapes(listCobbleBlock(CENTER, 224, 3), BOUNDS, { hasJoints: true });
  assert.ok(shapes.length > 0 && shapes.length <= MAX_SHAPES_PER_LAYER);
  assert.ok(shapes.every(({ joints }) => !joints));
});
