import { DAY_MS } from './rules.js';

// A date is 'YYYY-MM-DD' on somebody's local calendar. Stepping through dates in UTC keeps clock
// changes out of the arithmetic.

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const mondayOf = (date) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

export const monthOf = (date) => date.slice(0, 7);
