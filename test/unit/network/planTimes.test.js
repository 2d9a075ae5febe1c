import assert from 'node:assert/strict';
import { test } from 'node:test';

import { estimateOuting } from '../../../planner/estimate.js';
import { planNewGround } from '../../../planner/newGround.js';
import { planOuting } from '../../../planner/plan.js';
import { reorderStops } from '../../../planner/reorder.js';
import { at, createStreet } from '../import/town.js';
import { idsOf } from '../outing/scenes.js';
import { assertMetres, loadNetwork } from './networks.js';

const FOOTWAY = { highway: 'footway' };
const createLine = (id, from, to, tags) => createStreet(id, [from, to], tags);
const createStop = (id, spot) => ({ id, category: 'museum', outline: [], ...at(spot) });

// From the start, a street runs east and a footway runs west.
const network = await loadNetwork([
  createLine(1, [0, 0], [5000, 0]),
  createLine(2, [0, 0], [-5000, 0], FOOTWAY),
]);
const ride = { network, start: at([0, 0]), mode: 'bike', isDiscovered: () => false };
const estimateRideTo = (spot, options) =>
  estimateOuting({ ...ride, stops: [], end: at(spot), ...options });

test('a street is ridden at 15 km/h', () => {
  assert.equal(estimateRideTo([990, 0]).minutes, 4);
});

test('a bike is pushed along a footway at 5 km/h', () => {
  assert.equal(estimateRideTo([-990, 0]).minutes, 12);
});

test('pushing adds no distance', () => {
  assertMetres(estimateRideTo([-990, 0]).metres, 990);
});

test('a bike is pushed against a one-way street', async () => {
  const oneWay = createLine(1, [1000, 0], [0, 0], { highway: 'residential', oneway: 'yes' });
  assert.equal(estimateRideTo([990, 0], { network: await loadNetwork([oneWay]) }).minutes, 12);
});

test('a bike is pushed between a position and its nearest path', () => {
  assert.equal(estimateRideTo([0, 240]).minutes, 3);
});

test('a ride leaves out a place that is too far to push to', () => {
  const places = [createStop('footway', [-2000, 0])];
  assert.deepEqual(planOuting({ ...ride, places, minutes: 20 }).stops, []);
});

test('a ride prefers a stop on a street to a slightly quicker one on a footway', () => {
  const places = [createStop('footway', [-1430, 0]), createStop('street', [4400, 0])];
  assert.deepEqual(idsOf(planOuting({ ...ride, places, minutes: 20 })), ['street']);
});

test('a distance goal counts a pushed metre once', () => {
  const places = [createStop('near', [-350, 0]), createStop('far', [-1050, 0])];
  assert.deepEqual(idsOf(planOuting({ ...ride, places, metres: 1000 })), ['far']);
});

test('reordering a ride chooses the quicker order over the shorter one', () => {
  const stops = [createStop('footway', [-500, 0]), createStop('street', [1000, 0])];
  assert.deepEqual(idsOf(reorderStops({ ...ride, stops })), ['street', 'footway']);
});

test('a ride to new ground along footways keeps to its time', async () => {
  const footways = await loadNetwork([createLine(1, [-5000, 0], [5000, 0], FOOTWAY)]);
  const request = { ...ride, network: footways, exploredIds: new Set(), minutes: 20 };
  const { minutes } = planNewGround(request);
  assert.ok(minutes >= 15 && minutes <= 20, `minutes is ${minutes}`);
});

test('a plan adds an allowance of 6 m for a place', () => {
  const stop = createStop('street', [1000, 0]);
  const { metres } = estimateOuting({ ...ride, mode: 'walk', stops: [stop] });
  assert.equal(metres, network.walk.measureLeg(ride.start, stop) + 6);
});

test('a place that only the allowance puts over the time is left out', () => {
  const places = [createStop('street', [1438, 0])];
  assert.deepEqual(planOuting({ ...ride, mode: 'walk', places, minutes: 20 }).stops, []);
});
