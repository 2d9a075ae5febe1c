import { useDrivers } from '../../services/hooks/context.js';
import { colors } from '../theme.js';

/** Straight segments through `positions`, thin and dashed so that they do not resemble a route. */
export function DashedLine({ positions, color = colors.muted }) {
  const { Polylines } = useDrivers().map;
  return (
    positions.length > 1 && <Polylines lines={[positions]} color={color} width={2.5} isDashed />
  );
}
