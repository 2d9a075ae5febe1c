import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { boundsOf, distanceM } from '../../functions/game/geo.js';
import { useServices } from '../../services/hooks/context.js';

// Smaller movements are GPS noise, and each camera move re-queries the markers.
const MIN_CAMERA_STEP_M = 8;
const EUROPE_BOUNDS = { south: 40, west: -5, north: 58, east: 22 };

/** Keeps a map centred on the user until they pan it. `radiusM` sets the zoom of `startFollowing`. */
export function useFollowCamera(radiusM) {
  const { locationTracker, drivers } = useServices();
  const isFocused = useIsFocused();
  const mapRef = useRef(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [initialPosition] = useState(() => locationTracker.store.getState().position);
  const centerRef = useRef(initialPosition);
  const [initialBounds] = useState(() =>
    initialPosition ? boundsOf([initialPosition], radiusM) : EUROPE_BOUNDS,
  );

  useEffect(() => {
    if (!isFollowing || !isFocused) return undefined;

    function moveCamera({ position }) {
      if (!position || !drivers.appState.isActive()) return;
      const center = centerRef.current;
      if (center && distanceM(center, position) < MIN_CAMERA_STEP_M) return;
      if (center) mapRef.current?.centerOn(position);
      else mapRef.current?.fitBounds(boundsOf([position], radiusM));
      centerRef.current = position;
    }
    moveCamera(locationTracker.store.getState());
    return locationTracker.store.subscribe(moveCamera);
  }, [isFollowing, isFocused, locationTracker, drivers, radiusM]);

  const stopFollowing = useCallback(() => setIsFollowing(false), []);

  const startFollowing = useCallback(() => {
    const { position } = locationTracker.store.getState();
    if (position) mapRef.current?.fitBounds(boundsOf([position], radiusM));
    centerRef.current = position;
    setIsFollowing(true);
  }, [locationTracker, radiusM]);

  // A native map does not move its camera when its insets change.
  const recenterCamera = useCallback(() => {
    if (isFollowing && centerRef.current) mapRef.current?.centerOn(centerRef.current);
  }, [isFollowing]);

  const showBounds = useCallback((bounds) => {
    setIsFollowing(false);
    mapRef.current?.fitBounds(bounds);
  }, []);

  return {
    mapRef,
    initialBounds,
    isFollowing,
    startFollowing,
    stopFollowing,
    recenterCamera,
    showBounds,
  };
}
