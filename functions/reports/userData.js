import { writeAll } from '../platform/writeAll.js';

async function listReportSnapshots(db, uid) {
  const { docs } = await db.collection('placeReports').where('profileId', '==', uid).get();
  return docs;
}

export async function deleteReportData({ db, uid }) {
  const snapshots = await listReportSnapshots(db, uid);
  await writeAll(
    db,
    snapshots.map(({ ref }) => [ref, null]),
  );
}

/** Omits `placeName` and `osmRef`, because a reported place may still be undiscovered. */
export async function exportReportData({ db, uid }) {
  const snapshots = await listReportSnapshots(db, uid);
  return snapshots
    .map((snapshot) => snapshot.data())
    .map(({ placeId, problem, note, createdAt }) => ({ placeId, problem, note, createdAt }))
    .sort((a, b) => a.createdAt - b.createdAt);
}
