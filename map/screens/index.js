import { CitiesScreen } from './CitiesScreen.js';
import { MapScreen } from './MapScreen.js';
import { PlanOutingScreen } from './PlanOutingScreen.js';

export const mapTabScreens = { Map: MapScreen };

export const mapRootScreens = { Cities: CitiesScreen, PlanOuting: PlanOutingScreen };
