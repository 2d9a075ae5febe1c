import { addDays, mondayOf, monthOf } from '../functions/game/calendar.js';
import { capitalizeText, formatLocalDate } from '../i18n/format.js';
import { t } from '../i18n/index.js';

// A date is 'YYYY-MM-DD' and a month is 'YYYY-MM', both on the user's local calendar.

const REFERENCE_MONDAY = '2024-01-01';

export const listWeekDates = (monday) =>
  Array.from({ length: 7 }, (_, index) => addDays(monday, index));

export const formatWeekdayInitial = (date) => formatLocalDate(date, { weekday: 'narrow' });

export const listWeekdayInitials = () => listWeekDates(REFERENCE_MONDAY).map(formatWeekdayInitial);

export const getPreviousMonth = (month) => monthOf(addDays(`${month}-01`, -1));

export const getNextMonth = (month) => monthOf(addDays(`${month}-01`, 31));

export const formatLongDate = (date) =>
  formatLocalDate(date, { weekday: 'long', day: 'numeric', month: 'long' });

export const formatMonth = (month) =>
  capitalizeText(formatLocalDate(`${month}-01`, { month: 'long', year: 'numeric' }));

export function formatWeek(monday, today) {
  if (monday === mondayOf(today)) return t('This week');
  if (monday === addDays(mondayOf(today), -7)) return t('Last week');
  const sunday = addDays(monday, 6);
  const month = monthOf(monday) === monthOf(sunday) ? undefined : 'short';
  const year = sunday.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  const start = formatLocalDate(monday, { day: 'numeric', month });
  const end = formatLocalDate(sunday, { day: 'numeric', month: 'short', year });
  return `${start} – ${end}`;
}
