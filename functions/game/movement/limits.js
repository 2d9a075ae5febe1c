const WORST_ACCURACY_M = 30;

export const TOP_KMH = { walk: 9, bike: 35 };

export const kmhOf = (metres, seconds) => (metres / seconds) * 3.6;

/** Leaves half a percent for rounded coordinates, so that going exactly at a limit is within it. */
export const exceeds = (kmh, limitKmh) => kmh > limitKmh * 1.005;

export const errorOf = ({ accuracyM }) => accuracyM ?? 0;

export const isTrusted = (point) => !point.mocked && errorOf(point) <= WORST_ACCURACY_M;
