import { getScheduleRef, queryScheduledWindows } from '../../functions/multipliers/schedule.js';
import { listCities } from '../../functions/platform/listCities.js';

export const multiplierSchedulesMigration = {
  id: 'multiplier-schedules',
  format: 2,

  async migrateShared({ db, writer, now }) {
    for (const { id } of await listCities(db)) {
      const ref = getScheduleRef(db, id);
      if ((await ref.get()).exists) continue;
      const { docs } = await queryScheduledWindows(db, id, now).get();
      writer.set(ref, { windows: docs.map((snapshot) => snapshot.data()) });
    }
  },
};
