import { boundsOf } from '../../../functions/game/geo.js';
import { getNameKey } from '../../../functions/game/text.js';
import { DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';
import { oneLine } from '../../textFile.js';
import { gapM, indexByBounds } from './geometry.js';

export const NAMED_AFTER_WITHIN_M = 300;

const UNNAMED_VIEWPOINT = { name: 'Viewpoint', generatedName: { viewpointNear: '' } };

const NO_NAME =
  /^[^\p{L}\p{N}]*$|^(untitled|unknown|ohne titel|sans titre|senza titolo|sin título)$/iu;

export function nameIn(tags) {
  const name = oneLine(tags.name ?? tags['name:en'] ?? tags.official_name ?? '');
  return NO_NAME.test(name) ? '' : name;
}

/** Of the names that a place's objects have, the one its article goes by, or else the first. */
export function bestKnownName(group) {
  const names = group.map(({ name }) => name).filter(Boolean);
  const others = group.flatMap(({ tags }) => tags.alt_name?.split(/[;,]/).map(oneLine) ?? []);
  const titles = group.flatMap(({ tags }) => tags.wikipedia?.replace(/^[a-z]+:|\(.*/g, '') || []);
  const isTitle = (name) => titles.some((title) => getNameKey(title) === getNameKey(name));
  return [...names, ...others].find(isTitle) ?? names[0] ?? '';
}

/**
 * Names each unnamed viewpoint after a place that is reached along with it, or else a street or
 * hill. A place further off comes last, since its name is a spoiler. The phone words
 * `generatedName` in the explorer's language.
 */
export function withViewpointNames(places) {
  const namedIn = indexByBounds(
    places.filter(({ name }) => name),
    ({ bounds }) => bounds,
  );
  const nearestFirst = (a, b) => a.metres - b.metres || a.name.localeCompare(b.name, 'en');
  const taken = new Set();
  return places.map((place) => {
    if (place.name) return place;
    const neighbours = namedIn(boundsOf([place.marker], NAMED_AFTER_WITHIN_M))
      .map(({ name, shape }) => ({ name, metres: gapM(shape, place.marker) }))
      .sort(nearestFirst);
    const choices = [
      ...neighbours.filter(({ metres }) => metres <= DISCOVERY_RADIUS_M),
      ...place.around.names.toSorted(nearestFirst),
      ...neighbours,
    ]
      .filter(({ metres }) => metres <= NAMED_AFTER_WITHIN_M)
      .map(({ name, metres }) =>
        metres === 0
          ? { name: `Viewpoint at ${name}`, generatedName: { viewpointAt: name } }
          : { name: `Viewpoint near ${name}`, generatedName: { viewpointNear: name } },
      );
    const choice = choices.find(({ name }) => !taken.has(name)) ?? choices[0] ?? UNNAMED_VIEWPOINT;
    taken.add(choice.name);
    return { ...place, ...choice };
  });
}
