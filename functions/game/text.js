const isDigit = (codePoint) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode encodes each script's digits as a run from 0 to 9. Some runs are adjacent. */
function getDigitValue(digit) {
  let offset = 0;
  while (isDigit(digit.codePointAt(0) - offset - 1)) offset += 1;
  return offset % 10;
}

/** Replaces the decimal digits of every script with ASCII digits. */
export const normalizeDigits = (text) => text.replace(/(?![0-9])\p{Nd}/gu, getDigitValue);

// Letters that lower-casing and decomposition leave distinct from their other spelling.
const LETTER_FOLDS = { ß: 'ss', ı: 'i', ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' };
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/**
 * The one way to compare names: without letter case, accents, spaces and punctuation. It keeps `%`
 * and the break between two numbers, so that "1.5 l" differs from "15 l".
 */
export const getNameKey = (name) =>
  normalizeDigits(name.normalize('NFKD'))
    .toLowerCase()
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter])
    .replace(/(?:(?!%)[\u0300-\u036f\s\p{P}\p{Cf}])+/gu, ' ')
    .replace(/(\d) (?=\d)| /g, (match, digit) => (digit ? match : ''));

/** Finds the record whose `field` matches `name`. Among several, the same spelling wins. */
export function findByName(records, name, field = 'name') {
  function findMatch(normalize) {
    const key = normalize(name);
    return records.find((record) => normalize(record[field]) === key);
  }
  return findMatch((text) => text.toLowerCase()) ?? findMatch(getNameKey);
}
