import { getLanguage, t } from './index.js';
import { SOURCE_LANGUAGE } from './languages.js';

/** Returns the name of a place, marker, album entry or point line in the current language. */
export function getPlaceName({ name, names }) {
  if (!names) return name;
  if (names.viewpointAt) return t('Viewpoint at {landmark}', { landmark: names.viewpointAt });
  if (names.viewpointNear) return t('Viewpoint near {landmark}', { landmark: names.viewpointNear });
  if ('viewpointNear' in names) return t('Viewpoint');
  return names[getLanguage()] ?? names[SOURCE_LANGUAGE] ?? name;
}

/** Returns `story` with the history, credit and facts of the current language, else the English. */
export function localizeStory({ translations = [], ...story }) {
  const versions = [story, ...translations].filter(({ history }) => history);
  const findVersion = (code) => versions.find(({ language }) => language === code);
  const translatedFacts = translations.find(({ language }) => language === getLanguage())?.facts;
  return {
    ...story,
    ...(findVersion(getLanguage()) ?? findVersion(SOURCE_LANGUAGE)),
    facts: translatedFacts ?? story.facts,
  };
}
