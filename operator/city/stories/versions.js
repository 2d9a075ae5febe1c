import { ANY_LANGUAGE, getEditedField, listEditedTexts } from './editRecord.js';

const NO_STORY = { history: '', source: '', sourceUrl: '', licence: '', language: '' };

export const keepFirstBy = (items, getKey) =>
  items.filter(
    (item, index) => items.findIndex((other) => getKey(other) === getKey(item)) === index,
  );

/** Returns the best story in each language, the default one first. */
function selectStories(editedTexts, importedStories) {
  const editedStories = editedTexts
    .filter(({ history }) => history)
    .map(({ name, facts, language, ...story }) => ({
      ...NO_STORY,
      ...story,
      language: language === ANY_LANGUAGE ? '' : language,
    }));
  if (editedStories.some(({ language }) => !language)) return editedStories;
  return keepFirstBy([...editedStories, ...importedStories], ({ language }) => language).filter(
    ({ language }, index) => language || index === 0,
  );
}

/** Returns `stories` with the operator's facts in each language that differ from `defaultFacts`. */
function buildTranslations(stories, editedTexts, defaultFacts) {
  const translations = new Map(stories.map((story) => [story.language, story]));
  for (const { language, facts } of editedTexts) {
    if (facts && facts !== defaultFacts) {
      translations.set(language, { ...translations.get(language), language, facts });
    }
  }
  return [...translations.values()];
}

/** Returns a place's story fields, from the operator's `edit` over `importedStories`, best first. */
export function buildStoryFields(edit, importedStories) {
  const editedTexts = listEditedTexts(edit);
  const editedFacts = getEditedField(edit, 'facts');
  const [story, ...otherStories] = selectStories(editedTexts, importedStories);
  const translations = buildTranslations(otherStories, editedTexts, editedFacts);
  // Without a history, the operator's credit applies to the facts.
  const { name, facts, language, ...editedCredit } = editedTexts[0] ?? {};
  return {
    ...(story ?? { ...NO_STORY, ...editedCredit }),
    facts: editedFacts ?? [],
    ...(translations.length > 0 && { translations }),
  };
}
