import assert from 'node:assert/strict';
import { test } from 'node:test';

import { munich } from '../../../dev/munich/index.js';
import { buildMunichNetwork } from '../../../dev/munich/network.js';
import { home } from '../../../dev/munich/routes.js';
import { distanceM } from '../../../functions/game/geo.js';
import { getCobbleCenter } from '../../../functions/game/ground/grid.js';
import { createPathNetwork, readNetworkTile } from '../../../planner/network/index.js';
import { planNewGround } from '../../../planner/newGround.js';
import { listCobbleBlock } from '../../support/ground.js';

const network = createPathNetwork(
  buildMunichNetwork().tiles.map(({ text }) => readNetworkTile(text)),
);
const planLoop = (request) =>
  planNewGround({ network, start: home, mode: 'walk', exploredIds: new Set(), ...request });
const selectCobbles = (isExplored) =>
  new Set(listCobbleBlock(home, 100).filter((id) => isExplored(getCobbleCenter(id))));

test('every tenth place of the demo city has a loop on paths within each length', () => {
  for (const { lat, lon } of munich.places.filter((_, index) => index % 10 === 0)) {
    for (const mode of ['walk', 'bike']) {
      for (const minutes of [20, 45, 180]) {
        const plan = planLoop({ start: { lat, lon }, mode, minutes });
        const isOnPath = (stop) => distanceM(stop, network[mode].snapPosition(stop)) < 2;
        const label = `${minutes} min by ${mode} from ${lat},${lon}`;
        assert.ok(plan.stops.length > 0 && plan.stops.every(isOnPath), label);
        assert.ok(plan.minutes <= minutes && plan.end === plan.start, label);
      }
    }
  }
});

for (const [side, sign] of Object.entries({ east: 1, west: -1 })) {
  test(`the loop goes ${side} when the other side is explored`, () => {
    const exploredIds = selectCobbles(({ lon }) => sign * (lon - home.lon) < 0);
    const { stops } = planLoop({ minutes: 45, exploredIds });
    assert.ok(stops.length >= 3 && stops.every(({ lon }) => sign * (lon - home.lon) > 0));
  });
}

test('a narrow loop reaches beyond 1 km of explored ground', () => {
  const exploredIds = selectCobbles((center) => distanceM(center, home) < 1000);
  assert.ok(planLoop({ minutes: 45, exploredIds }).newCobbleCount >= 5);
});

test('there is still a loop when everything is explored', () => {
  const plan = planLoop({ minutes: 45, exploredIds: selectCobbles(() => true) });
  assert.deepEqual([plan.newCobbleCount, plan.minutes >= 40], [0, true]);
});

test('without a network, a rough loop reaches the requested distance', () => {
  const plan = planLoop({ network: null, metres: 2000 });
  assert.ok(plan.isRough && plan.metres >= 2000 && plan.metres <= 2300);
});

test('the last 50 m of a goal still give a loop', () => {
  assert.ok(planLoop({ metres: 50 }).stops.length > 0);
});

test('another seed gives another loop', () => {
  assert.notDeepEqual(planLoop({ minutes: 45, seed: 1 }).stops, planLoop({ minutes: 45 }).stops);
});
