// A town on a river that runs north along x = 0, with one bridge 800 m north of the centre.
// Positions are [metres east, metres north].

import { area, at, createStreet, museum } from '../unit/import/town.js';

const BANK_OFFSETS_M = [-400, -200, 0, 200, 400, 600, 800];
const createBankStreet = (id, eastM) =>
  createStreet(
    id,
    BANK_OFFSETS_M.map((northM) => [eastM, northM]),
  );

/** On the west bank. */
export const RIVER_START = at([-100, 0]);

/** The `Far Bank Castle` is 200 m east of RIVER_START, and 1,800 m away over the bridge. */
export const RIVER_TOWN = [
  area(
    1,
    [
      [-80, -500],
      [80, -500],
      [80, 900],
      [-80, 900],
    ],
    { natural: 'water' },
  ),
  createBankStreet(2, -100),
  createBankStreet(3, 100),
  createStreet(
    4,
    [
      [-100, 800],
      [100, 800],
    ],
    { highway: 'residential', bridge: 'yes' },
  ),
  createStreet(
    5,
    [
      [-100, 0],
      [100, 0],
    ],
    { route: 'ferry', foot: 'yes' },
  ),
  createStreet(
    6,
    [
      [0, -120],
      [0, -80],
    ],
    { highway: 'footway' },
  ),
  museum(1, [-100, -300], { name: 'South Museum' }),
  museum(2, [-100, 350], { name: 'North Museum' }),
  museum(3, [-100, 600], { name: 'Bridge Museum' }),
  museum(4, [100, 0], { name: 'Far Bank Castle', tourism: 'attraction', historic: 'castle' }),
  museum(5, [0, -100], { name: 'Island Museum' }),
];
