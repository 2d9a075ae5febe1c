import { CATEGORIES } from './rules.js';

/** A newer server may have more categories. This version treats their places as hidden corners. */
export const toKnownCategory = (category) => (CATEGORIES.includes(category) ? category : 'hidden');
