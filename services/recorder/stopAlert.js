import { MINUTE_MS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { logErrorAs } from '../diagnostics/log.js';
import { getLastProgressAt } from './reducer.js';

const NOTIFICATION_ID = 'recording';
const POSTPONE_INTERVAL_MS = 30_000;
// Android may delay an inexact alarm by 75% of its lead. Both kinds arrive within 5 minutes.
const SILENCE_LEAD_MS = { exact: 4 * MINUTE_MS, inexact: 165_000 };
// Android also reports a system dialog as leaving the screen, so even a certain stop waits a little.
const STOP_LEAD_MS = 10_000;
// A throttled task still delivers a few fixes an hour, and each must not bring another alert.
const MIN_RECOVERY_FIX_COUNT = 10;

const TEXTS_BY_CAUSE = {
  silence: () => ({
    title: t('Your route isn’t being recorded'),
    body: t(
      'Your phone has stopped reporting its position. What you recorded is safe. Open Cobblehop to carry on.',
    ),
  }),
  'tracking-stopped': () => ({
    title: t('Your phone stopped the recording'),
    body: t('What you recorded is safe. Open Cobblehop to carry on.'),
  }),
  'off-screen': () => ({
    title: t('Your route isn’t being recorded'),
    body: t('Cobblehop records only while it’s open, unless you allow location in the background.'),
  }),
};

/**
 * Keeps one notification scheduled that says the recording has stopped. Fixes postpone it, so it
 * also fires after the process is killed. Returns a function to await after each change.
 */
export function createStopAlert({ drivers, addCleanup }, recording) {
  const { notifications, clock, appState } = drivers;
  const { getState } = recording.store;
  const getSilenceLeadMs = () =>
    notifications.canScheduleExactly() ? SILENCE_LEAD_MS.exact : SILENCE_LEAD_MS.inexact;

  const getClockSkewMs = () => clock.getTimeMs() - recording.getTimeMs();

  // Undefined until the first sync, and null while nothing is scheduled or shown.
  let alert;
  let hasFired = false;

  async function clearAlert() {
    if (alert) await notifications.cancelNotification(NOTIFICATION_ID);
    if (hasFired) await notifications.dismissNotification(NOTIFICATION_ID);
    alert = null;
    hasFired = false;
  }

  async function scheduleAlert(cause) {
    const progressAt = getLastProgressAt(getState());
    const nowMs = recording.getTimeMs();
    const silenceLeadMs = progressAt + getSilenceLeadMs() - nowMs;
    const leadMs = cause === 'silence' ? Math.max(silenceLeadMs, STOP_LEAD_MS) : STOP_LEAD_MS;
    await notifications.scheduleNotification(
      {
        ...TEXTS_BY_CAUSE[cause](),
        id: NOTIFICATION_ID,
        channel: 'recording',
        route: { screen: 'Live' },
      },
      clock.getTimeMs() + leadMs,
    );
    const { fixCount } = getState();
    alert = { cause, progressAt, dueAt: nowMs + leadMs, fixCount, skewMs: getClockSkewMs() };
  }

  function hasRecovered() {
    const { stopReason, fixCount } = getState();
    const minFixCount = appState.isActive() ? 1 : MIN_RECOVERY_FIX_COUNT;
    return !stopReason && fixCount - alert.fixCount >= minFixCount;
  }

  /** Describes what a killed process may have left scheduled. */
  const inferAlert = (state) => ({
    dueAt: state.status === 'recording' ? getLastProgressAt(state) + getSilenceLeadMs() : Infinity,
    fixCount: state.fixCount,
  });

  async function syncAlert() {
    const state = getState();
    if (alert === undefined) alert = inferAlert(state);
    if (alert && recording.getTimeMs() >= alert.dueAt) hasFired = true;
    if (state.status !== 'recording' || (hasFired && hasRecovered())) await clearAlert();
    if (state.status !== 'recording' || hasFired) return;

    const cause = state.stopReason ?? 'silence';
    // Setting the phone's clock delays an Android alarm, or fires it early.
    const wasClockSet = Math.abs(getClockSkewMs() - alert?.skewMs) > STOP_LEAD_MS;
    if (wasClockSet) await notifications.dismissNotification(NOTIFICATION_ID);
    const isOutdated =
      wasClockSet ||
      cause !== alert?.cause ||
      (cause === 'silence' && getLastProgressAt(state) - alert.progressAt >= POSTPONE_INTERVAL_MS);
    if (isOutdated) await scheduleAlert(cause);
    else alert.fixCount = state.fixCount;
  }

  addCleanup(clearAlert);
  return () => syncAlert().catch(logErrorAs('stop-alert-failed'));
}
