import { MapView } from './MapView.js';
import { Marker, Polygon, Polylines } from './overlays.js';

export const map = { MapView, Marker, Polylines, Polygon };
