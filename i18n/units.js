import { HOUR_MS } from '../functions/game/rules.js';
import { formatDecimal, formatNumber, formatStopwatch } from './format.js';
import { t } from './index.js';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
// Below this distance, pace is dominated by GPS noise.
const MIN_PACE_DISTANCE_M = 30;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const getCompassPoint = (bearingDeg) =>
  COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];

export const formatCompassPoint = (bearingDeg) =>
  t(
    '{point, select, N {north} NE {north-east} E {east} SE {south-east} S {south} SW {south-west} W {west} other {north-west}}',
    { point: getCompassPoint(bearingDeg) },
  );

export const formatBearing = (bearingDeg) =>
  t(
    'to the {point, select, N {north} NE {north-east} E {east} SE {south-east} S {south} SW {south-west} W {west} other {north-west}}',
    { point: getCompassPoint(bearingDeg) },
  );

// Each returns a number of steps. Scoring counts whole metres, hence the tolerance of 0.5 m.
const roundDown = (metres, stepM) => Math.floor((metres + 0.5) / stepM);
const roundUp = (metres, stepM) => Math.ceil(Math.max(0, metres - 0.5) / stepM);
const roundToNearest = (metres, stepM) => Math.round(metres / stepM);

function createUnitSystem({ longUnit, shortUnit, areaUnit, speedSymbol }) {
  const convertDistance = (metres) => metres / longUnit.metres;

  /** `metres` in the long unit, rounded down unless `round` says otherwise. */
  function roundLongDistance(metres, fractionDigits, round = roundDown) {
    const scale = 10 ** fractionDigits;
    return round(metres, longUnit.metres / scale) / scale;
  }

  /** Rounds to the precision that is useful when walking: `{ value, unit }`. */
  function roundDistance(metres, round) {
    const step = metres / shortUnit.metres < 100 ? 5 : 10;
    const shortValue = round(metres, step * shortUnit.metres) * step;
    if (shortValue < shortUnit.limit) return { value: shortValue, unit: shortUnit };
    const fractionDigits = convertDistance(metres) < 100 ? 1 : 0;
    return { value: roundLongDistance(metres, fractionDigits, round), unit: longUnit };
  }

  function formatRounded(metres, round) {
    const { value, unit } = roundDistance(metres, round);
    return `${formatNumber(value)} ${unit.symbol}`;
  }

  return {
    symbol: longUnit.symbol,
    metresPerUnit: longUnit.metres,
    convertDistance,
    roundLongDistance,

    /** '250 m', '1.2 km'. Rounded down, so that it never exceeds what was paid or a threshold. */
    formatDistance: (metres) => formatRounded(metres, roundDown),
    /** For a target or a remainder. Rounded up, so that covering it is always enough. */
    formatRequiredDistance: (metres) => formatRounded(metres, roundUp),
    /** True when `metres`, rounded down, is at least `targetM`, rounded up. */
    isDisplayedAsReached: (metres, targetM) =>
      roundLongDistance(metres, 1) >= roundLongDistance(targetM, 1, roundUp),
    /** For the way to a place, on which no points depend. */
    formatApproximateDistance: (metres) => formatRounded(metres, roundToNearest),
    formatDistanceAway: (metres) =>
      t('{distance} away', { distance: formatRounded(metres, roundToNearest) }),

    /** '14 m'. */
    formatHeight: (metres) =>
      `${formatNumber(metres / shortUnit.metres, { maximumFractionDigits: metres < 3 ? 1 : 0 })} ${shortUnit.symbol}`,

    /** '4,500 m²', '1.2 hectares'. */
    formatArea(squareMetres) {
      const convertArea = (unitM2) => Number((squareMetres / unitM2).toPrecision(2));
      return squareMetres < areaUnit.squareMetres
        ? `${formatNumber(convertArea(shortUnit.metres ** 2))} ${shortUnit.symbol}²`
        : areaUnit.formatValue(convertArea(areaUnit.squareMetres));
    },

    /** '250 metres', '1.2 kilometres'. */
    formatSpokenDistance(metres) {
      const { value, unit } = roundDistance(metres, roundToNearest);
      return unit.formatSpoken(value);
    },

    /** In the long unit, rounded down to two decimals: `{ value, unit }` for ui/Stat.js. */
    getDistanceStat: (metres) => ({
      value: formatDecimal(roundLongDistance(metres, 2), 2),
      unit: longUnit.symbol,
    }),

    /** Pace for a walk and speed for a ride: `{ label, value, unit }` for ui/Stat.js. */
    getPaceStat(mode, metres, durationMs) {
      const isMeasurable = metres >= MIN_PACE_DISTANCE_M && durationMs > 0;
      const msPerUnit = durationMs / convertDistance(metres);
      return mode === 'bike'
        ? {
            label: t('Speed'),
            value: isMeasurable ? formatDecimal(HOUR_MS / msPerUnit, 1) : '–',
            unit: speedSymbol,
          }
        : {
            label: t('Pace'),
            value: isMeasurable ? formatStopwatch(msPerUnit) : '–',
            unit: `/${longUnit.symbol}`,
          };
    },
  };
}

export const UNIT_SYSTEMS = {
  km: createUnitSystem({
    longUnit: {
      metres: 1000,
      symbol: 'km',
      formatSpoken: (value) =>
        t('{value, plural, one {# kilometre} other {# kilometres}}', { value }),
    },
    shortUnit: {
      metres: 1,
      symbol: 'm',
      limit: 1000,
      formatSpoken: (value) => t('{value, plural, one {# metre} other {# metres}}', { value }),
    },
    areaUnit: {
      squareMetres: 10_000,
      formatValue: (value) => t('{value, plural, one {# hectare} other {# hectares}}', { value }),
    },
    speedSymbol: 'km/h',
  }),
  mi: createUnitSystem({
    longUnit: {
      metres: METRES_PER_MILE,
      symbol: 'mi',
      formatSpoken: (value) => t('{value, plural, one {# mile} other {# miles}}', { value }),
    },
    shortUnit: {
      metres: METRES_PER_FOOT,
      symbol: 'ft',
      // 0.2 miles.
      limit: 1056,
      formatSpoken: (value) => t('{value, plural, one {# foot} other {# feet}}', { value }),
    },
    areaUnit: {
      squareMetres: 43_560 * METRES_PER_FOOT ** 2,
      formatValue: (value) => t('{value, plural, one {# acre} other {# acres}}', { value }),
    },
    speedSymbol: 'mph',
  }),
};
