import maplibre from 'maplibre-gl';
import { useContext, useEffect, useId, useState } from 'react';
import { createPortal } from 'react-dom';
import { Image, Pressable, View } from 'react-native';

import { toPair } from '../../../functions/game/geo.js';
import { MapContext } from './MapView.js';

export function Marker({ position: { lat, lon }, image, label, zIndex = 0, onPress }) {
  const map = useContext(MapContext);
  const [marker] = useState(() => new maplibre.Marker({ element: document.createElement('div') }));

  useEffect(() => {
    marker.setLngLat([lon, lat]);
    Object.assign(marker.getElement().style, { zIndex, pointerEvents: 'none' });
  }, [marker, lat, lon, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    // MapLibre makes every marker a button named "Map marker". The child carries the real role.
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => marker.remove();
  }, [marker, map]);

  const icon = <Image source={image.source} style={{ width: image.size, height: image.size }} />;
  const content = onPress ? (
    <Pressable role="button" aria-label={label} onPress={onPress} style={{ pointerEvents: 'auto' }}>
      {icon}
    </Pressable>
  ) : (
    <View role="img" aria-label={label}>
      {icon}
    </View>
  );
  return createPortal(content, marker.getElement());
}

function useGeoJsonLayer(geometry, layer) {
  const map = useContext(MapContext);
  const id = useId();
  const layerJson = JSON.stringify(layer);

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({ id, source: id, ...JSON.parse(layerJson) });
    return () => {
      // React unmounts the parent first, and a removed map has no style.
      if (map.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, layerJson]);

  useEffect(() => {
    map.getSource(id).setData(geometry);
  }, [map, id, geometry]);
}

export function Polylines({ lines, color, width, isDashed }) {
  useGeoJsonLayer(
    { type: 'MultiLineString', coordinates: lines.map((line) => line.map(toPair)) },
    {
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': width,
        'line-dasharray': isDashed ? [0.5, 2.5] : undefined,
      },
    },
  );
  return null;
}

export function Polygon({ rings, fillColor, strokeColor, strokeWidth = 2 }) {
  const coordinates = rings.map((ring) => [...ring, ring[0]].map(toPair));
  const geometry = { type: 'Polygon', coordinates };
  useGeoJsonLayer(geometry, { type: 'fill', paint: { 'fill-color': fillColor } });
  useGeoJsonLayer(geometry, {
    type: 'line',
    paint: { 'line-color': strokeColor, 'line-width': strokeWidth },
  });
  return null;
}
