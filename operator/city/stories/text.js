import { oneLine } from '../../textFile.js';

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });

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
  // A full stop after a number or a short form, as in "am 3. Mai" or "St. Olav", ends no sentence.
  const whole = [...sentences.segment(text.slice(0, length + 1))]
    .map(({ index }) => text.slice(0, index).trim())
    .findLast((start) => !/\b(\d\d?|\p{Lu}\p{Ll}?|[IVX]+)\.$/u.test(start));
  return whole || `${text.slice(0, length - 1).toWellFormed()}…`;
}
