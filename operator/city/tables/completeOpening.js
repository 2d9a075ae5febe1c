import { getNameKey } from '../../../functions/game/text.js';
import { GENITIVE_WORDS, splitWords } from './vocabulary.js';

// Georgian letters are lower case too, but no Georgian sentence starts with a capital.
const LOWER_CASE_START = /^(?!\p{sc=Georgian})\p{Ll}(?!\p{Lu})/u;

const genitiveWords = new Set(splitWords(GENITIVE_WORDS));

/**
 * A register's entry is one sentence, split into a `name` and a `text`. Returns the whole sentence
 * if `text` starts in the middle of it, and otherwise `text`.
 */
export function completeOpening(name, text, articleTitle) {
  const startsWithRemark = text.startsWith('(');
  if (!startsWithRemark && !LOWER_CASE_START.test(text)) return text;
  const isGenitive = genitiveWords.has(text.split(' ', 1)[0]);
  // Where the list put an article's title in place of the sentence's subject, that word is lost.
  if (isGenitive && name === articleTitle) return `${name}, […] ${text}`;
  if (name && (startsWithRemark || isGenitive)) return `${name} ${text}`;
  const hasSubject = getNameKey(text.split(/[,;]/, 1)[0]).endsWith(getNameKey(name));
  return hasSubject
    ? text.replace(LOWER_CASE_START, (letter) => letter.toUpperCase())
    : `${name}, ${text}`;
}
