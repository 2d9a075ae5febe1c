import { t } from '../../i18n/index.js';
import { useDrivers, usePosition } from '../../services/hooks/context.js';
import { pins } from './markerImages.js';

export function PositionMarker() {
  const { Marker } = useDrivers().map;
  const position = usePosition();
  return (
    position && (
      <Marker position={position} image={pins.position} label={t('Your position')} zIndex={10} />
    )
  );
}
