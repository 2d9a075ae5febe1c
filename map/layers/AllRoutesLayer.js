import { useDrivers, useSetting } from '../../services/hooks/context.js';
import { useAllRouteLines } from '../../services/hooks/useAllRouteLines.js';
import { colors } from '../../ui/theme.js';

// Translucent, so that a street travelled often is drawn brighter.
const ROUTE_COLOR = `${colors.link}99`;

export function AllRoutesLayer() {
  const { Polylines } = useDrivers().map;
  const isEnabled = useSetting('showAllRoutes');
  const { data: lines } = useAllRouteLines(isEnabled);
  return isEnabled && lines ? <Polylines lines={lines} color={ROUTE_COLOR} width={3} /> : null;
}
