import { formatDestination } from '../../i18n/legs.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useOuting } from '../../services/hooks/guide.js';
import { pins } from '../../ui/map/markerImages.js';
import { StopsLayer } from '../../ui/map/StopsLayer.js';

export function OutingLayer({ onPlacePress }) {
  const { Marker } = useDrivers().map;
  const outing = useOuting();
  if (!outing) return null;

  const { reachedStops, remainingStops, end } = outing;
  return (
    <>
      <StopsLayer
        stops={remainingStops}
        end={end}
        firstNumber={reachedStops.length + 1}
        onStopPress={onPlacePress}
      />
      {end && (
        <Marker position={end} image={pins.finish} label={formatDestination(end)} zIndex={4} />
      )}
    </>
  );
}
