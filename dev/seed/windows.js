import { randomUUID } from 'node:crypto';

import { WINDOW_MS } from '../../functions/game/rules.js';
import { updateSchedule } from '../../functions/multipliers/schedule.js';
import { announceOpenWindows } from '../../functions/multipliers/windows.js';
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
  const isDisjoint = ({ startsAt, endsAt }) => endsAt <= now || startsAt >= window.endsAt;
  await updateSchedule(db, city.id, now, (windows) => [...windows.filter(isDisjoint), window]);
  await announceOpenWindows({ db, now });
  return window;
}
