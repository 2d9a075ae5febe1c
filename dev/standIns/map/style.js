import { mapColors } from '../../../ui/theme.js';

const createLayer = (kind, type, paint, layout = {}) => ({
  id: kind,
  type,
  source: 'backdrop',
  filter: ['==', ['get', 'kind'], kind],
  paint,
  layout,
});

const createFillLayer = (kind, color) => createLayer(kind, 'fill', { 'fill-color': color });

/** `widthPx` applies at zoom 16 and scales with the map. */
const createLineLayer = (kind, color, widthPx) =>
  createLayer(
    kind,
    'line',
    {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.7],
        ['zoom'],
        11,
        widthPx / 12,
        16,
        widthPx,
        19,
        widthPx * 5,
      ],
    },
    { 'line-cap': 'round', 'line-join': 'round' },
  );

/** A MapLibre style that draws the GeoJSON `backdrop`. It needs no tile service and has no labels. */
export const createMapStyle = (backdrop) => ({
  version: 8,
  sources: { backdrop: { type: 'geojson', data: backdrop } },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': mapColors.land } },
    createFillLayer('park', mapColors.park),
    createFillLayer('water', mapColors.water),
    createFillLayer('square', mapColors.square),
    createFillLayer('building', mapColors.building),
    createLineLayer('river', mapColors.water, 10),
    createLineLayer('rail', mapColors.street, 2),
    createLineLayer('path', mapColors.street, 1.5),
    createLineLayer('street', mapColors.street, 8),
    createLineLayer('main-street', mapColors.mainStreet, 14),
  ],
});
