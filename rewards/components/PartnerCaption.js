import { distanceM } from '../../functions/game/geo.js';
import { usePosition, useUnits } from '../../services/hooks/context.js';
import { Text } from '../../ui/Text.js';

/** Shows `text`, followed by the distance to `partnerPosition` when the user's position is known. */
export function PartnerCaption({ text, partnerPosition }) {
  const position = usePosition();
  const { formatDistanceAway } = useUnits();
  const distanceText = position && formatDistanceAway(distanceM(position, partnerPosition));
  return (
    <Text variant="caption" color="muted">
      {[text, distanceText?.replace(/ /g, '\u00a0')].filter(Boolean).join(' · ')}
    </Text>
  );
}
