import { settleDiscoveries } from '../discoveries/settle.js';
import { levelFor, settledPoints } from '../game/levels.js';
import { Refusal } from '../game/refusals/index.js';
import { MAX_ACTIVITY_MS, MAX_DISCOVERIES, MAX_UPLOAD_AGE_MS, MINUTE_MS } from '../game/rules.js';
import { transact } from '../platform/transact.js';
import { localDate } from '../profiles/localDate.js';
import { openDiary } from './diary.js';

const MAX_DISCOVERIES_PER_RUN = 2000;
const RATE_LIMIT = { most: MAX_DISCOVERIES, perMs: MINUTE_MS };

function settleAbandonedDiscovery({ db, now }, snapshot) {
  const { profileId: uid, activityId } = snapshot.data();
  const call = {
    db,
    now,
    uid,
    name: 'settleAbandonedDiscoveries',
    input: { requestId: activityId },
  };
  const options = { limit: RATE_LIMIT, remember: false, reading: [snapshot.ref] };

  return transact(call, options, async (tx, profile, [previous]) => {
    const heldEntry = profile.held.find(({ placeId }) => placeId === snapshot.id);
    if (heldEntry?.activityId !== activityId) return;
    if (heldEntry.isUnsupported) {
      const lost = [{ placeId: snapshot.id, previous }];
      await settleDiscoveries(call, tx, profile, {}, { won: [], lost });
      return;
    }

    const date = localDate(previous.discoveredAt, profile.timeZone);
    const diary = await openDiary(call, tx, [date]);
    const won = [{ discovery: { ...previous, date }, previous }];
    await settleDiscoveries(call, tx, profile, diary.days, { won, lost: [] });
    diary.save(profile);
    profile.level = Math.max(profile.level, levelFor(settledPoints(profile)));
    // Badges come with the next activity, which then checks every collection.
    delete profile.checkedCityVersions;
  });
}

/** Settles the held discoveries whose activity can no longer be uploaded. */
export async function settleAbandonedDiscoveries({ db, now }) {
  const { docs: snapshots } = await db
    .collectionGroup('discoveries')
    .where('date', '==', null)
    .where('discoveredAt', '<', now - MAX_UPLOAD_AGE_MS - MAX_ACTIVITY_MS)
    .limit(MAX_DISCOVERIES_PER_RUN)
    .get();
  for (const snapshot of snapshots) {
    // `transact` refuses an account that is being deleted or migrated.
    await settleAbandonedDiscovery({ db, now }, snapshot).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
