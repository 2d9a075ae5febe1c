import { useStore } from 'zustand';

import { useServices } from '../../services/hooks/context.js';

/** `{ uid, email, providerIds }`. Null until Firebase Auth responds, which is slow on a weak signal. */
export const useAuthUser = () => useStore(useServices().session.store, (state) => state.user);
