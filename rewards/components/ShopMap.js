import { useMemo } from 'react';

import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { pins } from '../../ui/map/markerImages.js';
import { MiniMap } from '../../ui/map/MiniMap.js';

export function ShopMap({ name, lat, lon }) {
  const { Marker } = useDrivers().map;
  const positions = useMemo(() => [{ lat, lon }], [lat, lon]);
  return (
    <MiniMap positions={positions} label={t('Map of {name}', { name })} height={150}>
      <Marker position={positions[0]} image={pins.shop} label={name} />
    </MiniMap>
  );
}
