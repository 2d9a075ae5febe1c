import { formatLocalDate } from '../format.js';
import { t } from '../index.js';

const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTH_CODES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

const KEYWORDS = {
  off: () => t('closed'),
  closed: () => t('closed'),
  PH: () => t('public holidays'),
  SH: () => t('school holidays'),
  sunrise: () => t('sunrise'),
  sunset: () => t('sunset'),
};

function translateToken(token) {
  // 1 January 2024 was a Monday.
  if (WEEKDAY_CODES.includes(token)) {
    return formatLocalDate(`2024-01-0${WEEKDAY_CODES.indexOf(token) + 1}`, { weekday: 'short' });
  }
  if (MONTH_CODES.includes(token)) {
    const month = String(MONTH_CODES.indexOf(token) + 1).padStart(2, '0');
    return formatLocalDate(`2024-${month}-15`, { month: 'short' });
  }
  return Object.hasOwn(KEYWORDS, token) ? KEYWORDS[token]() : token;
}

/** Words an OpenStreetMap `opening_hours` value with one rule a line. Quoted comments are kept. */
function formatOpeningHours(openingHours) {
  if (openingHours === '24/7') return t('Always open');
  return openingHours
    .replace(/"[^"]*"|\p{L}+/gu, translateToken)
    .replace(/(\d:\d\d), ?(?=\p{L})/gu, '$1;')
    .replace(/,(?=\S)/g, ', ')
    .replaceAll('-', '–')
    .split(/ ?(?:;|\|\|) ?/)
    .filter(Boolean)
    .join('\n');
}

const formatFee = (fee) =>
  t('{fee, select, no {Free entry} donation {Entry by donation} other {There is an entry fee}}', {
    fee,
  });

const formatAccess = (wheelchair) =>
  t(
    '{wheelchair, select, yes {Step-free access} limited {Partly accessible by wheelchair} other {Not accessible by wheelchair}}',
    { wheelchair },
  );

/** Returns `{ type, text }` for each of a place's mapped `visit` details. */
export const listVisitDetails = ({ openingHours, fee, charge, wheelchair } = {}) =>
  [
    openingHours && { type: 'openingHours', text: formatOpeningHours(openingHours) },
    fee && {
      type: 'fee',
      text: charge && fee === 'yes' ? t('Entry fee: {charge}', { charge }) : formatFee(fee),
    },
    wheelchair && { type: 'wheelchair', text: formatAccess(wheelchair) },
  ].filter(Boolean);
