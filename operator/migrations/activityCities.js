import { findTrackCityId } from '../../functions/cities/area.js';
import { decodeLine } from '../../functions/game/lines.js';
import { listCities } from '../../functions/platform/listCities.js';

/** Finds each activity's city from its drawn route. One whose track was deleted gets none. */
export const activityCitiesMigration = {
  id: 'activity-cities',
  format: 2,

  async migrateAccount({ db, writer, ref }) {
    const cities = await listCities(db);
    for await (const activity of ref
      .collection('activities')
      .select('cityId', 'stretches')
      .stream()) {
      if ('cityId' in activity.data()) continue;
      const positions = activity.get('stretches').flatMap(({ line }) => decodeLine(line));
      writer.update(activity.ref, { cityId: findTrackCityId(cities, positions) });
    }
  },
};
