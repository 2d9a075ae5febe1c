import { useEffect, useState } from 'react';

import { boundsOf } from '../../functions/game/geo.js';
import { useHasPosition } from '../../services/hooks/context.js';
import { useCurrentCity } from '../../services/hooks/useCurrentCity.js';
import { CategoryFilter } from '../../ui/CategoryFilter.js';
import { BaseMap } from '../../ui/map/BaseMap.js';
import { LocateButton } from '../../ui/map/LocateButton.js';
import { MapButtonRow } from '../../ui/map/MapButtonRow.js';
import { MapOverlay } from '../../ui/map/MapOverlay.js';
import { PlacesLayer } from '../../ui/map/PlacesLayer.js';
import { PositionMarker } from '../../ui/map/PositionMarker.js';
import { useFollowCamera } from '../../ui/map/useFollowCamera.js';
import { PlaceSheet } from '../../ui/PlaceSheet.js';
import { useSheet } from '../../ui/useSheet.js';
import { CityProgressButton } from '../components/CityProgressButton.js';
import { MapHeader } from '../components/MapHeader.js';
import { MapNotices } from '../components/MapNotices.js';
import { StartBar } from '../components/StartBar.js';
import { StartPromptDialog } from '../components/StartPromptDialog.js';
import { useActivityStarter } from '../hooks/useActivityStarter.js';
import { AllRoutesLayer } from '../layers/AllRoutesLayer.js';

const STREET_VIEW_RADIUS_M = 320;
const CITY_VIEW_RADIUS_M = 900;

export function MapScreen({ route }) {
  const hasPosition = useHasPosition();
  const cityCenter = useCurrentCity()?.centre;
  const camera = useFollowCamera(STREET_VIEW_RADIUS_M);
  const starter = useActivityStarter();
  const [category, setCategory] = useState(null);
  const [selectedPlace, openPlaceSheet, closePlaceSheet] = useSheet();
  const { mapRef, initialBounds, showBounds, stopFollowing } = camera;
  const requestedCenter = route.params?.center;

  useEffect(() => {
    if (!hasPosition && cityCenter)
      mapRef.current?.fitBounds(boundsOf([cityCenter], CITY_VIEW_RADIUS_M));
  }, [hasPosition, cityCenter, mapRef]);

  useEffect(() => {
    if (requestedCenter) showBounds(boundsOf([requestedCenter], CITY_VIEW_RADIUS_M));
  }, [requestedCenter, showBounds]);

  return (
    <>
      <MapOverlay
        renderMap={(insets) => (
          <BaseMap
            ref={mapRef}
            initialBounds={initialBounds}
            insets={insets}
            onUserPan={stopFollowing}
          >
            <AllRoutesLayer />
            <PlacesLayer
              category={category}
              onPlacePress={openPlaceSheet}
              onClusterPress={showBounds}
            />
            <PositionMarker />
          </BaseMap>
        )}
        header={
          <>
            <MapHeader />
            <CategoryFilter value={category} onChange={setCategory} />
          </>
        }
        notices={<MapNotices />}
        buttons={
          <MapButtonRow>
            <CityProgressButton />
            <LocateButton camera={camera} />
          </MapButtonRow>
        }
        footer={<StartBar onStart={starter.startActivity} />}
      />
      {selectedPlace && (
        <PlaceSheet
          key={selectedPlace.id}
          place={selectedPlace}
          onStartActivity={starter.startActivity}
          onDismiss={closePlaceSheet}
        />
      )}
      <StartPromptDialog starter={starter} />
    </>
  );
}
