import { useEffect } from 'react';

import { createEventEmitter } from '../../../services/platform/eventEmitter.js';
import { MapLibreView } from './MapView.js';
import { Marker as MapLibreMarker, Polygon, Polylines } from './overlays.js';
import { createMapStyle } from './style.js';

/** The map driver on MapLibre. `onMapClick` and `onMarkerRender` serve the dev panel and tests. */
export function createMapStandIn({ world }) {
  const mapStyle = createMapStyle(world.backdrop);
  const clickEvents = createEventEmitter();
  const markerRenderEvents = createEventEmitter();

  function MapView({ onPress, ...props }) {
    function handlePress(position) {
      onPress?.(position);
      clickEvents.emit(position);
    }
    return <MapLibreView {...props} mapStyle={mapStyle} onPress={handlePress} />;
  }

  function Marker(props) {
    useEffect(() => {
      markerRenderEvents.emit(props.label);
    });
    return <MapLibreMarker {...props} />;
  }

  return {
    MapView,
    Marker,
    Polylines,
    Polygon,
    onMapClick: clickEvents.subscribe,
    onMarkerRender: markerRenderEvents.subscribe,
  };
}
