import { HOUR_MS } from '../functions/game/rules.js';
import { formatNumber, formatStopwatch } from './format.js';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
// Below this distance, pace is dominated by GPS noise.
const MIN_PACE_DISTANCE_M = 30;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export const formatCompassPoint = (bearingDeg) =>
  COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];

function createUnitSystem({ longUnit, shortUnit, speedSymbol }) {
  const convertDistance = (metres) => metres / longUnit.metres;

  /** Rounds to the precision that is useful when walking: `{ value, unit }`. */
  function roundDistance(metres) {
    const exactShortValue = metres / shortUnit.metres;
    const step = exactShortValue < 100 ? 5 : 10;
    const shortValue = Math.round(exactShortValue / step) * step;
    if (shortValue < 1000) return { value: shortValue, unit: shortUnit };
    const longValue = convertDistance(metres);
    return { value: Number(longValue.toFixed(longValue < 100 ? 1 : 0)), unit: longUnit };
  }

  return {
    symbol: longUnit.symbol,
    metresPerUnit: longUnit.metres,
    convertDistance,

    /** '250 m', '1.2 km'. */
    formatDistance(metres) {
      const { value, unit } = roundDistance(metres);
      return `${formatNumber(value)} ${unit.symbol}`;
    },

    /** '250 metres', '1.2 kilometres'. */
    formatSpokenDistance(metres) {
      const { value, unit } = roundDistance(metres);
      return `${value} ${value === 1 ? unit.singular : unit.plural}`;
    },

    /** Always in the long unit with two decimals: `{ value, unit }` for ui/Stat.js. */
    getDistanceStat: (metres) => ({
      value: convertDistance(metres).toFixed(2),
      unit: longUnit.symbol,
    }),

    /** Pace for a walk and speed for a ride: `{ label, value, unit }` for ui/Stat.js. */
    getPaceStat(mode, metres, durationMs) {
      const isMeasurable = metres >= MIN_PACE_DISTANCE_M && durationMs > 0;
      const msPerUnit = durationMs / convertDistance(metres);
      return mode === 'bike'
        ? {
            label: 'Speed',
            value: isMeasurable ? (HOUR_MS / msPerUnit).toFixed(1) : '–',
            unit: speedSymbol,
          }
        : {
            label: 'Pace',
            value: isMeasurable ? formatStopwatch(msPerUnit) : '–',
            unit: `/${longUnit.symbol}`,
          };
    },
  };
}

export const UNIT_SYSTEMS = {
  km: createUnitSystem({
    longUnit: { metres: 1000, symbol: 'km', singular: 'kilometre', plural: 'kilometres' },
    shortUnit: { metres: 1, symbol: 'm', singular: 'metre', plural: 'metres' },
    speedSymbol: 'km/h',
  }),
  mi: createUnitSystem({
    longUnit: { metres: METRES_PER_MILE, symbol: 'mi', singular: 'mile', plural: 'miles' },
    shortUnit: { metres: METRES_PER_FOOT, symbol: 'ft', singular: 'foot', plural: 'feet' },
    speedSymbol: 'mph',
  }),
};
