import { castles } from './castles.js';
import { churches } from './churches.js';
import { fountains } from './fountains.js';
import { landmarks } from './landmarks.js';
import { museums } from './museums.js';
import { palaces } from './palaces.js';
import { parks } from './parks.js';
import { viewpoints } from './viewpoints.js';

const TEXTS_BY_REF = {
  ...castles,
  ...churches,
  ...fountains,
  ...landmarks,
  ...museums,
  ...palaces,
  ...parks,
  ...viewpoints,
};

const translateSource = (source) =>
  source
    .replace('Model-written from', 'Von einem Sprachmodell verfasst nach')
    .replace(' and ', ' und ');

/** Returns the `names` and `translations` of an English demo place. */
export function getGermanFields({ osmRef, name: englishName, source, sourceUrl, licence }) {
  const { name, ...text } = TEXTS_BY_REF[osmRef];
  return {
    ...(name !== englishName && { names: { de: name } }),
    translations: [
      { language: 'de', ...text, source: translateSource(source), sourceUrl, licence },
    ],
  };
}
