import { DateTime } from 'luxon';

export const localDate = (t, zone) => DateTime.fromMillis(t, { zone }).toISODate();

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
