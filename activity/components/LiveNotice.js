import { useCallback } from 'react';
import { useStore } from 'zustand';

import { REQUIRED_DISTANCE_M } from '../../functions/game/movement/arrivalGate.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { getOutingCompleteText } from '../../services/guide/cueTexts.js';
import { isOutingComplete } from '../../services/guide/outing.js';
import { useAccount, useRecorder, useUnits } from '../../services/hooks/context.js';
import { useOuting } from '../../services/hooks/guide.js';
import { useClock } from '../../services/hooks/time.js';
import { getMainProblem } from '../../services/recorder/problems.js';
import { MapNotice } from '../../ui/map/MapNotice.js';
import { MultiplierBanner } from '../../ui/MultiplierBanner.js';
import { BackgroundPermissionNotice } from './BackgroundPermissionNotice.js';

const RESTART_NOTICE_MS = 2 * MINUTE_MS;

/** Maps each result of `getMainProblem` to the props of its Notice. */
function getProblemNotices(mode, locationTracker) {
  const createBlockerNotice = (text) => ({
    tone: 'danger',
    text,
    actionTitle: t('Check location access'),
    onPress: () => locationTracker.requestPermission('foreground'),
  });
  const createWarning = (text) => ({ tone: 'caution', text });

  return {
    'no-permission': createBlockerNotice(
      t('Location is off for Cobblehop, so nothing is being recorded.'),
    ),
    'location-off': createBlockerNotice(
      t('Your phone’s location is off, so nothing is being recorded.'),
    ),
    approximate: createBlockerNotice(t('Precise location is off, so nothing is being recorded.')),
    'storage-full': { tone: 'danger', text: formatRefusal('storage-full') },
    interrupted: {
      icon: 'restore',
      text: t(
        'Cobblehop was closed {mode, select, bike {during this ride} other {during this walk}}. What you recorded is safe: resume it or finish it.',
        { mode },
      ),
    },
    silent: {
      tone: 'danger',
      text: t('Your phone isn’t reporting its position. Go outdoors, or turn off battery saving.'),
    },
    'weak-signal': createWarning(t('Weak GPS signal. Distance counts again once it clears.')),
    'too-fast': createWarning(t('You’re moving too fast for this to count.')),
    vehicle: createWarning(t('Vehicle speed detected. This stretch won’t count.')),
    mocked: createWarning(t('Your phone reports a simulated location, which doesn’t count.')),
  };
}

const getWaitText = (waitReason, units) =>
  waitReason === 'distance'
    ? t(
        'A place is waiting. After a vehicle or an unrecorded trip, cover {distance} to reveal it.',
        { distance: units.formatRequiredDistance(REQUIRED_DISTANCE_M) },
      )
    : t('A place is waiting. It’s revealed once it’s clear that you aren’t in a vehicle.');

/** Shows the one notice that matters most. The cases are in order of priority. */
export function LiveNotice({ mode }) {
  const { discoveries, locationTracker, recorder } = useAccount();
  const units = useUnits();
  const waitReason = useStore(discoveries.store, (state) => state.waitReason);
  const outing = useOuting();
  const problem = useRecorder(getMainProblem);
  const source = useRecorder((state) => state.source);
  const restartedAt = useRecorder((state) => state.restartedAt);
  const wasJustRestarted = useClock(
    useCallback(
      () => Boolean(restartedAt) && recorder.getTimeMs() - restartedAt < RESTART_NOTICE_MS,
      [recorder, restartedAt],
    ),
  );

  if (problem) return <MapNotice {...getProblemNotices(mode, locationTracker)[problem]} />;
  if (waitReason) return <MapNotice icon="hourglass-top" text={getWaitText(waitReason, units)} />;
  if (wasJustRestarted && source === 'background')
    return (
      <MapNotice
        tone="caution"
        text={t(
          'Your phone stopped the recording for a while. It’s running again, with a gap in the route.',
        )}
      />
    );
  if (isOutingComplete(outing)) return <MapNotice tone="success" text={getOutingCompleteText()} />;
  if (source === 'foreground') return <BackgroundPermissionNotice />;
  return <MultiplierBanner />;
}
