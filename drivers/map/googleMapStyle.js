import { colors, mapColors } from '../../ui/theme.js';

const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const createVisibilityRule = (featureType, elementType, visibility) => ({
  featureType,
  elementType,
  stylers: [{ visibility }],
});

/** Android's base map. Only roads and towns are labelled: other labels name undiscovered places. */
export const GOOGLE_MAP_STYLE = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('landscape.man_made', 'geometry.stroke', mapColors.building),
  createColorRule('poi.park', 'geometry', mapColors.park),
  createColorRule('road', 'geometry', mapColors.street),
  createColorRule('road.arterial', 'geometry', mapColors.mainStreet),
  createColorRule('road.highway', 'geometry', mapColors.mainStreet),
  createColorRule('water', 'geometry', mapColors.water),
  createVisibilityRule('all', 'labels', 'off'),
  createVisibilityRule('road', 'labels.text', 'on'),
  createVisibilityRule('administrative.locality', 'labels.text', 'on'),
  createColorRule('all', 'labels.text.fill', colors.muted),
  createColorRule('all', 'labels.text.stroke', mapColors.land),
];
