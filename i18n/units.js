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

function createUnitSystem({ longUnit, shortUnit, areaUnit, speedSymbol }) {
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

  /** '250 m', '1.2 km'. */
  function formatDistance(metres) {
    const { value, unit } = roundDistance(metres);
    return `${formatNumber(value)} ${unit.symbol}`;
  }

  return {
    symbol: longUnit.symbol,
    metresPerUnit: longUnit.metres,
    convertDistance,
    formatDistance,
    formatDistanceAway: (metres) => t('{distance} away', { distance: formatDistance(metres) }),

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
      const { value, unit } = roundDistance(metres);
      return unit.formatSpoken(value);
    },

    /** Always in the long unit with two decimals: `{ value, unit }` for ui/Stat.js. */
    getDistanceStat: (metres) => ({
      value: formatDecimal(convertDistance(metres), 2),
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
      formatSpoken: (value) => t('{value, plural, one {# foot} other {# feet}}', { value }),
    },
    areaUnit: {
      squareMetres: 43_560 * METRES_PER_FOOT ** 2,
      formatValue: (value) => t('{value, plural, one {# acre} other {# acres}}', { value }),
    },
    speedSymbol: 'mph',
  }),
};
