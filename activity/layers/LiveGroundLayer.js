import { useEffect } from 'react';

import { logErrorAs } from '../../services/diagnostics/log.js';
import { useAccount, useSetting } from '../../services/hooks/context.js';
import { useGround } from '../../services/hooks/ground.js';
import { GroundLayer } from '../../ui/map/GroundLayer.js';

export function LiveGroundLayer() {
  const { ground } = useAccount();
  const isEnabled = useSetting('showGround');
  const liveIds = useGround((state) => state.liveIds);

  useEffect(() => {
    ground.restoreLiveCobbles().catch(logErrorAs('live-cobbles-failed'));
  }, [ground]);

  return isEnabled ? <GroundLayer newIds={liveIds} /> : null;
}
