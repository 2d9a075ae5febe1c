import { pickNames } from '../../functions/game/placeNames.js';
import { MAX_DISCOVERIES } from '../../functions/game/rules.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { callWithActivityClock } from '../platform/activityClock.js';
import { createPersistedStore } from '../platform/persistedStore.js';

/**
 * Owns each discovery from the arrival until its activity is scored and its reveal is seen. A record
 * is `{ activityId, entry, status, isSeen }`, where `entry` is the album entry and `status` is
 * 'pending', 'confirmed' or 'refused'. The upload queue holds only the confirmDiscovery request.
 */
export async function createPendingDiscoveries(platform, { albumPages }) {
  const { drivers, uploadQueue, uiEvents } = platform;
  const store = await createPersistedStore(platform, 'pending-discoveries', { records: [] });

  const getRecords = () => store.getState().records;
  const listRecords = (activityId) =>
    getRecords().filter((record) => record.activityId === activityId);
  const listUnconfirmedEntries = (activityId) =>
    listRecords(activityId)
      .filter(({ status }) => status !== 'confirmed')
      .map(({ entry }) => entry);
  const listQueueItems = (activityId) =>
    uploadQueue.store
      .getState()
      .items.filter(
        ({ kind, payload }) => kind === 'discovery' && payload.activityId === activityId,
      );

  function updateRecords(predicate, fields) {
    if (!getRecords().some(predicate)) return;
    const updateRecord = (record) => (predicate(record) ? { ...record, ...fields } : record);
    store.setState({ records: getRecords().map(updateRecord) });
  }

  function setStatus(activityId, placeIds, status) {
    updateRecords(
      (record) => record.activityId === activityId && placeIds.includes(record.entry.placeId),
      { status },
    );
  }

  function markRevealsSeen(placeIds) {
    updateRecords(({ entry, isSeen }) => !isSeen && placeIds.includes(entry.placeId), {
      isSeen: true,
    });
  }

  const isRecordInUse = ({ activityId, isSeen }) =>
    !isSeen || Boolean(uploadQueue.findItem(activityId)) || listQueueItems(activityId).length > 0;

  /** Resolves when the request is persisted. Drops earlier activities' records that are not in use. */
  function addDiscovery({ activityId, mode, clockAnchor, track, entry }) {
    const { placeId } = entry;
    // A place that is reached again after a refusal has one reveal.
    markRevealsSeen([placeId]);
    const retainedRecords = getRecords().filter((record) =>
      record.activityId === activityId ? record.entry.placeId !== placeId : isRecordInUse(record),
    );
    store.setState({
      records: [...retainedRecords, { activityId, entry, status: 'pending', isSeen: false }],
    });
    return uploadQueue.addItem({
      id: drivers.ids.createUuid(),
      kind: 'discovery',
      place: pickNames(entry),
      payload: { activityId, placeId, mode, clockAnchor, track },
    });
  }

  async function sendItem({ id, place, payload }) {
    const { activityId, placeId, mode, clockAnchor, track } = payload;
    try {
      const input = { requestId: id, activityId, placeId, mode, track };
      const entry = await callWithActivityClock(platform, 'confirmDiscovery', input, clockAnchor);
      albumPages.addEntry(entry);
      setStatus(activityId, [placeId], 'confirmed');
    } catch (error) {
      if (error.passing === false) {
        setStatus(activityId, [placeId], 'refused');
        uiEvents.showToast(
          t('{name} wasn’t confirmed. {explanation}', {
            name: getPlaceName(place),
            explanation: formatError(error),
          }),
          'caution',
        );
      }
      throw error;
    }
  }

  const listUnconfirmedIds = (activityId) =>
    listUnconfirmedEntries(activityId).map(({ placeId }) => placeId);

  /** Queues a reveal for each discovery that only the server found. */
  function addMissedDiscoveries({ id: activityId, endedAt, lines }) {
    const isKnown = ({ placeId }) => getRecords().some(({ entry }) => entry.placeId === placeId);
    const missedRecords = lines
      .filter((line) => line.kind === 'discovery' && !isKnown(line))
      // The album page brings the exact `discoveredAt`.
      .map(({ kind, factor, ...line }) => ({ ...line, discoveredAt: endedAt }))
      .map((entry) => ({ activityId, entry, status: 'pending', isSeen: false }));
    if (missedRecords.length > 0) store.setState({ records: [...getRecords(), ...missedRecords] });
  }

  /** Applies the submitActivity response, which is final for every discovery of that activity. */
  async function settleActivity(activity) {
    const { id: activityId, lines } = activity;
    addMissedDiscoveries(activity);
    const creditedIds = lines.map(({ placeId }) => placeId);
    for (const entry of listUnconfirmedEntries(activityId)) {
      if (creditedIds.includes(entry.placeId)) albumPages.addEntry(entry);
    }
    setStatus(activityId, creditedIds, 'confirmed');
    setStatus(activityId, listUnconfirmedIds(activityId), 'refused');
    for (const { id } of listQueueItems(activityId)) await uploadQueue.removeItem(id);
  }

  uploadQueue.registerHandler('discovery', { sendItem });

  return {
    store,
    listRecords,
    addDiscovery,
    markRevealsSeen,
    /** The `revealed` input of submitActivity. */
    listRevealedIds: (activityId) => listUnconfirmedIds(activityId).slice(0, MAX_DISCOVERIES),
    settleActivity,
  };
}
