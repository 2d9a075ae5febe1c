import { useSetting } from '../../services/hooks/context.js';
import { useGround } from '../../services/hooks/ground.js';
import { GroundLayer } from '../../ui/map/GroundLayer.js';

export function LiveGroundLayer() {
  const isEnabled = useSetting('showGround');
  const liveIds = useGround((state) => state.liveIds);
  return isEnabled ? <GroundLayer newIds={liveIds} /> : null;
}
