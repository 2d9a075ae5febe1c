import { storyOf } from '../../functions/game/tiles.js';

async function fetchStoryFromServer(database, placeId) {
  const place = await database.getDocument(`places/${placeId}`);
  return place.mergedInto ? fetchStoryFromServer(database, place.mergedInto) : storyOf(place);
}

/** Each discovered story gets its own file, because a retired place stays in the album. */
export function createStoryLoader({ drivers, places, files, uiEvents, connectivity }) {
  return async function loadStory({ placeId, lat, lon }) {
    const path = `stories/${placeId}`;
    const cachedText = await files.readText(path);

    async function refreshStory() {
      const story =
        (await places.findStory({ id: placeId, lat, lon })) ??
        JSON.parse(cachedText) ??
        (await fetchStoryFromServer(drivers.database, placeId));
      const text = JSON.stringify(story);
      if (text !== cachedText) files.writeText(path, text).catch(uiEvents.reportStorageFull);
      return story;
    }

    if (!cachedText) return refreshStory();
    // Stale-while-revalidate: an edited story appears on the next load.
    if (connectivity.store.getState().isOnline) refreshStory().catch(console.warn);
    return JSON.parse(cachedText);
  };
}
