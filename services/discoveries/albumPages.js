import { albumPageOf, packEntry } from '../../functions/game/album.js';

/** The server's album pages in the offline cache, and the patches that callables' responses cause. */
export function createAlbumPages({ queryCache, getProfilePath, addCleanup }) {
  const source = queryCache.createQuerySource(getProfilePath('album'));
  const findPage = (placeId) => source.getData()?.find(({ id }) => id === albumPageOf(placeId));

  function setPageValue(placeId, field, value) {
    const values = { ...findPage(placeId)?.[field], [placeId]: value };
    source.patchDocument({ id: albumPageOf(placeId), [field]: values });
  }

  function addEntry(entry) {
    const { placeId } = entry;
    if (!findPage(placeId)?.entries?.[placeId]) setPageValue(placeId, 'entries', packEntry(entry));
  }

  addCleanup(source.startSync());

  return {
    source,
    addEntry,
    setPhotoId: (placeId, photoId) => setPageValue(placeId, 'photos', photoId),
  };
}
