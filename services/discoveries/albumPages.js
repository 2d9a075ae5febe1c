import { shallow } from 'zustand/vanilla/shallow';

import { ALBUM_PAGE_IDS, albumPageOf, packEntry } from '../../functions/game/album.js';

const combineStopFunctions = (stopFunctions) => () => stopFunctions.forEach((stop) => stop());

/** A source of the list of the data of `sources`, which is undefined until all have loaded. */
function combineSources(sources) {
  let values = [];
  return {
    getData() {
      const latestValues = sources.map((source) => source.getData());
      if (!shallow(latestValues, values)) values = latestValues;
      return values.includes(undefined) ? undefined : values;
    },
    subscribe: (listener) =>
      combineStopFunctions(sources.map((source) => source.subscribe(() => listener()))),
    startSync: (onError) =>
      combineStopFunctions(sources.map((source) => source.startSync(onError))),
  };
}

/** The server's album pages in the offline cache, and the patches that callables' responses cause. */
export function createAlbumPages({ queryCache, getProfilePath, addCleanup }) {
  const pageSources = ALBUM_PAGE_IDS.map((id) =>
    queryCache.createDocumentSource(getProfilePath(`album/${id}`)),
  );
  const source = combineSources(pageSources);
  const getPageSource = (placeId) => pageSources[albumPageOf(placeId)];

  function setPageValue(placeId, field, value) {
    const pageSource = getPageSource(placeId);
    const values = pageSource.getData()?.[field];
    if ((values?.[placeId] ?? null) === value) return;
    pageSource.patchDocument({
      id: albumPageOf(placeId),
      [field]: { ...values, [placeId]: value },
    });
  }

  function addEntry(entry) {
    const { placeId } = entry;
    if (!getPageSource(placeId).getData()?.entries?.[placeId])
      setPageValue(placeId, 'entries', packEntry(entry));
  }

  addCleanup(source.startSync());

  return {
    source,
    listPages: () => pageSources.map((pageSource) => pageSource.getData()).filter(Boolean),
    addEntry,
    setPhotoId: (placeId, photoId) => setPageValue(placeId, 'photos', photoId),
  };
}
