import 'maplibre-gl/dist/maplibre-gl.css';

import maplibre from 'maplibre-gl';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { toPair } from '../../../functions/game/geo.js';

export const MapContext = createContext(null);

const toBoundingBox = ({ west, south, east, north }) => [west, south, east, north];

function getVisibleBounds(map) {
  const { clientWidth, clientHeight } = map.getCanvas();
  const northWest = map.unproject([0, 0]);
  const southEast = map.unproject([clientWidth, clientHeight]);
  return { west: northWest.lng, north: northWest.lat, east: southEast.lng, south: southEast.lat };
}

export function MapLibreView({
  ref,
  mapStyle,
  initialBounds,
  insets,
  isInteractive,
  onBoundsChange,
  onUserPan,
  onPress,
  style,
  children,
}) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [loadedMap, setLoadedMap] = useState(null);

  const handleMoveEnd = useEffectEvent(({ target }) => onBoundsChange?.(getVisibleBounds(target)));
  const handleDragStart = useEffectEvent(() => onUserPan?.());
  const handleClick = useEffectEvent(({ lngLat, originalEvent }) => {
    if (!originalEvent.target.closest('button'))
      onPress({ lat: lngLat.lat, lon: lngLat.wrap().lng });
  });
  const createMap = useEffectEvent(
    () =>
      new maplibre.Map({
        container: containerRef.current,
        style: mapStyle,
        bounds: toBoundingBox(initialBounds),
        interactive: isInteractive,
        attributionControl: false,
        dragRotate: false,
        maxZoom: 19,
      }),
  );

  useEffect(() => {
    const map = createMap();
    mapRef.current = map;
    map.on('moveend', (event) => handleMoveEnd(event));
    map.on('dragstart', () => handleDragStart());
    map.on('click', (event) => handleClick(event));
    map.once('style.load', () => {
      setLoadedMap(map);
      handleMoveEnd({ target: map });
    });
    return () => map.remove();
  }, []);

  useEffect(() => {
    mapRef.current.setPadding(insets);
  }, [insets]);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => mapRef.current.fitBounds(toBoundingBox(bounds), { animate: false }),
    centerOn: (position) => mapRef.current.easeTo({ center: toPair(position), duration: 400 }),
  }));

  return (
    <View style={style}>
      <div ref={containerRef} style={{ flex: 1 }} />
      {loadedMap && <MapContext value={loadedMap}>{children}</MapContext>}
    </View>
  );
}
