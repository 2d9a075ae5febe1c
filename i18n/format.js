import { MINUTE_MS } from '../functions/game/rules.js';
import { getLocale, t } from './index.js';
import { formatRefusal } from './refusals.js';

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map();

const padTwoDigits = (value) => String(value).padStart(2, '0');

export function formatNumber(value, options) {
  const key = JSON.stringify([getLocale(), options]);
  if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(getLocale(), options));
  return numberFormats.get(key).format(value);
}

export const formatDecimal = (value, fractionDigits) =>
  formatNumber(value, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });

export const formatPercent = (percent) => formatNumber(percent / 100, { style: 'percent' });

export const formatPoints = (points) =>
  t('{points, plural, one {# point} other {# points}}', { points });

export const formatPlaceCount = (count) =>
  t('{count, plural, one {# place} other {# places}}', { count });

export const formatDayCount = (count) =>
  t('{count, plural, one {# day} other {# days}}', { count });

/** 'a, b and c'. Hermes has no Intl.ListFormat. */
export const formatList = (items) =>
  items.length < 2
    ? items.join('')
    : t('{first} and {last}', { first: items.slice(0, -1).join(', '), last: items.at(-1) });

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** 'm:ss', or 'h:mm:ss' from one hour. */
export function formatStopwatch(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** '45 min' or '1 h 30 min'. */
export function formatDuration(durationMs) {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('{minutes} min', { minutes });
  return minutes === 0
    ? t('{hours} h', { hours })
    : t('{hours} h {minutes} min', { hours, minutes });
}

export const formatTimeOfDay = (timeMs) =>
  new Date(timeMs).toLocaleTimeString(getLocale(), { timeStyle: 'short' });

/** The device's local date as 'YYYY-MM-DD'. */
export function formatIsoDate(timeMs) {
  const date = new Date(timeMs);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export const formatDate = (timeMs, options = { day: 'numeric', month: 'short', year: 'numeric' }) =>
  new Date(timeMs).toLocaleDateString(getLocale(), options);

/** Formats a 'YYYY-MM-DD' `date`. A date-time without an offset is parsed in the device's zone. */
export const formatLocalDate = (date, options) =>
  formatDate(Date.parse(`${date}T12:00:00`), options);

export const formatDateTime = (timeMs) => `${formatDate(timeMs)}, ${formatTimeOfDay(timeMs)}`;

export const formatBytes = (byteCount) =>
  byteCount < 1_000_000
    ? `${Math.ceil(byteCount / 1000)} kB`
    : `${formatDecimal(byteCount / 1_000_000, 1)} MB`;

/** The sentence of a Refusal, `fallbackText` for any other `error`, and null for no error. */
export function formatError(error, fallbackText) {
  if (!error) return null;
  return error.reason || !fallbackText ? formatRefusal(error.reason) : fallbackText;
}
