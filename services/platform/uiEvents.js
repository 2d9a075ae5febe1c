import { createStore } from 'zustand/vanilla';

import { formatRefusal } from '../../i18n/refusals.js';

/** Lets services without a screen request a toast or a navigation. The shell consumes both. */
export function createUiEvents() {
  const store = createStore(() => ({ toast: null, toastOffset: 0, pendingRoute: null }));
  const showToast = (text, tone = 'info') => store.setState({ toast: { text, tone } });
  const hideToast = () => store.setState({ toast: null });

  /** The toast's Undo button calls `onUndo`. Returns a function that hides this toast only. */
  function showUndoToast(text, onUndo) {
    const toast = { text, onUndo };
    store.setState({ toast });
    return () => {
      if (store.getState().toast === toast) hideToast();
    };
  }

  return {
    store,
    showToast,
    showUndoToast,
    hideToast,
    reportStorageFull: () => showToast(formatRefusal('storage-full'), 'danger'),
    /** `route` is `{ screen, params }`. It stays pending until the navigator is mounted. */
    requestNavigation: (route) => store.setState({ pendingRoute: route }),
  };
}
