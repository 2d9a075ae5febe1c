import { getNameKey } from '../../../functions/game/text.js';
import { ARTICLES, PREPOSITIONS, splitWords, STOP_WORDS, WORDS_BY_KIND } from './vocabulary.js';

const MIN_STEM_LENGTH = 3;
const INFLECTIONS = ['s', 'e', 'n', 'es', 'en', 'er', 'em', 'ns', 'et'];
const NUMERAL = /^(\d+|[ivx]+)$/;

const prepositions = new Set(splitWords(PREPOSITIONS).map(getNameKey));
const minorWords = new Set(splitWords(`${PREPOSITIONS} ${ARTICLES}`));
const stopWords = new Set(splitWords(STOP_WORDS).map(getNameKey));
const kindWords = Object.entries(WORDS_BY_KIND).flatMap(([kind, words]) =>
  splitWords(words).map((word) => ({
    kind,
    key: getNameKey(word),
    isSuffix: word.startsWith('-'),
  })),
);
const kindsByWord = new Map(kindWords.map(({ key, kind }) => [key, kind]));
const suffixes = kindWords
  .filter(({ isSuffix }) => isSuffix)
  .sort((a, b) => b.key.length - a.key.length);

/** Splits a compound such as "Schillerdenkmal" into its stem and its kind word. */
function tokenizeWord(word) {
  const key = getNameKey(word);
  if (word === 'I') return [{ key }];
  if (prepositions.has(key)) return [{ key, isStopWord: true, isPreposition: true }];
  if (stopWords.has(key)) return [{ key, isStopWord: true }];
  if (kindsByWord.has(key)) return [{ key, kind: kindsByWord.get(key) }];
  const suffix = suffixes.find(
    (candidate) =>
      key.endsWith(candidate.key) && key.length - candidate.key.length >= MIN_STEM_LENGTH,
  );
  if (!suffix) return [{ key }];
  return [
    { key: key.slice(0, -suffix.key.length) },
    { key: suffix.key, kind: suffix.kind, isSuffix: true },
  ];
}

/** Returns the kinds before and after the first preposition that follows a content word. */
function splitKinds(tokens) {
  const startIndex = tokens.findIndex(({ isStopWord }) => !isStopWord);
  const index = tokens.findIndex(({ isPreposition }, at) => isPreposition && at > startIndex);
  const parts = index < 0 ? [tokens, []] : [tokens.slice(0, index), tokens.slice(index)];
  return parts.map((part) => part.flatMap(({ kind }) => kind ?? []));
}

const selectHeadKind = (kinds) =>
  kinds.includes('dwelling') && kinds.at(-1) === 'building' ? 'dwelling' : kinds.at(-1);

const tokenize = (text) => (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).flatMap(tokenizeWord);

/** Removes a trailing remark in parentheses or after a comma. */
export const removeRemarks = (name) => name.replace(/\s*\([^()]*\)$|,\s.*/g, '') || name;

/**
 * `key` is equal for names that differ only in spelling or stop words. `terms` are the words that
 * are neither stop words nor kind words. In "Chapel of the cathedral", `kind` is that of the chapel
 * and `namesOtherObject` is true.
 */
export function parseName(name) {
  const tokens = tokenize(name).filter(({ isStopWord }) => !isStopWord);
  const [headKinds, otherKinds] = splitKinds(tokenize(removeRemarks(name)));
  return {
    key: tokens.map(({ key }) => key).join('') || getNameKey(name),
    kind: selectHeadKind(headKinds),
    namesOtherObject: otherKinds.length > 0,
    wordCount: tokens.filter(({ isSuffix }) => !isSuffix).length,
    terms: tokens.filter(({ kind }) => !kind).map(({ key }) => key),
  };
}

/** Converts "CHURCH OF ST MARY" to "Church of St Mary". A name with a lower-case letter stays. */
export function convertToTitleCase(name, language) {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/\p{L}[\p{L}\p{M}]*(['’]S\b)?/gu, (word, _, offset) => {
    const lowerCase = word.toLocaleLowerCase(language);
    if (NUMERAL.test(lowerCase)) return word;
    return offset > 0 && minorWords.has(lowerCase) ? lowerCase : word[0] + lowerCase.slice(1);
  });
}

function listStems(term) {
  const stems = INFLECTIONS.filter((ending) => term.endsWith(ending)).map((ending) =>
    term.slice(0, -ending.length),
  );
  return [term, ...stems.filter(({ length }) => length > MIN_STEM_LENGTH)];
}

const isSameTerm = (a, b) =>
  a === b ||
  (a[0] === b[0] && a[1] === b[1] && listStems(a).some((stem) => listStems(b).includes(stem)));

export const NAME_SIMILARITY = { none: 0, overlapping: 1, contained: 2, sameTerms: 3, equal: 4 };

/** Returns the NAME_SIMILARITY of two parsed names. */
export function compareNames(a, b) {
  if (a.key && a.key === b.key) return NAME_SIMILARITY.equal;
  if (!a.terms.some((term) => b.terms.some((other) => isSameTerm(term, other)))) {
    return NAME_SIMILARITY.none;
  }
  const listMissing = (name, other) =>
    name.terms.filter((term) => !other.terms.some((otherTerm) => isSameTerm(term, otherTerm)));
  const missingTerms = [listMissing(a, b), listMissing(b, a)];
  const sharedTerms = a.terms.filter((term) => !missingTerms[0].includes(term));
  const isNumeral = (term) => NUMERAL.test(term);
  if (sharedTerms.every(isNumeral) || missingTerms.every((terms) => terms.some(isNumeral))) {
    return NAME_SIMILARITY.none;
  }
  if (missingTerms.every(({ length }) => length === 0)) return NAME_SIMILARITY.sameTerms;
  if (missingTerms.some(({ length }) => length === 0)) return NAME_SIMILARITY.contained;
  return NAME_SIMILARITY.overlapping;
}
