import { getNameKey } from '../../../functions/game/text.js';

const MIN_NAME_LENGTH = 4;
const MAX_NAME_WORDS = 8;

/** Returns `isSpoiler(text, ownName)`: whether `text` contains the name of another of `places`. */
export function createSpoilerTest(places) {
  const nameKeys = new Set(
    places.map(({ name }) => getNameKey(name)).filter((key) => key.length >= MIN_NAME_LENGTH),
  );
  return function isSpoiler(text, ownName = '') {
    const ownKey = getNameKey(ownName);
    const words = text.split(/[\s\p{P}]+/u).map(getNameKey);
    return words.some((_, start) => {
      let key = '';
      return words.slice(start, start + MAX_NAME_WORDS).some((word) => {
        key += word;
        return nameKeys.has(key) && !ownKey.includes(key);
      });
    });
  };
}
