/**
 * A reading of the phone's activity recognition. It applies until the next one.
 * @typedef {{ t: number, type: string, confidence: string }} MotionReading
 */

// The track codec stores indexes into both lists.
export const MOTION_TYPES = [
  'automotive',
  'cycling',
  'running',
  'walking',
  'stationary',
  'unknown',
];
export const MOTION_CONFIDENCES = ['low', 'medium', 'high'];

// Readings can stop at any time. In a vehicle both platforms repeat `automotive` about this often.
const MAX_AUTOMOTIVE_READING_S = 20;
// iOS can also stay silent for minutes. A series with no other reading in it holds throughout.
const AUTOMOTIVE_SERIES = { minCount: 3, minDurationMs: 150_000, maxGapMs: 300_000 };
const SELF_POWERED_TYPES = ['cycling', 'running', 'walking'];
const ZERO_TOTALS = { readingCount: 0, automotiveS: 0, selfPoweredS: 0 };

export const isAutomotive = ({ type, confidence }) => type === 'automotive' && confidence !== 'low';

export const isSelfPowered = ({ type, confidence }) =>
  SELF_POWERED_TYPES.includes(type) && confidence !== 'low';

/** A recorded point stores the readings that preceded it as `motion: [{ ageS, type, confidence }]`. */
export const listMotionReadings = (points) =>
  points
    .filter(({ motion }) => motion)
    .flatMap(({ t, motion }) =>
      motion.map(({ ageS, ...reading }) => ({ t: t - ageS * 1000, ...reading })),
    );

/** Those of the ordered `readings` that the next reading of their AUTOMOTIVE_SERIES confirms. */
function listConfirmedReadings(readings) {
  const { minCount, minDurationMs, maxGapMs } = AUTOMOTIVE_SERIES;
  const allSeries = [];
  readings.forEach((reading, i) => {
    if (!isAutomotive(reading)) return;
    const previous = readings[i - 1];
    const isContinued = previous && isAutomotive(previous) && reading.t - previous.t <= maxGapMs;
    if (isContinued) allSeries.at(-1).push(reading);
    else allSeries.push([reading]);
  });
  return allSeries
    .filter((series) => series.length >= minCount && series.at(-1).t - series[0].t >= minDurationMs)
    .flatMap((series) => series.slice(0, -1));
}

function addReading(totals, reading, endT) {
  const durationS = (endT - reading.t) / 1000;
  const maxS = reading.isConfirmed ? Infinity : MAX_AUTOMOTIVE_READING_S;
  const automotiveS = isAutomotive(reading) ? Math.min(durationS, maxS) : 0;
  return {
    readingCount: totals.readingCount + 1,
    automotiveS: totals.automotiveS + automotiveS,
    selfPoweredS: totals.selfPoweredS + (isSelfPowered(reading) ? durationS : 0),
  };
}

/** Returns a function from a time to the running totals of `motion`. Times must not decrease. */
export function createMotionAccumulator(motion) {
  const readings = motion
    .map((reading) => ({ ...reading, isConfirmed: false }))
    .sort((a, b) => a.t - b.t || a.type.localeCompare(b.type));
  for (const reading of listConfirmedReadings(readings)) reading.isConfirmed = true;
  let totals = ZERO_TOTALS;
  let index = 0;

  return function getMotionTotals(t) {
    for (; readings[index + 1]?.t <= t; index++) {
      totals = addReading(totals, readings[index], readings[index + 1].t);
    }
    return readings[index]?.t <= t ? addReading(totals, readings[index], t) : totals;
  };
}

/** Sums `field` of the motion totals over a run of the path. */
export const sumMotion = ({ motionTotals }, { from, to }, field) =>
  motionTotals[to][field] - motionTotals[from][field];
