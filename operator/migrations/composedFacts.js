import { convertFormat1Facts } from '../../functions/game/format1Facts.js';

export const composedFacts = {
  id: 'composed-facts',
  format: 2,

  async migrateShared({ db, writer }) {
    for await (const place of db.collection('places').select('facts', 'composedFacts').stream()) {
      const changes = convertFormat1Facts(place.data());
      if (changes) writer.update(place.ref, changes);
    }
  },
};
