import { DateTime } from 'luxon';

import { addDays } from '../game/calendar.js';

export const localDate = (t, zone) => DateTime.fromMillis(t, { zone }).toISODate();

export const getStartOfDateMs = (date, zone) => DateTime.fromISO(date, { zone }).toMillis();

/** The first instant after `date`. */
export const getEndOfDateMs = (date, zone) => getStartOfDateMs(addDays(date, 1), zone);

export const getEndOfDayMs = (timeMs, zone) => getEndOfDateMs(localDate(timeMs, zone), zone);

/** `localDate` for a whole track: the zone is consulted once a day, not once a fix. */
export function localDates(zone) {
  let [from, to, date] = [0, -1, null];
  return (t) => {
    if (t < from || t > to) {
      const time = DateTime.fromMillis(t, { zone });
      [from, to, date] = [+time.startOf('day'), +time.endOf('day'), time.toISODate()];
    }
    return date;
  };
}
