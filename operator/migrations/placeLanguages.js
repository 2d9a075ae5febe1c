import { albumPageOf, packEntry } from '../../functions/game/album.js';
import { applyChanges, TEXT_FIELDS } from '../city/stories/editRecord.js';

const GENERATED_NAME = /^Viewpoint(?: (at|near) (.+))?$/;

/** Returns the viewpoints from `query` that format 1 named in English, with their `names`. */
async function listUntranslatedViewpoints(query) {
  const { docs } = await query.get();
  return docs.flatMap((doc) => {
    const [name, preposition, landmark = ''] = GENERATED_NAME.exec(doc.get('name')) ?? [];
    const names = preposition === 'at' ? { viewpointAt: landmark } : { viewpointNear: landmark };
    return name && !doc.get('names') ? [{ doc, names }] : [];
  });
}

async function migrateShared({ db, writer }) {
  for await (const doc of db.collection('placeEdits').stream()) {
    const { key, record } = doc.data();
    if (key.startsWith('osm:') && [...TEXT_FIELDS, 'language'].some((field) => field in record)) {
      writer.update(doc.ref, { record: applyChanges({}, record) });
    }
  }
  const viewpoints = db.collection('places').where('category', '==', 'viewpoint');
  for (const { doc, names } of await listUntranslatedViewpoints(viewpoints)) {
    writer.update(doc.ref, { names });
  }
}

async function migrateAccount({ writer, ref }) {
  const viewpoints = ref.collection('discoveries').where('category', '==', 'viewpoint');
  for (const { doc, names } of await listUntranslatedViewpoints(viewpoints)) {
    const { placeId, activityId } = doc.data();
    const entries = { [placeId]: packEntry({ ...doc.data(), names }) };
    writer.set(ref.collection('album').doc(albumPageOf(placeId)), { entries }, { merge: true });
    const activity = await ref.collection('activities').doc(activityId).get();
    const lines = activity
      .get('lines')
      ?.map((line) => (line.placeId === placeId ? { ...line, names } : line));
    if (lines) writer.update(activity.ref, { lines });
    // The discovery is written last, because its `names` mark the copies as converted.
    await writer.flush();
    writer.update(doc.ref, { names });
  }
}

/** Keys the operator's texts by language, and stores the meaning of generated viewpoint names. */
export const placeLanguagesMigration = {
  id: 'place-languages',
  format: 2,
  migrateShared,
  migrateAccount,
};
