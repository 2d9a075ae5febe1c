import { LANGUAGES } from '../../../i18n/languages.js';
import { oneLine } from '../../textFile.js';
import { ANY_LANGUAGE } from '../stories/editRecord.js';
import { articlesInTags } from '../stories/wikipedia.js';

/** The key under which an import stores a city's local language for `edit-place`. */
export const getLocalLanguageKey = (cityId) => `language:${cityId}`;

/** Returns the language of the city's `name` tags, or '' when the tags do not show it. */
export function detectLocalLanguage(places) {
  const counts = new Map();
  for (const { tags } of places) {
    const keys = Object.keys(tags).filter((key) => /^name:[a-z]{2,3}$/.test(key));
    const sameKeys = keys.filter((key) => tags[key] === tags.name);
    // A name that is equal in all its languages, such as that of a person, is no evidence.
    const languages = sameKeys.length < keys.length ? sameKeys.map((key) => key.split(':')[1]) : [];
    for (const language of [...languages, ...articlesInTags(tags).map(({ wiki }) => wiki)]) {
      counts.set(language, (counts.get(language) ?? 0) + 1);
    }
  }
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a))[0] ?? '';
}

/**
 * Returns the `names` of a place by language, or undefined when `name` serves all. The phone reads
 * `names[language] ?? names.en ?? name`, so an entry that equals its fallback is omitted.
 */
export function buildNames({ name, mappedName, generatedName, tags, edit }, localLanguage) {
  const { [ANY_LANGUAGE]: sharedText, ...texts } = edit.texts ?? {};
  const localName = texts[localLanguage]?.name ?? (mappedName || name);

  function findName(language) {
    const editedName = texts[language]?.name ?? sharedText?.name;
    if (editedName) return editedName;
    const taggedName = oneLine(tags[`name:${language}`] ?? '');
    if (language === localLanguage || taggedName === tags.name) return localName;
    return taggedName;
  }

  const englishName = findName('en') || localName;
  const entries = [...new Set([...Object.keys(LANGUAGES), ...Object.keys(texts)])]
    .map((language) => [language, findName(language) || englishName])
    .filter(([language, text]) => text !== (language === 'en' ? name : englishName));
  return entries.length > 0 ? Object.fromEntries(entries) : generatedName;
}
