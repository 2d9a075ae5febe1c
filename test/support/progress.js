import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { advanceClockTo, backend } from './browser.js';
import { createEastwardLegs, EMPTY_AREA } from './munich.js';

const DAYTIME_START_MS = 6 * HOUR_MS;
const DAYTIME_END_MS = 18 * HOUR_MS;

/** Moves the shared dev clock to between 06:00 and 18:00 UTC, so that no test crosses midnight. */
export async function advanceToDaytime() {
  await advanceClockTo(0);
  const timeOfDayMs = backend.now() % DAY_MS;
  const dayStartMs = backend.now() - timeOfDayMs + (timeOfDayMs > DAYTIME_END_MS ? DAY_MS : 0);
  await advanceClockTo(dayStartMs + DAYTIME_START_MS);
}

/** Records a walk east from EMPTY_AREA, and waits for its confirmed summary. */
export async function recordWalk(app, metres) {
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres, kmh: 5 }]));
  await app.pressButton('Finish');
  await app.waitForText('Confirmed');
}
