import { updatePlace } from '../../functions/cities/publish.js';
import { pickNames } from '../../functions/game/placeNames.js';
import { InputError } from '../InputError.js';
import { findPlace } from './findPlace.js';
import { refsOf } from './osm/reference.js';
import { buildNames, getLocalLanguageKey } from './places/translatedNames.js';
import { recallRecords, storeRecords } from './storedEdits.js';
import {
  applyChanges,
  editKey,
  getEditedField,
  listEditedTexts,
  mergeEdits,
} from './stories/editRecord.js';
import { rowSchema } from './stories/edits.js';
import { buildStoryFields } from './stories/versions.js';

function parseChanges(options) {
  const { data, error } = rowSchema.omit({ osmRef: true }).safeParse(options);
  if (error) throw new InputError(`${error.issues[0].path[0]}: ${error.issues[0].message}.`);
  const emptyField = Object.keys(data).find((field) => data[field]?.length === 0);
  if (emptyField) throw new InputError(`${emptyField} is empty. Write - to take back an edit.`);
  if (Object.keys(data).every((field) => field === 'language')) {
    throw new InputError('Give at least one change, such as --name or --history.');
  }
  return data;
}

/** Returns the stories of a stored place that do not come from `edit`. */
function listImportedStories(place, edit) {
  const editedHistories = listEditedTexts(edit).map(({ history }) => history);
  return [place, ...(place.translations ?? [])]
    .filter(({ history }) => history && !editedHistories.includes(history))
    .map(({ history, source, sourceUrl, licence, language }) => ({
      history,
      source,
      sourceUrl,
      licence,
      language,
    }));
}

/** Returns the facts of a stored place as an edit, for a place that was published without one. */
function createFactsEdit({ facts, language, translations = [] }) {
  const versions = [{ facts, language }, ...translations].filter(
    (version) => version.facts?.length > 0,
  );
  return versions.reduce(
    (edit, version) => applyChanges(edit, { language: version.language, facts: version.facts }),
    {},
  );
}

function buildNameFields(place, edit, localLanguage) {
  const name = getEditedField(edit, 'name');
  if (!name) return pickNames(place);
  const storedNames = { en: place.name, ...place.names };
  const mappedName = storedNames[localLanguage] ?? storedNames.en;
  const nameTags = Object.entries(storedNames).map(([language, text]) => [
    `name:${language}`,
    text,
  ]);
  const tags = { name: mappedName, ...Object.fromEntries(nameTags) };
  return pickNames({ name, names: buildNames({ name, mappedName, tags, edit }, localLanguage) });
}

const replaceCustomThemes = (themes = [], titles = []) => [
  ...titles.map((value) => ({ type: 'custom', value })),
  ...themes.filter(({ type }) => type !== 'custom'),
];

/**
 * Applies `options`, the columns of the operator's CSV, to one published place and stores them for
 * later imports. Returns the updated place.
 */
export async function editPlace(db, reference, options) {
  const changes = parseChanges(options);
  const place = await findPlace(db, reference);
  const keys = refsOf(place).map(editKey);
  const languageKey = getLocalLanguageKey(place.cityIds[0]);
  const records = await recallRecords(db, [...keys, languageKey]);

  // Every object of a merged place gets the change, because an import may prefer any of them.
  const previousEdits = keys.map((key) => records.get(key) ?? {});
  await storeRecords(
    db,
    keys.map((key, index) => [key, applyChanges(previousEdits[index], changes)]),
  );

  const storedEdit = mergeEdits(previousEdits);
  const previousEdit = getEditedField(storedEdit, 'facts')
    ? storedEdit
    : mergeEdits([storedEdit, createFactsEdit(place)]);
  const edit = applyChanges(previousEdit, changes);
  const { names, translations, ...unchangedFields } = place;
  const updatedPlace = {
    ...unchangedFields,
    ...buildNameFields(place, edit, records.get(languageKey)?.language),
    ...buildStoryFields(edit, listImportedStories(place, storedEdit)),
    category: edit.category ?? place.category,
    isQuiet: edit.quiet ?? place.isQuiet ?? false,
    themes: replaceCustomThemes(place.themes, edit.collections),
  };
  await updatePlace(db, updatedPlace);
  return updatedPlace;
}
