import { formatNumber, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { formatDestination } from '../../i18n/legs.js';
import { getPlaceName } from '../../i18n/places.js';
import { formatCompassPoint, UNIT_SYSTEMS } from '../../i18n/units.js';
import { isPendingUpload } from '../../services/platform/uploadQueue.js';
import { getMainProblem } from '../../services/recorder/problems.js';
import { getElapsedMs } from '../../services/recorder/reducer.js';
import { getProvisionalPoints } from '../../services/scoring/provisionalScore.js';
import { PROTOCOL_VERSION } from './protocol.js';
import { getWatchTranslations } from './translations.js';

const TARGET_COUNT = 3;

const getProblemTexts = () => ({
  'storage-full': t('Phone storage is full'),
  silent: t('No GPS. Not recording.'),
  'weak-signal': t('Weak GPS signal'),
  'too-fast': t('Too fast to count'),
  vehicle: t('Vehicle speed'),
  mocked: t('Simulated location'),
});

/** Returns 'signed-out', 'idle', 'recording' or 'paused'. `account` is null when signed out. */
export function getWatchState(account) {
  // A null profile means that sign-up is incomplete. An undefined one has not been loaded yet.
  if (!account || account.profile.getData() === null) return 'signed-out';
  const { status, isInterrupted } = account.recorder.store.getState();
  return isInterrupted ? 'paused' : status;
}

function getNotice(recording) {
  if (recording.blocker) return t('Not recording. Open the phone app.');
  return getProblemTexts()[getMainProblem(recording)] ?? null;
}

/** The phone's own destination comes first, then the nearest other places. */
function listTargets({ target, destinationLeg, nearestTargets }) {
  const otherTargets = nearestTargets.filter(({ place }) => place.id !== target?.place.id);
  return [target ?? destinationLeg, ...otherTargets].filter(Boolean).slice(0, TARGET_COUNT);
}

// Only the category of `place` is sent, because its name stays hidden until arrival.
const formatTarget = (leg, units) => ({
  category: leg.place?.category ?? 'destination',
  label: leg.place ? formatCategory(leg.place.category) : formatDestination(leg.destination),
  distance: units.formatApproximateDistance(leg.distanceM),
  bearingDeg: Math.round(leg.bearingDeg) % 360,
  direction: formatCompassPoint(leg.bearingDeg),
});

const formatDiscovery = ({ placeId, name, names, category, points }) => ({
  id: placeId,
  name: getPlaceName({ name, names }),
  category,
  points: `+${formatPoints(points)}`,
});

/** The watch celebrates each discovery that it receives, so it is not sent a quiet place. */
function findDiscoveryToCelebrate({ discoveries, places }, activityId) {
  const entry = discoveries.listForActivity(activityId).at(-1);
  const marker = entry && places.store.getState().markers.find(({ id }) => id === entry.placeId);
  return marker?.isQuiet ? undefined : entry;
}

function formatActivity(account) {
  const recording = account.recorder.store.getState();
  const { id, mode, totalM } = recording;
  const units = UNIT_SYSTEMS[account.settings.getState().units];
  const elapsedMs = Math.round(getElapsedMs(recording, account.recorder.getTimeMs()));
  const points = getProvisionalPoints(account);
  const targets = listTargets(account.guide.store.getState());
  const latestDiscovery = findDiscoveryToCelebrate(account, id);
  return {
    id,
    mode,
    elapsedMs,
    distance: { label: t('Distance'), ...units.getDistanceStat(totalM) },
    pace: units.getPaceStat(mode, totalM, elapsedMs),
    points: {
      label: t('So far'),
      value: formatNumber(points),
      unit: t('{points, plural, one {point} other {points}}', { points }),
    },
    notice: getNotice(recording),
    targets: targets.map((target) => formatTarget(target, units)),
    discovery: latestDiscovery ? formatDiscovery(latestDiscovery) : null,
  };
}

function formatSummary({ uploadQueue }, scoredActivity) {
  const pendingItem = uploadQueue.store
    .getState()
    .items.filter((item) => item.kind === 'activity' && isPendingUpload(item))
    .at(-1);
  if (pendingItem)
    return {
      title: pendingItem.payload.mode === 'bike' ? t('Ride saved') : t('Walk saved'),
      points: t('Points to follow'),
    };
  if (!scoredActivity) return null;
  const { mode, points } = scoredActivity;
  return { title: mode === 'bike' ? t('Last ride') : t('Last walk'), points: formatPoints(points) };
}

/** `scoredActivity` is the server's result for the last finished activity, or null. */
export function createSnapshot({ account, scoredActivity, timeMs }) {
  const state = getWatchState(account);
  return {
    version: PROTOCOL_VERSION,
    sentAt: Math.round(timeMs),
    state,
    activity: ['recording', 'paused'].includes(state) ? formatActivity(account) : null,
    summary: state === 'idle' ? formatSummary(account, scoredActivity) : null,
    translations: getWatchTranslations(),
  };
}
