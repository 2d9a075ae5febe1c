import { CitiesScreen } from './CitiesScreen.js';
import { MapScreen } from './MapScreen.js';

export const mapTabScreens = { Map: MapScreen };

export const mapRootScreens = { Cities: CitiesScreen };
