import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { UNIT_SYSTEMS } from '../../../i18n/units.js';

const { km: KILOMETRES, mi: MILES } = UNIT_SYSTEMS;
const METRES_BY_SYMBOL = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

function parseMetres(text) {
  const [value, symbol] = text.replaceAll(',', '').split(' ');
  return Math.round(Number(value) * METRES_BY_SYMBOL[symbol]);
}

function assertForAllDistances(predicate) {
  const distances = fc.oneof(fc.nat(2000), fc.nat(2_000_000));
  fc.assert(fc.property(distances, fc.constantFrom(KILOMETRES, MILES), predicate), {
    seed: 1,
    numRuns: 2000,
  });
}

test('997 m does not read as a kilometre', () => {
  assert.equal(KILOMETRES.getDistanceStat(997).value, '0.99');
  assert.equal(KILOMETRES.formatDistance(997), '990 m');
});

test('a covered distance is rounded down', () => {
  assert.deepEqual([1174, 2960].map(KILOMETRES.formatDistance), ['1.1 km', '2.9 km']);
});

test('floating-point error does not lower an exact distance', () => {
  assert.equal(KILOMETRES.getDistanceStat(2.01 * 1000).value, '2.01');
  assert.equal(MILES.formatDistance(3 * MILES.metresPerUnit), '3 mi');
});

test('a covered distance never reads as more than it is', () => {
  assertForAllDistances((metres, units) => {
    const { value, unit } = units.getDistanceStat(metres);
    return [units.formatDistance(metres), `${value} ${unit}`].every(
      (text) => parseMetres(text) <= metres,
    );
  });
});

test('a longer distance never reads as a shorter one', () => {
  assertForAllDistances(
    (metres, { formatDistance }) =>
      parseMetres(formatDistance(metres + 5)) >= parseMetres(formatDistance(metres)),
  );
});

test('a required distance never reads as less than it is', () => {
  assertForAllDistances(
    (metres, units) => parseMetres(units.formatRequiredDistance(metres)) >= metres,
  );
});
