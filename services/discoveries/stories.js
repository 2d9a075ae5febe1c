import { replaceEqualDeep } from '@tanstack/react-query';

import { Refusal } from '../../functions/game/refusals/index.js';
import { storyOf } from '../../functions/game/tiles.js';
import { logErrorAs } from '../diagnostics/log.js';

async function fetchStoryFromServer(database, placeId) {
  const place = await database.getDocument(`places/${placeId}`);
  if (!place) throw new Refusal('unknown-place');
  return place.mergedInto ? fetchStoryFromServer(database, place.mergedInto) : storyOf(place);
}

/** Each discovered story gets its own file, because a retired place stays in the album. */
export function createStoryLoader({ drivers, files, uiEvents, connectivity }, { places }) {
  /** With `isCacheOnly`, makes no request and resolves to null when the story is not cached. */
  return async function loadStory({ placeId, lat, lon }, { isCacheOnly = false } = {}) {
    const place = { id: placeId, lat, lon };
    const path = `stories/${placeId}`;
    const savedStory = await files.readRecord(path);

    function saveStory(story) {
      const hasChanged = replaceEqualDeep(savedStory, story) !== savedStory;
      if (hasChanged)
        files.writeText(path, JSON.stringify(story)).catch(uiEvents.reportStorageFull);
      return story;
    }

    async function refreshStory(findStory) {
      const story = await findStory(place);
      return story ? saveStory(story) : savedStory;
    }

    if (isCacheOnly) return refreshStory(places.findCachedStory);
    if (savedStory) {
      // Stale-while-revalidate: an edited story appears on the next load.
      if (connectivity.store.getState().isOnline)
        refreshStory(places.findStory).catch(logErrorAs('story-refresh-failed'));
      return savedStory;
    }
    const story = await refreshStory(places.findStory);
    return story ?? saveStory(await fetchStoryFromServer(drivers.database, placeId));
  };
}
