import { fromPair, rulerAt, toPair } from '../../functions/game/geo.js';

function sampleLeg(start, { path = [], kmh, waitSeconds }) {
  if (waitSeconds)
    return Array.from({ length: waitSeconds }, () => ({ ...start, durationMs: 1000 }));

  const ruler = rulerAt(start.lat);
  const line = [start, ...path].map(toPair);
  const lengthM = ruler.lineDistance(line);
  const stepCount = Math.ceil(lengthM / (kmh / 3.6));
  return Array.from({ length: stepCount }, (_, index) => ({
    ...fromPair(ruler.along(line, (lengthM * (index + 1)) / stepCount)),
    durationMs: 1000,
  }));
}

/** Converts legs, `{ path, kmh }` or `{ waitSeconds }`, to one `{ lat, lon, durationMs }` step per second. */
export function sampleLegs(start, legs) {
  let steps = [];
  for (const leg of legs) steps = steps.concat(sampleLeg(steps.at(-1) ?? start, leg));
  return steps;
}
