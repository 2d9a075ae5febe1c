import { oneLine } from '../../textFile.js';
import { osmUrl } from '../osm/reference.js';
import { isHistory } from './text.js';

const DESCRIPTION_KEY = /^description(?::([a-z]{2,3}))?$/;

/** Returns a credited story for each `description` tag that is a history. */
export function listStoriesInTags({ tags, osmRef }, localLanguage) {
  const keys = Object.keys(tags).filter((key) => DESCRIPTION_KEY.test(key));
  // Mappers often write a lone `description` in English, so only a translated one counts as local.
  const untaggedLanguage =
    keys.length > 1 && !tags[`description:${localLanguage}`] ? localLanguage : '';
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
      language: DESCRIPTION_KEY.exec(key)[1] ?? untaggedLanguage,
    }));
}
