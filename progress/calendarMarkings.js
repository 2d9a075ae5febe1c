import { addDays, mondayOf, monthOf } from '../functions/game/calendar.js';
import { wasActive } from '../functions/game/streak.js';

/** Maps each date of `month` to its flags. A run is a sequence of active days in one calendar row. */
export function buildMonthMarkings(activeDays, month, today) {
  const markings = {};
  for (let date = `${month}-01`; monthOf(date) === month; date = addDays(date, 1)) {
    const isActiveInRow = (otherDate) =>
      monthOf(otherDate) === month &&
      mondayOf(otherDate) === mondayOf(date) &&
      wasActive(activeDays, otherDate);
    const isActive = wasActive(activeDays, date);
    markings[date] = {
      isActive,
      isToday: date === today,
      isRunStart: isActive && !isActiveInRow(addDays(date, -1)),
      isRunEnd: isActive && !isActiveInRow(addDays(date, 1)),
    };
  }
  return markings;
}
