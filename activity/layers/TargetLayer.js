import { useStore } from 'zustand';

import { useAccount } from '../../services/hooks/context.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';

export function TargetLayer() {
  const place = useStore(useAccount().guide.store, (state) => state.target?.place);
  return place ? <PlaceMarker key={place.id} place={place} state="target" /> : null;
}
