import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { markerOf } from '../../../functions/game/tiles.js';
import { estimateOuting } from '../../../planner/estimate.js';
import { MAX_SAVED_OUTING_COUNT } from '../../../services/guide/savedOutings.js';
import { CITY_CENTER } from '../../support/device.js';
import {
  createPlaceAt,
  EAST,
  getGuideState,
  getTargetId,
  NORTH,
  startWalk,
  walkTo,
  WEST,
} from './scenarios.js';

const museum = createPlaceAt(600, WEST);
const SHOP = { ...moveBy(CITY_CENTER, 200, NORTH), name: 'Example Bakery' };
const WAYPOINTS = [200, 400].map((metres) => ({
  kind: 'waypoint',
  id: `waypoint-${metres}`,
  ...moveBy(CITY_CENTER, metres, EAST),
}));
const getDestination = (device) => getGuideState(device).destinationLeg?.destination;
const createPlan = (stops) => estimateOuting({ start: CITY_CENTER, stops, mode: 'walk' });

test('a chosen destination leads until the user is there', async () => {
  const device = await startWalk([museum]);
  device.account.guide.itinerary.chooseDestination(SHOP);
  assert.deepEqual(getDestination(device), SHOP);

  await walkTo(device, SHOP);
  assert.equal(getTargetId(device), museum.id);
});

test('passing a waypoint leads on to the next', async () => {
  const device = await startWalk([museum]);
  device.account.guide.itinerary.startOuting(createPlan(WAYPOINTS));
  await walkTo(device, WAYPOINTS[0]);

  assert.deepEqual(getDestination(device), WAYPOINTS[1]);
});

test('a waypoint adds no halt and no discovery points to a plan', () => {
  const { minutes, points } = createPlan(WAYPOINTS);
  assert.deepEqual({ minutes, points }, { minutes: 7, points: 5 });
});

test('saving past the limit is refused and deletes nothing', async () => {
  const { savedOutings } = (await startWalk([museum])).account.guide;
  const plan = createPlan([markerOf(museum)]);
  for (let count = 0; count < MAX_SAVED_OUTING_COUNT; count++) savedOutings.saveOuting(plan);
  const { outings } = savedOutings.store.getState();

  assert.equal(savedOutings.saveOuting(plan), false);
  assert.equal(savedOutings.store.getState().outings, outings);
});

test('a deleted saved outing can be restored', async () => {
  const { savedOutings } = (await startWalk([museum])).account.guide;
  savedOutings.saveOuting(createPlan([markerOf(museum)]));
  const { outings } = savedOutings.store.getState();
  const restoreOuting = savedOutings.deleteOuting(outings[0]);
  assert.deepEqual(savedOutings.store.getState().outings, []);

  restoreOuting();
  assert.deepEqual(savedOutings.store.getState().outings, outings);
});
