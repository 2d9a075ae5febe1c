const CENTURY = /\bC(\d\d?)\b|\b(\d\d?)(?:st|nd|rd|th|\.|e)\s*(?:cent|Jh|Jahrh|siècle)/i;
const YEAR = /(?<!\d)(\d{3,4})(?!\d)(s\b)?/;
const BC = /^-|\bBCE?\b|v\. ?Chr/i;
// Tables write 9999 for an unknown year, and a year such as 2480 is of another calendar.
const MAX_YEAR = 2100;
const QUALIFIERS = {
  about: /^(~|c\b|ca\b|circa|about|um\b|vers\b)|\?/i,
  before: /^(before|vor\b|avant|<|\.\.)/i,
  after: /^(after|nach\b|après|>)/i,
};

/** Returns the first date in OpenStreetMap's free `text` as a `date` fact, or undefined. */
export function parseDateFact(text) {
  const createFact = (precision, digits) =>
    Number(digits) > 0 && (Number(digits) <= MAX_YEAR || BC.test(text))
      ? { type: 'date', precision, value: BC.test(text) ? -digits : Number(digits) }
      : undefined;

  const century = CENTURY.exec(text);
  if (century) return createFact('century', century[1] ?? century[2]);
  const [, digits, decadeSuffix] = YEAR.exec(text) ?? [];
  const qualifier = Object.keys(QUALIFIERS).find((key) => QUALIFIERS[key].test(text));
  return createFact(decadeSuffix ? 'decade' : (qualifier ?? 'year'), digits);
}

const APPROXIMATION_YEARS = 10;

/** Returns the `[earliest, latest]` years that a `date` fact allows. */
export function getYearRange({ precision, value }) {
  const centuryStart = (value > 0 ? value - 1 : value) * 100;
  return {
    year: [value, value],
    decade: value > 0 ? [value, value + 9] : [value - 9, value],
    century: [centuryStart + 1, centuryStart + 100],
    about: [value - APPROXIMATION_YEARS, value + APPROXIMATION_YEARS],
    before: [-Infinity, value],
    after: [value, Infinity],
  }[precision];
}

/** Returns the century AD that certainly contains a `date` fact, or undefined. */
export function getCentury(dateFact) {
  const [first, last] = getYearRange(dateFact).map((year) => Math.ceil(year / 100));
  return first === last && first > 0 ? first : undefined;
}
