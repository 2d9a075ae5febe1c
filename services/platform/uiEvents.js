import { createStore } from 'zustand/vanilla';

import { formatRefusal } from '../../i18n/refusals.js';

/** Lets services without a screen request a toast or a navigation. The shell consumes both. */
export function createUiEvents() {
  const store = createStore(() => ({ toast: null, pendingRoute: null }));
  const showToast = (text, tone = 'info') => store.setState({ toast: { text, tone } });

  return {
    store,
    showToast,
    /** A toast with an Undo button, which calls `onUndo`. */
    showUndoToast: (text, onUndo) => store.setState({ toast: { text, tone: 'info', onUndo } }),
    hideToast: () => store.setState({ toast: null }),
    reportStorageFull: () => showToast(formatRefusal('storage-full'), 'danger'),
    /** `route` is `{ screen, params }`. It stays pending until the navigator is mounted. */
    requestNavigation: (route) => store.setState({ pendingRoute: route }),
  };
}
