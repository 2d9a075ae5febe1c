import { oneLine } from '../../textFile.js';

const list = new Intl.ListFormat('en-GB');
const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_ENDINGS = { one: 'st', two: 'nd', few: 'rd', other: 'th' };

export const centuryText = (number) =>
  `the ${number}${ORDINAL_ENDINGS[ordinals.select(number)]} century`;

/** The first date in OpenStreetMap's free text, as words that follow "Dates from", or ''. */
export function dateText(text) {
  const century = /\bC(\d\d?)\b|\b(\d\d?)(?:st|nd|rd|th|\.|e)\s*(?:cent|Jh|Jahrh|siècle)/i.exec(
    text,
  );
  const era = /^-|\bBCE?\b|v\. ?Chr/i.test(text) ? ' BC' : '';
  if (century) return centuryText(Number(century[1] ?? century[2])) + era;
  const [, digits, decade] = /(?<!\d)(\d{3,4})(?!\d)(s\b)?/.exec(text) ?? [];
  if (!Number(digits)) return '';
  const year = Number(digits);
  if (decade) return `the ${year}s${era}`;
  if (/^(~|c\b|ca\b|circa|about|um\b|vers\b)|\?/i.test(text)) return `about ${year}${era}`;
  if (/^(before|vor\b|avant|<|\.\.)/i.test(text)) return `before ${year}${era}`;
  return /^(after|nach\b|après|>)/i.test(text) ? `after ${year}${era}` : `${year}${era}`;
}

/** A sentence for each detail, in the order that a reveal shows them. */
const SENTENCES = {
  date: (date) => `Dates from ${date}`,
  architect: (names) => `Designed by ${names}`,
  artist: (names) => `Made by ${names}`,
  style: (styles) => `Style: ${styles}`,
  material: (materials) => `Made of ${materials}`,
  heritage: (status) => `Protected as ${status}`,
  oldName: (names) => `Once called ${names}`,
  inscription: (words) => `The inscription reads: “${words}”`,
};

/** Turns details, each a list of words, into sentences. */
export const factsFrom = (details) =>
  Object.entries(SENTENCES)
    .filter(([detail]) => details[detail]?.length > 0)
    .map(([detail, sentence]) => sentence(list.format(details[detail])).replace(/(?<![.”])$/, '.'));

export function detailsInTags(tags) {
  const text = (...keys) => oneLine(keys.map((key) => tags[key]).find(Boolean) ?? '');
  const values = (...keys) =>
    text(...keys)
      .replaceAll('_', ' ')
      .split(/ ?; ?/)
      .filter(Boolean);
  const status = tags.heritage === '1' ? 'World Heritage' : 'a heritage site';
  return {
    date: [dateText(text('start_date', 'year_of_construction', 'construction_date'))].filter(
      Boolean,
    ),
    architect: values('architect'),
    artist: values('artist_name', 'artist', 'sculptor'),
    style: values('building:architecture', 'architecture', 'garden:style'),
    material: values('material'),
    heritage: tags.heritage && tags.heritage !== 'no' ? [status] : [],
    oldName: values('old_name').filter((name) => name !== tags.name),
    inscription: [text('inscription:en', 'inscription')].filter(
      (words) => !/^(yes|no|)$/.test(words),
    ),
  };
}
