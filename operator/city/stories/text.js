import { oneLine } from '../../textFile.js';

/** Text with its paragraphs kept, and no other line breaks or control characters. */
export const paragraphs = (text) =>
  text
    .split(/[\r\n]+/)
    .map(oneLine)
    .filter(Boolean)
    .join('\n\n');

/** The whole sentences that fit in `length` characters. */
export function shortened(text, length) {
  if (text.length <= length) return text;
  const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });
  // A full stop after a number or a short form, as in "am 3. Mai" or "St. Olav", ends no sentence.
  const whole = [...sentences.segment(text.slice(0, length + 1))]
    .map(({ index }) => text.slice(0, index).trim())
    .findLast((start) => !/\b(\d\d?|\p{Lu}\p{Ll}?|[IVX]+)\.$/u.test(start));
  return whole || `${text.slice(0, length - 1).toWellFormed()}…`;
}

const MIN_WORDS = 6;
const MIN_WORDS_WITH_YEAR = 3;
const WEB_ADDRESS = /(https?:\/\/|www\.)\S+/g;
const FIELD_LABEL = /\p{Lu}\p{L}+:\s/gu;
const MEASUREMENT = /\d\s*([x×]\s*\d|([cm]?m|[см]?м|kg|t|ft)[²³23]?(?![\p{L}\p{N}]))/u;
const YEAR = /(?<![\d.,])(1\d|20)\d\d(?!\d)/;
// Scripts without spaces count one word for every two (Han, kana) or four (Thai) characters.
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}|[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]{1,4}|\p{L}[\p{L}\p{M}'’-]+/gu;

const countWords = (text) => text.match(WORD)?.length ?? 0;
const isFieldList = (sentence) => sentence.match(FIELD_LABEL)?.length > 1;
const isMeasurement = (clause) =>
  MEASUREMENT.test(clause) && countWords(clause) <= MIN_WORDS + 1 && !YEAR.test(clause);

/** Returns `text` without web addresses, lists of `Label: value` fields and measurements. */
export const extractProse = (text) =>
  text
    .replace(WEB_ADDRESS, '')
    .split(/(?<=\p{L}{3}[.!?])\s/u)
    .filter((sentence) => !isFieldList(sentence))
    .flatMap((sentence) => sentence.split(/(?<=[,;])\s|\n/))
    .filter((clause) => !isMeasurement(clause))
    .join(' ');

/** Whether `text` says more than a label, a material or a measurement does. */
export function isHistory(text) {
  const prose = extractProse(text);
  // What remains of a catalogue entry is a list of materials, unless prose is most of the text.
  if (isFieldList(text) && prose.length < text.length / 2) return false;
  return countWords(prose) >= (YEAR.test(prose) ? MIN_WORDS_WITH_YEAR : MIN_WORDS);
}
