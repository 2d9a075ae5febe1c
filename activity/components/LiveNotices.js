import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { getOutingCompleteText } from '../../services/guide/cueTexts.js';
import { isOutingComplete } from '../../services/guide/outing.js';
import { useRecorder, useServices } from '../../services/hooks/context.js';
import { useOuting } from '../../services/hooks/guide.js';
import { useClock } from '../../services/hooks/time.js';
import { MultiplierBanner } from '../../ui/MultiplierBanner.js';
import { Notice } from '../../ui/Notice.js';

const RESTART_NOTICE_MS = 2 * MINUTE_MS;

const getWarningTexts = () => ({
  'weak-signal': t('Weak GPS signal. Distance counts again once it clears.'),
  'too-fast': t('You’re moving too fast for this to count.'),
  vehicle: t('Vehicle speed detected. This stretch won’t count.'),
  mocked: t('Your phone reports a simulated location, which doesn’t count.'),
});

export function LiveNotices() {
  const { locationTracker } = useServices();
  const outing = useOuting();
  const { warning, source, isStorageFull, restartedAt } = useRecorder(
    useShallow((state) => ({
      warning: state.warning,
      source: state.source,
      isStorageFull: state.isStorageFull,
      restartedAt: state.restartedAt,
    })),
  );
  const wasJustRestarted = useClock(
    useCallback(
      (timeMs) => Boolean(restartedAt) && timeMs - restartedAt < RESTART_NOTICE_MS,
      [restartedAt],
    ),
  );

  return (
    <>
      <MultiplierBanner />
      {isStorageFull && <Notice tone="danger" text={formatRefusal('storage-full')} />}
      {source === 'none' && (
        <Notice
          tone="danger"
          text={t('Precise location is off, so nothing is being recorded.')}
          actionTitle={t('Turn it on')}
          onPress={() => locationTracker.requestPermission('foreground')}
        />
      )}
      <Notice tone="caution" text={getWarningTexts()[warning]} />
      {isOutingComplete(outing) && <Notice tone="success" text={getOutingCompleteText()} />}
      {wasJustRestarted && (
        <Notice
          tone="caution"
          text={t(
            'Your phone stopped the recording for a while. It’s running again, with a gap in the route.',
          )}
        />
      )}
      {source === 'foreground' && (
        <Notice
          text={t('Recording continues only while Cobblehop is open.')}
          actionTitle={t('Allow it in the background')}
          onPress={() => locationTracker.requestPermission('background')}
        />
      )}
    </>
  );
}
