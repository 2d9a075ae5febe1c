import { GOAL_KM } from '../functions/game/rules.js';

const STEP_SIZE_BY_UNIT = { km: 1, mi: 0.5 };

/** The selectable goals in kilometres: each multiple of the step in `units` within `GOAL_KM`. */
function listGoalOptions(units) {
  const stepMetres = STEP_SIZE_BY_UNIT[units.symbol] * units.metresPerUnit;
  const stepCount = Math.floor((GOAL_KM.max * 1000) / stepMetres);
  return Array.from(
    { length: stepCount },
    (_, index) => Math.round((index + 1) * stepMetres) / 1000,
  ).filter((optionKm) => optionKm >= GOAL_KM.min);
}

/** '3 km', '1.9 mi'. */
export const formatGoal = (goalKm, units) => units.formatRequiredDistance(goalKm * 1000);

/** Returns the options on either side of `goalKm`. Each is undefined at its end of the range. */
export function findAdjacentGoals(goalKm, units) {
  // A goal set in other units can round to an option: 4 km and 2.5 mi both display as '2.5 mi'.
  const options = listGoalOptions(units).filter(
    (optionKm) => formatGoal(optionKm, units) !== formatGoal(goalKm, units),
  );
  return {
    lowerGoalKm: options.filter((optionKm) => optionKm < goalKm).at(-1),
    higherGoalKm: options.find((optionKm) => optionKm > goalKm),
  };
}
