import { randomUUID } from 'node:crypto';

import { WINDOW_MS } from '../../functions/game/rules.js';
import { announceOpenWindows, windowsBetween } from '../../functions/multipliers/windows.js';
import { writeAll } from '../../functions/platform/writeAll.js';
import { localDate } from '../../functions/profiles/localDate.js';

/** Opens and announces a multiplier window, in place of any that it would overlap. */
export async function openWindowNow(db, city, factor, now) {
  const window = {
    id: randomUUID(),
    cityId: city.id,
    date: localDate(now, city.timeZone),
    startsAt: now,
    endsAt: now + WINDOW_MS,
    factor,
    announcedAt: null,
  };
  const refOf = ({ id }) => db.collection('multiplierWindows').doc(id);
  const clashes = await windowsBetween(db, city.id, now, window.endsAt - 1);
  await writeAll(db, [...clashes.map((clash) => [refOf(clash), null]), [refOf(window), window]]);
  await announceOpenWindows({ db, now });
  return window;
}
