// A wrong story is worse than none, so a match is certain only when independent evidence agrees.

import { boundsOf } from '../../../functions/game/geo.js';
import { isMonument } from '../places/categories.js';
import { gapM, indexByBounds } from '../places/geometry.js';
import { isSamePlace } from '../places/merge.js';
import { articleKey, articlesInTags } from '../stories/wikipedia.js';
import { compareKinds, getFamily, listKinds } from './kinds.js';
import { compareNames, NAME_SIMILARITY, parseName, removeRemarks } from './parseName.js';
import { PRESENT_WORDS, splitWords } from './vocabulary.js';

/** Distances from a row's position to the edge of an object. */
const MAX_DISTANCE_M = {
  search: 250,
  sameName: 100,
  similarName: 30,
  sameKind: 10,
  samePosition: 3,
};
const AMBIGUITY_MARGIN_M = 15;
const MIN_MENTION_LENGTH = 10;
const OPENING_LENGTH = 200;
const NAME_TAG = /^((alt|official|old|short|loc)_)?name(:[a-z]{2,3})?$/;
/** Two objects of one of these kinds rarely stand within a few metres of each other. */
const SOLITARY_KINDS = ['fountain', 'worship', 'monastery', 'bridge'];

const { overlapping, contained, sameTerms, equal } = NAME_SIMILARITY;

const parseNames = (names) =>
  [...new Set(names.filter(Boolean).flatMap((name) => [name, removeRemarks(name)]))].map(parseName);

const getClauseKey = (clause) => parseName(clause).key;

const presentWords = new Set(splitWords(PRESENT_WORDS));
const isPresentUse = (clause) => presentWords.has(splitWords(clause)[0].toLowerCase());

const getSimilarity = (names, otherNames) =>
  Math.max(0, ...names.flatMap((name) => otherNames.map((other) => compareNames(name, other))));

function describeCandidate(candidate) {
  const { name, tags } = candidate;
  const taggedNames = Object.keys(tags).flatMap((key) =>
    NAME_TAG.test(key) ? tags[key].split(';') : [],
  );
  return {
    names: parseNames([name, ...taggedNames]),
    kinds: listKinds(candidate, parseName(name).kind),
    articleKeys: articlesInTags(tags).map(articleKey),
  };
}

function collectEvidence(row, candidate, { names, kinds, articleKeys }) {
  const { rowNames, titles, clauseKeys, presentUseKeys } = row;
  const titleSimilarity = getSimilarity(titles, names);
  const nameSimilarity = getSimilarity(rowNames, names);
  const hasSameLink =
    articleKeys.includes(row.articleKey) ||
    (row.wikidata && row.wikidata === candidate.tags.wikidata);
  const isListedAsBuilding = isMonument(candidate.tags) && getFamily(row.listedKind) === 'building';
  const distanceM = gapM(candidate.shape, row.position);
  const hasMention = (clauseKey) =>
    names.some(
      ({ key, terms }) =>
        terms.length > 0 && key.length >= MIN_MENTION_LENGTH && clauseKey.includes(key),
    );
  return {
    distanceM,
    kindRelation: isListedAsBuilding ? 'different' : compareKinds(row.kind, kinds),
    nameSimilarity,
    // Different monuments share the article of their artist or their subject.
    isLinked: isMonument(candidate.tags)
      ? Boolean(hasSameLink) && Math.max(nameSimilarity, titleSimilarity) >= contained
      : Boolean(hasSameLink) || titleSimilarity === equal,
    isNamedInText: clauseKeys.some(hasMention),
    isNamedInFirstClause: hasMention(clauseKeys[0]),
    // A register gives a building's other names as whole clauses: "former Old Mint, built in 1563".
    // Or it gives its present uses: "now a library and the City Archive".
    isAliasInText:
      row.kind !== 'dwelling' &&
      getFamily(kinds[0]) === 'building' &&
      (names.some(({ key, terms }) => terms.length > 0 && clauseKeys.includes(key)) ||
        (distanceM === 0 && presentUseKeys.some(hasMention))),
    namesOtherObject: rowNames.some(({ namesOtherObject }) => namesOtherObject),
    isGenericName: rowNames.every(({ terms }) => terms.length === 0),
  };
}

/** Whether a row of the same kind as a candidate, but with another name, is certainly that one. */
function isCertainByKind(row, { distanceM, nameSimilarity, isGenericName }) {
  // Much of what lies in a park or on a square is named after it: "Victoria Park Bandstand".
  if (getFamily(row.kind) === 'area' && nameSimilarity < sameTerms) return false;
  // "Rectory of St Anne" and "School of St Anne" are both plain buildings.
  const isPlainBuilding = ['building', 'dwelling'].includes(row.kind);
  if (nameSimilarity >= contained) {
    return distanceM <= (isPlainBuilding ? 0 : MAX_DISTANCE_M.similarName);
  }
  const isNameCompatible = isGenericName || nameSimilarity === overlapping;
  return (
    isNameCompatible && SOLITARY_KINDS.includes(row.kind) && distanceM <= MAX_DISTANCE_M.sameKind
  );
}

/** Whether a row at a candidate's position opens by naming it: "Statue" + "of Duke Otto, 1911". */
const isIdentifiedByText = (
  row,
  { isNamedInFirstClause, namesOtherObject, distanceM, kindRelation },
) =>
  isNamedInFirstClause &&
  !namesOtherObject &&
  distanceM <= MAX_DISTANCE_M.samePosition &&
  kindRelation === 'same' &&
  getFamily(row.kind) === 'monument';

function isCertain(row, evidence) {
  const { distanceM, kindRelation, nameSimilarity, isLinked, isGenericName } = evidence;
  if (kindRelation === 'different') return false;
  if (nameSimilarity === equal) {
    return (
      isLinked ||
      distanceM <= (isGenericName ? MAX_DISTANCE_M.similarName : MAX_DISTANCE_M.sameName)
    );
  }
  // The row of an outbuilding often links to the article of the main building.
  const hasOtherEvidence = kindRelation === 'same' || nameSimilarity >= overlapping;
  if (isLinked)
    return distanceM <= (hasOtherEvidence ? MAX_DISTANCE_M.sameName : MAX_DISTANCE_M.sameKind);
  if (evidence.isAliasInText && distanceM <= MAX_DISTANCE_M.similarName) return true;
  if (isIdentifiedByText(row, evidence)) return true;
  return kindRelation === 'same' && !evidence.namesOtherObject && isCertainByKind(row, evidence);
}

function findWeakEvidence(row, { distanceM, kindRelation, nameSimilarity, isNamedInText }) {
  const minSimilarity = kindRelation === 'related' && distanceM > 0 ? equal : overlapping;
  if (nameSimilarity >= minSimilarity && distanceM <= MAX_DISTANCE_M.similarName) {
    return 'similar name';
  }
  const isSameKind = kindRelation === 'same';
  if (distanceM <= (isSameKind ? MAX_DISTANCE_M.sameName : MAX_DISTANCE_M.similarName)) {
    if (isNamedInText) return 'named in the text';
    // A church has several names, and as a new place it would be a duplicate.
    if (isSameKind && row.place && row.kind === 'worship') return 'same kind, but another name';
  }
  const maxDistanceM = getFamily(row.kind) === 'monument' ? MAX_DISTANCE_M.sameKind : 0;
  const isSamePosition = kindRelation !== 'unknown' && distanceM <= maxDistanceM;
  return isSamePosition ? 'same position, but another name' : undefined;
}

/** Returns why a match that is not certain is still possible, or undefined. */
function findDoubt(row, evidence) {
  const { kindRelation, nameSimilarity, isLinked, isGenericName } = evidence;
  const isOtherKind = kindRelation === 'different';
  if (isLinked || (nameSimilarity === equal && !isGenericName)) {
    return `same ${isLinked ? 'article' : 'name'}, but ${isOtherKind ? 'another kind' : 'far apart'}`;
  }
  return isOtherKind || row.kind === 'dwelling' ? undefined : findWeakEvidence(row, evidence);
}

const scoreEvidence = ({ nameSimilarity, isLinked, kindRelation }) =>
  nameSimilarity + (isLinked ? 3 : 0) + (kindRelation === 'same' ? 1 : 0);

function markAmbiguous(matches) {
  const [best, ...others] = matches.filter(({ doubt }) => !doubt);
  const isAmbiguous = others.some(
    ({ candidate, score, distanceM }) =>
      score === best.score &&
      distanceM - best.distanceM < AMBIGUITY_MARGIN_M &&
      !isSamePlace(candidate, best.candidate),
  );
  if (!isAmbiguous) return matches;
  return matches.map((match) => ({ ...match, doubt: match.doubt ?? 'several places fit' }));
}

/**
 * Returns a function that lists the possible matches of a row among `candidates`, best first, as
 * `{ candidate, score, distanceM, doubt }`. A match without `doubt` is certain.
 */
export function createMatcher(candidates) {
  const findCandidates = indexByBounds(candidates, ({ bounds }) => bounds);
  const descriptions = new Map(
    candidates.map((candidate) => [candidate, describeCandidate(candidate)]),
  );

  return function listMatches(row) {
    const clauses = row.text.slice(0, OPENING_LENGTH).split(/[,;()]/);
    const parsedRow = {
      ...row,
      articleKey: row.article && articleKey(row.article),
      rowNames: parseNames([row.name]),
      titles: parseNames([row.article?.title]),
      clauseKeys: clauses.map(getClauseKey),
      presentUseKeys: clauses.filter(isPresentUse).map(getClauseKey),
    };
    const matches = findCandidates(boundsOf([row.position], MAX_DISTANCE_M.search)).flatMap(
      (candidate) => {
        const evidence = collectEvidence(parsedRow, candidate, descriptions.get(candidate));
        // Of two objects with equal evidence, the one that is already a place takes the row.
        const score = scoreEvidence(evidence) + (candidate.category && candidate.name ? 0.5 : 0);
        const match = { candidate, score, distanceM: evidence.distanceM };
        if (isCertain(row, evidence)) return [match];
        const doubt = findDoubt(row, evidence);
        return doubt ? [{ ...match, doubt }] : [];
      },
    );
    return markAmbiguous(matches.sort((a, b) => b.score - a.score || a.distanceM - b.distanceM));
  };
}
