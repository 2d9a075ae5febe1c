import { boundsOf } from '../../../functions/game/geo.js';
import { InputError } from '../../InputError.js';
import { LazyShape } from '../osm/shape.js';
import { getEditedField } from '../stories/editRecord.js';
import { addEntryData } from '../tables/entries.js';
import { classify, isKnown, listClosedUses } from './categories.js';
import { reasonInTags, strayReason, surroundingsReason } from './exclusions.js';
import { mergeDuplicates } from './merge.js';
import { nameIn, withViewpointNames } from './names.js';
import { markerAndOutline } from './outline.js';
import { settingOf, withSurroundings } from './surroundings.js';
import { crowdedOut } from './thin.js';

/** Returns `{ tags, row }` for a closed object that is a sight without its ended use. */
function findRemainingSight(allTags) {
  const closedKeys = listClosedUses(allTags);
  if (closedKeys.length === 0) return undefined;
  const obsoleteKeys = [...closedKeys, 'opening_hours', 'fee'];
  const tags = Object.fromEntries(
    Object.entries(allTags).filter(([key]) => !obsoleteKeys.includes(key)),
  );
  // An article or a heritage status alone would bring a closed museum back under its own name.
  const row = (tags.historic || tags.man_made) && classify(tags);
  return row ? { tags, row } : undefined;
}

const picksBySetting = new Map();

/** Buildings and paths are most of a city, so those of one role and name share an object. */
function getSharedPick(setting) {
  const key = setting.name ? `${setting.role} ${setting.name}` : setting.role;
  if (!picksBySetting.has(key)) picksBySetting.set(key, { setting });
  return picksBySetting.get(key);
}

/** For `readOsm`: keeps the tags of what may be a place, and the role of what may surround one. */
export function pickForPlaces(tags, type) {
  const setting = settingOf(tags, type);
  const row = classify(tags);
  const remainingSight = row && findRemainingSight(tags);
  if (remainingSight) return { setting, ...remainingSight };
  // A known building that no row takes is listed as left out, so the operator can bring it in.
  const mayBePlace = row || (tags.building && tags.name && isKnown(tags));
  return mayBePlace ? { setting, tags, row } : setting && getSharedPick(setting);
}

const worthOf = (tags, row, shape) =>
  (row?.worth ?? 5) +
  (tags.wikipedia ? 2 : 0) +
  (tags.wikidata ? 2 : 0) +
  (tags.tourism === 'attraction' ? 1 : 0) +
  (tags.description || tags.inscription ? 0.5 : 0) +
  (shape.isArea ? 0.75 : 0);

/** Returns the objects that may be places in a file that was read with `pickForPlaces`. */
export const listCandidates = (osm) =>
  Array.from(
    osm.iterateFeatures((picked) => picked.tags),
    (feature) => {
      const { tags, row } = feature.picked;
      const name = nameIn(tags);
      const shape = osm.shapeOf(feature);
      return {
        osmRef: feature.osmRef,
        tags,
        name,
        category: row?.category,
        worth: worthOf(tags, row, shape),
        // Half of the candidates have no name, and few of those become places.
        shape: name ? shape : new LazyShape(osm, feature),
        bounds: shape.parts.length > 0 ? boundsOf(shape.parts.flat()) : undefined,
      };
    },
  );

/** Bounds, tiles and the map all assume `west <= east`. */
function checkLongitudeSpan(sights) {
  const isWest = ({ bounds }) => bounds.west < -90;
  const isEast = ({ bounds }) => bounds.east > 90;
  if (sights.some(isWest) && sights.some(isEast)) {
    throw new InputError(
      'The extract has places on both sides of longitude 180. Cut it there, and import each side as its own city.',
    );
  }
}

const addEdit = (candidate, edit) => ({
  edit,
  ...candidate,
  name: candidate.name || (getEditedField(edit, 'name') ?? ''),
  category: candidate.category ?? edit.category,
});

/**
 * Chooses the places among `unedited` candidates. `editOf(osmRef)` gives the operator's
 * corrections. Gives the `chosen`, with their tags, and the `skipped`, with reasons.
 */
export function selectPlaces(unedited, osm, editOf) {
  const skipped = [];
  const skip = ({ osmRef, name }, reason, more) => skipped.push({ osmRef, name, reason, ...more });
  const sift = (candidates, reasonOf) =>
    candidates.filter((candidate) => {
      const reason = reasonOf(candidate);
      if (reason) skip(candidate, reason);
      return !reason;
    });

  const candidates = unedited.map((candidate) => addEdit(candidate, editOf(candidate.osmRef)));
  const sights = sift(candidates, (one) =>
    one.category ? reasonInTags(one) : 'not a place: an ordinary building',
  );
  for (const sight of sights) {
    checkLongitudeSpan([sight]);
    Object.assign(sight, markerAndOutline(sight.shape));
  }
  const local = sift(sights, strayReason(sights, osm.declaredBounds));
  checkLongitudeSpan(local);

  const merged = withSurroundings(mergeDuplicates(local), osm);
  const byRef = new Map(local.map((one) => [one.osmRef, one]));
  for (const { osmRef, mergedRefs } of merged) {
    for (const ref of mergedRefs) skip(byRef.get(ref), 'duplicate', { inFavourOf: osmRef });
  }

  const reachable = sift(merged, surroundingsReason(merged));
  const thinned = crowdedOut(reachable);
  for (const [place, { osmRef }] of thinned) {
    skip(place, 'too close to another place', { inFavourOf: osmRef });
  }
  const chosen = reachable.filter((one) => !thinned.has(one)).map(addEntryData);
  return { chosen: withViewpointNames(chosen), skipped };
}
