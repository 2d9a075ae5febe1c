import { centreOf } from '../../functions/game/geo.js';

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toRegion = (bounds) => ({
  ...toCoordinate(centreOf(bounds)),
  latitudeDelta: bounds.north - bounds.south,
  longitudeDelta: bounds.east - bounds.west,
});

export function getRegionBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative `longitudeDelta` for a region that crosses the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
  };
}

export const getCornerBounds = ({ southWest, northEast }) => ({
  south: southWest.latitude,
  west: southWest.longitude,
  north: northEast.latitude,
  east: northEast.longitude,
});
