import { nearestSpot } from '../../functions/game/reach.js';
import { useDrivers, usePosition } from '../../services/hooks/context.js';
import { useGuide } from '../../services/hooks/guide.js';
import { DashedLine } from '../../ui/map/DashedLine.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';
import { colors, tint } from '../../ui/theme.js';

/** Leads to `place`, or to the guide's destination. It is separate so that a fix redraws only this line. */
function BearingLine({ place }) {
  const position = usePosition();
  const otherDestination = useGuide((state) => state.destinationLeg?.destination);
  if (!position) return null;

  const destination = place ? nearestSpot(place, position) : otherDestination;
  return destination ? (
    <DashedLine positions={[destination, position]} color={colors.text} />
  ) : null;
}

export function TargetLayer({ onPlacePress }) {
  const { Polygon } = useDrivers().map;
  const place = useGuide((state) => state.target?.place);

  return (
    <>
      {place?.outline.length > 0 && (
        <Polygon rings={place.outline} fillColor={tint(colors.link)} strokeColor={colors.link} />
      )}
      <BearingLine place={place} />
      {place && <PlaceMarker key={place.id} place={place} state="target" onPress={onPlacePress} />}
    </>
  );
}
