import polyline from '@mapbox/polyline';

// Routes and outlines are stored as encoded polylines: Firestore holds no array inside an array.

export const encodeLine = (positions) =>
  polyline.encode(positions.map(({ lat, lon }) => [lat, lon]));

export const decodeLine = (text) => polyline.decode(text).map(([lat, lon]) => ({ lat, lon }));
