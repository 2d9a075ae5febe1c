import { useStore } from 'zustand';

import { localeStore } from './index.js';

/**
 * Re-renders the caller when the locale changes. The navigator calls it for every screen, so only
 * `memo` components and `useMemo` values that hold translated or formatted text need it.
 */
export const useLocale = () => useStore(localeStore, (state) => state.locale);
