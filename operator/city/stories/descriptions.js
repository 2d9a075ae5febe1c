import { oneLine } from '../../textFile.js';
import { osmUrl } from '../osm/reference.js';
import { isHistory } from './text.js';

const DESCRIPTION_KEY = /^description(?::([a-z]{2,3}))?$/;
const ENGLISH_WORD = /(^|\s)(the|and|with|which|from|this|that|its|built)\s/i;
// These are also words of other European languages.
const POSSIBLY_ENGLISH_WORD = /(^|\s)(an?|of|by|was|is|in|to|on|at|for)\s/i;
// A capitalized word may be a local name in an English text.
const NON_ENGLISH_WORD = /\s[a-z]*(?![a-z])[\p{Ll}\p{Lo}]/u;

/** Mappers write a `description` in English or in `localLanguage`. Returns '' if it is unclear. */
function detectLanguage(text, localLanguage) {
  if (ENGLISH_WORD.test(text)) return 'en';
  return POSSIBLY_ENGLISH_WORD.test(text) && !NON_ENGLISH_WORD.test(text) ? '' : localLanguage;
}

/** Returns a credited story for each `description` tag that is a history. */
export function listStoriesInTags({ tags, osmRef }, localLanguage) {
  const keys = Object.keys(tags).filter((key) => DESCRIPTION_KEY.test(key));
  function findUntaggedLanguage() {
    const language = tags['description:en']
      ? localLanguage
      : detectLanguage(tags.description, localLanguage);
    return tags[`description:${language}`] ? '' : language;
  }
  const isDuplicate = (key) =>
    key === 'description' && keys.some((other) => other !== key && tags[other] === tags[key]);
  return keys
    .sort()
    .filter((key) => !isDuplicate(key) && isHistory(tags[key]))
    .map((key) => ({
      history: oneLine(tags[key]),
      source: 'OpenStreetMap contributors',
      sourceUrl: osmUrl(osmRef),
      licence: 'ODbL 1.0',
      language: DESCRIPTION_KEY.exec(key)[1] ?? findUntaggedLanguage(),
    }));
}
