export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MODES = ['walk', 'bike'];
export const CATEGORIES = ['castle', 'palace', 'museum', 'park', 'viewpoint', 'hidden'];

export const POINTS_PER_KM = { walk: 10, bike: 5 };
export const DAILY_CAP_M = { walk: 100_000, bike: 400_000 };
export const DISCOVERY_POINTS = 50;
export const DISCOVERY_RADIUS_M = 40;
export const GOAL_BONUS = 20;
export const GOAL_KM = { min: 1, max: 30, initial: 3 };

export const MAX_ACTIVITY_MS = DAY_MS;
export const MAX_FIXES = 100_000;
export const MAX_UPLOAD_AGE_MS = 30 * DAY_MS;
export const CLOCK_ERROR_MS = 10 * MINUTE_MS;
export const MAX_DISCOVERIES = 500;
/** A confirmDiscovery request carries at least this many fixes, unless the activity has fewer. */
export const MIN_RECENT_FIXES = 300;
export const MAX_RECENT_FIXES = 600;

export const WINDOW_MS = 30 * MINUTE_MS;
/** How far outside a city's bounds its places are still looked for: a park may straddle the edge. */
export const CITY_MARGIN_M = 3000;
