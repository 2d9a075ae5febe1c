import { useSetting } from '../../services/hooks/context.js';
import { GroundLayer } from '../../ui/map/GroundLayer.js';

export function ExploredGroundLayer() {
  return useSetting('showGround') ? <GroundLayer /> : null;
}
