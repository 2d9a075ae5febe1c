// An edit holds the operator's corrections of one place:
// `{ category, texts: { [language]: { name, history, facts, source, sourceUrl, licence } } }`.

/** The BCP 47 code for an undetermined language. A text under it applies to every language. */
export const ANY_LANGUAGE = 'und';

const CREDIT_FIELDS = ['source', 'sourceUrl', 'licence'];
export const TEXT_FIELDS = ['name', 'history', 'facts', ...CREDIT_FIELDS];

export const editKey = (osmRef) => `osm:${osmRef}`;

const filterFields = (object, predicate) =>
  Object.fromEntries(Object.entries(object).filter(([field, value]) => predicate(field, value)));

const omitNulls = (object) => filterFields(object, (_, value) => value !== null);
const isEmpty = (object) => Object.keys(object).length === 0;

/** A new `history` does not inherit the credit of the one that it replaces. */
function updateText(text, changes) {
  const isNewHistory = 'history' in changes && changes.history !== text.history;
  const keptFields = filterFields(text, (field) => !isNewHistory || !CREDIT_FIELDS.includes(field));
  return omitNulls({ ...keptFields, ...changes });
}

/** Returns the texts of `edit` as `{ language, ...fields }`, the default text first. */
export function listEditedTexts({ texts = {} }) {
  const languages = new Set([ANY_LANGUAGE, 'en', ...Object.keys(texts).sort()]);
  return [...languages]
    .filter((language) => texts[language])
    .map((language) => ({ ...texts[language], language }));
}

/** Returns the default value of a text `field`, or undefined. */
export const getEditedField = (edit, field) =>
  edit.texts && listEditedTexts(edit).find((text) => text[field])?.[field];

function updateTexts(edit, changes, language) {
  const texts = { ...edit.texts };
  const update = (code, fields) => (texts[code] = updateText(texts[code] ?? {}, fields));
  if (language) {
    update(language, changes);
    return texts;
  }

  const content = filterFields(changes, (field) => !CREDIT_FIELDS.includes(field));
  const credit = filterFields(changes, (field) => CREDIT_FIELDS.includes(field));
  const removals = Object.fromEntries(Object.keys(content).map((field) => [field, null]));
  for (const code of Object.keys(texts)) if (code !== ANY_LANGUAGE) update(code, removals);
  update(ANY_LANGUAGE, content);
  const creditedText = listEditedTexts({ texts }).find(({ history }) => history);
  update(creditedText?.language ?? ANY_LANGUAGE, credit);
  return texts;
}

/**
 * Returns `edit` with `changes` applied. A null value removes its field. Without `language`, a text
 * field replaces that field in every language.
 */
export function applyChanges(edit, { language, ...changes }) {
  const textChanges = filterFields(changes, (field) => TEXT_FIELDS.includes(field));
  const otherChanges = filterFields(changes, (field) => !TEXT_FIELDS.includes(field));
  const texts = filterFields(updateTexts(edit, textChanges, language), (_, text) => !isEmpty(text));
  return omitNulls({ ...edit, ...otherChanges, texts: isEmpty(texts) ? null : texts });
}

/** Merges the edits of the objects of one place. An earlier edit has priority. */
export function mergeEdits(edits) {
  const merged = Object.assign({}, ...edits.toReversed());
  if (!merged.texts) return merged;
  const texts = {};
  for (const { language, ...text } of edits.toReversed().flatMap(listEditedTexts)) {
    texts[language] = updateText(texts[language] ?? {}, text);
  }
  return { ...merged, texts };
}
