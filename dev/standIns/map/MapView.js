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
  const easeTargetRef = useRef(null);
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
        // There are no labels to fade, and a fade repaints for 300 ms after every change.
        fadeDuration: 0,
        maxZoom: 19,
        trackResize: false,
      }),
  );

  const applyLayout = useEffectEvent(() => {
    const map = mapRef.current;
    // A screen hidden by the navigator has no size.
    if (!containerRef.current?.clientWidth) return;
    // A layout change cancels a camera animation, so the camera jumps to that animation's target.
    const center =
      map.isEasing() && easeTargetRef.current ? easeTargetRef.current : map.getCenter();
    map.resize().jumpTo({ center, padding: insets });
    if (!isInteractive) map.fitBounds(toBoundingBox(initialBounds), { animate: false });
  });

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
    const resizeObserver = new ResizeObserver(() => applyLayout());
    resizeObserver.observe(containerRef.current);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    applyLayout();
  }, [insets]);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => mapRef.current.fitBounds(toBoundingBox(bounds), { animate: false }),
    centerOn(position) {
      easeTargetRef.current = toPair(position);
      mapRef.current.easeTo({ center: easeTargetRef.current, duration: 400 });
    },
  }));

  return (
    <View style={style}>
      <div ref={containerRef} style={{ flex: 1 }} />
      {loadedMap && <MapContext value={loadedMap}>{children}</MapContext>}
    </View>
  );
}
