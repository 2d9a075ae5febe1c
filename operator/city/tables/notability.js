import { MAX_NAME_LENGTH } from '../stories/edits.js';
import { extractProse, shortened } from '../stories/text.js';
import { getFamily, KINDS } from './kinds.js';
import {
  compareNames,
  convertToTitleCase,
  NAME_SIMILARITY,
  parseName,
  removeRemarks,
} from './parseName.js';

/** A name or link that occurs this often in a table describes a class of objects, not one. */
const MIN_GENERIC_COUNT = 4;
/** A table with this many ordinary rows is a complete register, not a selection of sights. */
const MIN_REGISTER_ROWS = 10;
const MIN_TEXT_LENGTH = { sight: 80, registeredBuilding: 250 };
const ADDRESS =
  /^(nos?\.? )?\d{1,4}[a-z]?([ ,/–-]|$)|\p{L}[.,]? \d{1,3} ?[a-z]?([/–-]\d+[a-z]?)*$/iu;
/** "Tomb 5 metres south of the church" is a description, not a name. */
const DISTANCE = /\d ?(m|met(re|er|ro)s?|yards?|feet)\s/i;
const MAX_PLACEHOLDER_LENGTH = 150;

function countValues(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Marks the `records` whose short text many share, such as "No description available". */
export function markPlaceholders(records) {
  const textCounts = countValues(records.map(({ fields }) => fields.text));
  const isPlaceholder = (text) =>
    textCounts.get(text) >= MIN_GENERIC_COUNT &&
    text.length <= MAX_PLACEHOLDER_LENGTH &&
    !/\d/.test(text);
  return records.map((record) => ({
    ...record,
    hasPlaceholder: isPlaceholder(record.fields.text),
  }));
}

/**
 * Returns the rules that decide which of the `rows` of `table` deserve a place. They use the
 * table's own statistics, so they also work in a language that the vocabulary lacks.
 */
export function createNotabilityRules(table, rows) {
  const nameCounts = countValues(table.records.map(({ fields }) => fields.name.toLowerCase()));
  const linkCounts = countValues(table.records.map(({ fields }) => fields.link));
  const capitalCount = rows.filter(({ name }) => name === name.toUpperCase()).length;
  const isInCapitals = capitalCount >= Math.max(MIN_GENERIC_COUNT, rows.length / 2);

  function isProperName(name, row) {
    const { kind, terms } = parseName(removeRemarks(name));
    if (DISTANCE.test(name)) return false;
    if (getFamily(row.kind) === 'monument')
      return Boolean(name) && (terms.length > 0 || kind !== row.kind);
    return terms.length > 0 && kind !== 'dwelling' && !ADDRESS.test(removeRemarks(name));
  }

  const hasProperName = (row) =>
    isProperName(row.name, row) &&
    nameCounts.get(row.fields.name.toLowerCase()) < MIN_GENERIC_COUNT;

  /** A monument's link often leads to its artist or its subject instead. */
  function hasOwnArticle({ article, fields, name, kind }) {
    if (!article || linkCounts.get(fields.link) >= MIN_GENERIC_COUNT) return false;
    const title = parseName(removeRemarks(article.title));
    if (getFamily(kind) !== 'monument') {
      const isSameFamily = title.kind && (!kind || getFamily(title.kind) === getFamily(kind));
      return Boolean(
        isSameFamily ||
        compareNames(title, parseName(name)) ||
        ADDRESS.test(removeRemarks(article.title)),
      );
    }
    return (
      getFamily(title.kind) === 'monument' ||
      compareNames(title, parseName(name)) === NAME_SIMILARITY.equal
    );
  }

  const ordinaryLengths = rows
    .filter((row) => !hasProperName(row))
    .map(({ text }) => text.length)
    .sort((a, b) => a - b);
  const medianOrdinaryLength = ordinaryLengths[ordinaryLengths.length >> 1];
  const isRegister = ordinaryLengths.length >= MIN_REGISTER_ROWS;

  function getMinTextLength({ kind }) {
    if (KINDS[kind]?.tags) return MIN_TEXT_LENGTH.sight;
    if (isRegister) return Math.max(MIN_TEXT_LENGTH.registeredBuilding, 2 * medianOrdinaryLength);
    return kind ? MIN_TEXT_LENGTH.registeredBuilding : MIN_TEXT_LENGTH.sight;
  }

  const hasSubstantialText = (row) =>
    row.history && extractProse(row.text).length >= getMinTextLength(row);

  function findPlaceName(row) {
    if (row.category && row.text) return row.name;
    if (!hasOwnArticle(row)) {
      // In a register, one word such as "Warenhaus" is the use of a building, not its name.
      const isUse = isRegister && row.kind === 'building' && parseName(row.name).wordCount === 1;
      return hasProperName(row) && !isUse && hasSubstantialText(row) ? removeRemarks(row.name) : '';
    }
    const title = removeRemarks(row.article.title);
    const isDescriptive =
      removeRemarks(row.name) !== row.name || parseName(row.name).wordCount === 1;
    if (isProperName(title, row) && (isDescriptive || !hasProperName(row))) return title;
    return hasProperName(row) ? removeRemarks(row.name) : '';
  }

  /** Returns the `{ name, category, tags }` of the place that `row` deserves, or undefined. */
  function describePlace(row) {
    const listedName = shortened(findPlaceName(row), MAX_NAME_LENGTH);
    const name = isInCapitals ? convertToTitleCase(listedName, table.credit.language) : listedName;
    const { category = 'hidden', tags, newPlaceTags = tags } = KINDS[row.kind] ?? {};
    return name
      ? { name, category: row.category ?? category, tags: { ...newPlaceTags, name } }
      : undefined;
  }

  return { hasOwnArticle, describePlace };
}
