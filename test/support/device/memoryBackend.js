import { albumPageOf, packEntry } from '../../../functions/game/album.js';
import { judgeTrack } from '../../../functions/game/movement.js';
import { pickNames } from '../../../functions/game/placeNames.js';
import { distancePoints } from '../../../functions/game/points.js';
import { Refusal } from '../../../functions/game/refusals/index.js';
import { DISCOVERY_POINTS } from '../../../functions/game/rules.js';
import { mainFault } from '../../../functions/game/stretches.js';
import { correctClock } from '../../../functions/tracks/clockCorrection.js';
import { arrival, finishedActivity } from '../../../functions/tracks/inputs.js';

const OPERATORS = {
  '==': (field, value) => field === value,
  '<': (field, value) => field < value,
  '<=': (field, value) => field <= value,
  '>': (field, value) => field > value,
  '>=': (field, value) => field >= value,
  in: (field, values) => values.includes(field),
  'array-contains': (field, value) => field?.includes(value),
};

function applyQuery(documents, { where = [], orderBy = ['id'], startAfter, limit } = {}) {
  const [orderField, direction] = orderBy;
  const sign = direction === 'desc' ? -1 : 1;
  const compareValues = (a, b) => sign * ((a > b) - (a < b));
  return documents
    .filter((data) => where.every(([field, name, value]) => OPERATORS[name](data[field], value)))
    .filter((data) => startAfter === undefined || compareValues(data[orderField], startAfter) > 0)
    .sort((a, b) => compareValues(a[orderField], b[orderField]))
    .slice(0, limit);
}

/** Idempotent stand-ins that validate input and judge distance, but accept every claimed place. */
function createHandlers(documents, clock) {
  function addDiscovery(uid, activityId, placeId, discoveredAt) {
    const path = `profiles/${uid}/discoveries/${placeId}`;
    if (documents.has(path)) return documents.get(path);

    const { category, lat, lon, ...place } = documents.get(`places/${placeId}`);
    const points = DISCOVERY_POINTS;
    const discovery = {
      placeId,
      activityId,
      ...pickNames(place),
      category,
      lat,
      lon,
      discoveredAt,
      points,
    };
    const pagePath = `profiles/${uid}/album/${albumPageOf(placeId)}`;
    const page = documents.get(pagePath);
    const entries = { ...page?.entries, [placeId]: packEntry(discovery) };
    documents.set(path, discovery).set(pagePath, { ...page, entries });
    return discovery;
  }

  function confirmDiscovery(input, uid) {
    const { activityId, placeId, track } = correctClock(arrival.parse(input), clock.timeMs);
    return addDiscovery(uid, activityId, placeId, track.at(-1).t);
  }

  function submitActivity(input, uid) {
    const {
      requestId: id,
      mode,
      startedAt,
      track,
      revealed,
    } = correctClock(finishedActivity.parse(input), clock.timeMs);
    const path = `profiles/${uid}/activities/${id}`;
    if (documents.has(path)) return documents.get(path);

    const { validM, totalM, stretches } = judgeTrack(track, mode);
    const endedAt = track.at(-1)?.t ?? startedAt;
    const lines = [
      { kind: 'distance', metres: validM, points: distancePoints(mode, validM) },
      ...revealed.map((placeId) => ({
        kind: 'discovery',
        ...addDiscovery(uid, id, placeId, endedAt),
      })),
    ];
    documents.set(`${path}/trackPoints/0`, { track: input.track }).set(path, {
      id,
      mode,
      startedAt,
      endedAt,
      state: validM > 0 ? 'scored' : 'rejected',
      reason: validM > 0 ? null : mainFault(stretches),
      distanceKm: totalM / 1000,
      validKm: validM / 1000,
      points: lines.reduce((sum, { points }) => sum + points, 0),
      lines,
      takenBack: [],
    });
    return documents.get(path);
  }

  return { confirmDiscovery, submitActivity };
}

/** A database in memory. `documents` maps paths to data. */
export function createMemoryBackend(clock) {
  const documents = new Map();
  const handlers = createHandlers(documents, clock);
  const getDocument = (path) =>
    documents.has(path) ? { id: path.split('/').pop(), ...documents.get(path) } : null;

  return {
    documents,
    pendingRequests: new Set(),
    getDocument,
    setDocument: (path, data) => (data ? documents.set(path, data) : documents.delete(path)),

    listDocuments(collectionPath, query) {
      const isChild = (path) => path.slice(0, path.lastIndexOf('/')) === collectionPath;
      return applyQuery([...documents.keys()].filter(isChild).map(getDocument), query);
    },

    callFunction({ name, data: { as, ...input }, uid }) {
      if (!handlers[name]) throw new Error(`device.server.handlers.${name} is not defined.`);
      if (as !== uid) throw new Refusal('signed-out');
      return handlers[name](input, uid);
    },
  };
}
