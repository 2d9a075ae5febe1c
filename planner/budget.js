import { MAX_STOPS, METRES_PER_MINUTE } from './estimate.js';

// A budget states a time or a distance in street metres, so one search serves both:
//   metric       which measure of a leg it limits (see router.js)
//   limitM       what the legs and halts together never exceed
//   haltM        what each stop is charged
//   enoughM      below this the outing is shorter than was asked for
//   firmness     how much such a shortfall counts against the outing's worth
//   pushPenalty  how much pushing a bike counts against it, as an exponent of the speed ratio
//   maxStops     the most stops it may have

const ENOUGH_OF_THE_TIME = 0.95;
const OVERSHOOT = { share: 0.1, leastM: 300 };
const GOAL_MINUTES_PER_STOP = 4;

export function timeBudget(mode, minutes, { haltMinutes, maxStops }) {
  const limitM = Math.floor(minutes) * METRES_PER_MINUTE[mode];
  return {
    metric: 'cost',
    limitM,
    haltM: haltMinutes * METRES_PER_MINUTE[mode],
    enoughM: limitM * ENOUGH_OF_THE_TIME,
    firmness: 0.5,
    pushPenalty: 4,
    maxStops,
  };
}

export function distanceBudget(mode, metres) {
  // Halts cost no distance, so without this a last few hundred metres could take an hour.
  const stops = Math.ceil(metres / METRES_PER_MINUTE[mode] / GOAL_MINUTES_PER_STOP);
  return {
    metric: 'metres',
    limitM: metres + Math.max(metres * OVERSHOOT.share, OVERSHOOT.leastM),
    haltM: 0,
    enoughM: metres,
    firmness: 10,
    pushPenalty: 0,
    maxStops: Math.min(stops, MAX_STOPS),
  };
}
