import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useOuting } from '../../services/hooks/guide.js';
import { DashedLine } from '../../ui/map/DashedLine.js';
import { pins } from '../../ui/map/markerImages.js';
import { StopsLayer } from '../../ui/map/StopsLayer.js';

export function OutingLayer({ onPlacePress }) {
  const { Marker } = useDrivers().map;
  const outing = useOuting();
  if (!outing) return null;

  const { reachedStops, remainingStops, end } = outing;
  return (
    <>
      <DashedLine positions={end ? [...remainingStops, end] : remainingStops} />
      <StopsLayer
        stops={remainingStops}
        firstNumber={reachedStops.length + 1}
        onStopPress={onPlacePress}
      />
      {end && <Marker position={end} image={pins.finish} label={t('Your start')} zIndex={4} />}
    </>
  );
}
