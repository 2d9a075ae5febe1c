import { MINUTE_MS } from '../functions/game/rules.js';

// The interface is in English, so dates and numbers use one locale regardless of the device's.
const LOCALE = 'en-GB';
const NUMBER_FORMAT = new Intl.NumberFormat(LOCALE);

const padTwoDigits = (value) => String(value).padStart(2, '0');

export const formatNumber = (value) => NUMBER_FORMAT.format(value);

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatPoints = (points) => formatCount(points, 'point');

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
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatTimeOfDay(timeMs) {
  const date = new Date(timeMs);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** The device's local date as 'YYYY-MM-DD'. */
export function formatIsoDate(timeMs) {
  const date = new Date(timeMs);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export const formatDate = (timeMs, options = { day: 'numeric', month: 'short', year: 'numeric' }) =>
  new Date(timeMs).toLocaleDateString(LOCALE, options);

/** Formats a 'YYYY-MM-DD' `date`. A date-time without an offset is parsed in the device's zone. */
export const formatLocalDate = (date, options) =>
  formatDate(Date.parse(`${date}T12:00:00`), options);

export const formatDateTime = (timeMs) => `${formatDate(timeMs)}, ${formatTimeOfDay(timeMs)}`;

export const formatBytes = (byteCount) =>
  byteCount < 1_000_000
    ? `${Math.ceil(byteCount / 1000)} kB`
    : `${(byteCount / 1_000_000).toFixed(1)} MB`;

/** Only an error with a coded `reason` has a `message` that is written for users. */
export const formatError = (error, fallbackText) => (error.reason ? error.message : fallbackText);
