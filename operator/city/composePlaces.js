import { placeIdOf } from '../../functions/cities/placeId.js';
import { describePlaces } from './facts/describePlaces.js';
import { buildNames, detectLocalLanguage } from './places/translatedNames.js';
import { drawStamp } from './stamps/drawStamp.js';
import { createLayerFinder } from './stamps/osmLayers.js';
import { composeStory, preferredWikis } from './stories/compose.js';
import { downloadAddresses } from './stories/downloads.js';

/**
 * Gives the `chosen` candidates their names, stories, facts and stamps. Resolves to these `places`,
 * their `localLanguage`, and the `downloads` that would add stories.
 */
export async function composePlaces(chosen, { osm, landscape, library }) {
  const localLanguage = detectLocalLanguage(chosen);
  const languages = { wikis: preferredWikis(chosen), localLanguage };
  const stories = await library.consult((get) =>
    chosen.map((candidate) => composeStory(candidate, get, languages)),
  );
  const descriptions = describePlaces(chosen, stories, landscape);
  const findLayers = createLayerFinder(osm, landscape);
  const places = chosen.map(({ osmRef, mergedRefs, name, category, marker, outline }, index) => ({
    id: placeIdOf(osmRef),
    osmRef,
    mergedRefs,
    name,
    names: buildNames(chosen[index], localLanguage),
    category,
    ...marker,
    ...stories[index].story,
    ...descriptions[index],
    stamp: drawStamp(chosen[index], findLayers),
    outline,
  }));
  const downloads = downloadAddresses(stories.map(({ wanted }) => wanted));
  return { places, localLanguage, downloads };
}
