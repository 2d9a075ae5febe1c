const KEY = 'pending-discoveries';
const OLD_KEY = 'reveals';

/** The reveals cover only the latest activity and the unseen entries, which name no activity. */
function listRevealedRecords({ activityId, activityEntries, unseenEntries }) {
  return [
    ...activityEntries.map((entry) => ({ activityId, entry })),
    ...unseenEntries.map((entry) => ({ activityId: '', entry })),
  ].map((record) => ({ ...record, status: 'confirmed' }));
}

/** Format 1 kept a discovery's album entry in its queue item and in the key 'reveals'. */
export const pendingDiscoveries = {
  id: 'pending-discoveries',

  async migrateAccount({ storage, updateItem, updateItems }) {
    const records = [];
    const unseenIds = [];
    await updateItems('uploads/', (item) => {
      const { activityId, entry } = item.payload;
      const status = item.refusalReason ? 'refused' : 'pending';
      if (entry) records.push({ activityId, entry, status });
      return item;
    });
    await updateItem(OLD_KEY, (reveals) => {
      records.push(...listRevealedRecords(reveals));
      unseenIds.push(...reveals.unseenEntries.map(({ placeId }) => placeId));
      return reveals;
    });

    const isFirstForPlace = ({ entry }, index) =>
      records.findIndex((other) => other.entry.placeId === entry.placeId) === index;
    const newRecords = records
      .filter(isFirstForPlace)
      .map((record) => ({ ...record, isSeen: !unseenIds.includes(record.entry.placeId) }))
      .sort((a, b) => a.entry.discoveredAt - b.entry.discoveredAt);
    if (newRecords.length > 0 && !(await storage.readRecord(KEY)))
      await storage.setItem(KEY, JSON.stringify({ records: newRecords }));

    await updateItems('uploads/', (item) => {
      delete item.payload.entry;
      return item;
    });
    await storage.removeItems([OLD_KEY]);
  },
};
