import { memo } from 'react';

import { useDrivers, useRecorder } from '../../services/hooks/context.js';
import { colors } from '../../ui/theme.js';

const RoutePolyline = memo(function RoutePolyline({ vertices }) {
  const { Polylines } = useDrivers().map;
  return vertices.length > 1 && <Polylines lines={[vertices]} color={colors.link} width={5} />;
});

export function LiveRouteLayer() {
  const route = useRecorder((state) => state.route);
  return route?.map((vertices, index) => <RoutePolyline key={index} vertices={vertices} />);
}
