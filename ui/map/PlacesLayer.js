import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo } from 'react';

import { formatPlaceCount } from '../../i18n/format.js';
import { useLocale } from '../../i18n/useLocale.js';
import { findAlbumEntry } from '../../services/discoveries/album.js';
import {
  useAlbumEntries,
  useDrivers,
  usePlaces,
  useServices,
} from '../../services/hooks/context.js';
import { useViewport } from './BaseMap.js';
import { createClusterIndex } from './clusters.js';
import { clusterImage } from './markerImages.js';
import { PlaceMarker } from './PlaceMarker.js';

const ClusterMarker = memo(function ClusterMarker({ clusterId, count, lat, lon, onPress }) {
  useLocale();
  const { Marker } = useDrivers().map;
  return (
    <Marker
      position={{ lat, lon }}
      image={clusterImage(count)}
      label={formatPlaceCount(count)}
      zIndex={3}
      onPress={() => onPress(clusterId)}
    />
  );
});

/** Clustered markers for the viewport. It does not depend on the position, so a fix redraws none. */
export const PlacesLayer = memo(function PlacesLayer({ category, onPlacePress, onClusterPress }) {
  const { places } = useServices();
  const viewport = useViewport();
  const isFocused = useIsFocused();
  const markers = usePlaces((state) => state.markers);
  const albumEntries = useAlbumEntries();

  useEffect(() => {
    if (viewport && isFocused) places.loadViewport(viewport.bounds);
  }, [places, viewport, isFocused]);

  const clusterIndex = useMemo(
    () =>
      createClusterIndex(
        category ? markers.filter((place) => place.category === category) : markers,
      ),
    [markers, category],
  );
  const handleClusterPress = useCallback(
    (clusterId) => onClusterPress(clusterIndex.getClusterBounds(clusterId)),
    [clusterIndex, onClusterPress],
  );

  if (!viewport) return null;
  return clusterIndex.listMarkerItems(viewport).map(({ key, place, isDot, ...cluster }) => {
    if (!place) return <ClusterMarker key={key} {...cluster} onPress={handleClusterPress} />;
    return (
      <PlaceMarker
        key={key}
        place={place}
        state={findAlbumEntry(albumEntries, place) ? 'found' : 'undiscovered'}
        isDot={isDot}
        onPress={onPlacePress}
      />
    );
  });
});
