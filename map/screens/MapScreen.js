import { useCallback, useEffect, useState } from 'react';

import { boundsOf } from '../../functions/game/geo.js';
import { t } from '../../i18n/index.js';
import { useAccount, useHasPosition } from '../../services/hooks/context.js';
import { sortShops, useShops } from '../../services/hooks/shops.js';
import { useCurrentCity } from '../../services/hooks/useCurrentCity.js';
import { CategoryFilter } from '../../ui/CategoryFilter.js';
import { Chip } from '../../ui/Chip.js';
import { BaseMap } from '../../ui/map/BaseMap.js';
import { LocateButton } from '../../ui/map/LocateButton.js';
import { MapButtonRow } from '../../ui/map/MapButtonRow.js';
import { MapOverlay } from '../../ui/map/MapOverlay.js';
import { getPaddedBounds } from '../../ui/map/MiniMap.js';
import { PlacesLayer } from '../../ui/map/PlacesLayer.js';
import { PositionMarker } from '../../ui/map/PositionMarker.js';
import { useFollowCamera } from '../../ui/map/useFollowCamera.js';
import { PlaceSheet } from '../../ui/PlaceSheet.js';
import { colors } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';
import { CityProgressButton } from '../components/CityProgressButton.js';
import { MapHeader } from '../components/MapHeader.js';
import { MapNotices } from '../components/MapNotices.js';
import { StartBar } from '../components/StartBar.js';
import { StartPromptDialog } from '../../ui/StartPromptDialog.js';
import { useActivityStarter } from '../../ui/useActivityStarter.js';
import { AllRoutesLayer } from '../layers/AllRoutesLayer.js';
import { ExploredGroundLayer } from '../layers/ExploredGroundLayer.js';
import { ShopsLayer } from '../layers/ShopsLayer.js';

const STREET_VIEW_RADIUS_M = 320;
const CITY_VIEW_RADIUS_M = 900;
const SHOPS_FILTER = 'shops';
const FRAMED_SHOP_COUNT = 5;

export function MapScreen({ navigation, route }) {
  const hasPosition = useHasPosition();
  const cityCenter = useCurrentCity()?.centre;
  const camera = useFollowCamera(STREET_VIEW_RADIUS_M);
  const starter = useActivityStarter();
  const [category, setCategory] = useState(null);
  const [selectedPlace, openPlaceSheet, closePlaceSheet] = useSheet();
  const { mapRef, initialBounds, showBounds, stopFollowing } = camera;
  const requestedCenter = route.params?.center;
  const { locationTracker } = useAccount();
  const { data: shops } = useShops();
  const showsOnlyShops = category === SHOPS_FILTER;
  const openShop = useCallback((shop) => navigation.navigate('Shop', { shop }), [navigation]);

  function toggleShopsFilter() {
    setCategory(showsOnlyShops ? null : SHOPS_FILTER);
    if (showsOnlyShops) return;
    const origin = locationTracker.store.getState().position ?? cityCenter;
    showBounds(getPaddedBounds([origin, ...sortShops(shops, origin).slice(0, FRAMED_SHOP_COUNT)]));
  }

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
            <ExploredGroundLayer />
            <AllRoutesLayer />
            {shops && (!category || showsOnlyShops) && (
              <ShopsLayer shops={shops} isOnlyLayer={showsOnlyShops} onShopPress={openShop} />
            )}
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
            <CategoryFilter value={category} onChange={setCategory}>
              {shops?.length > 0 && (
                <Chip
                  role="radio"
                  title={t('Shops')}
                  icon="storefront"
                  iconColor={colors.text}
                  isSelected={showsOnlyShops}
                  onPress={toggleShopsFilter}
                />
              )}
            </CategoryFilter>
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
