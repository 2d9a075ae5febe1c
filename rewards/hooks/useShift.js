import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { createDeviceStorage } from '../../services/platform/scopedStorage.js';

// A shift belongs to the device, so it is stored outside every account.
const STORAGE_KEY = 'partner-shift';
const QUERY_KEY = [MEMORY_ONLY, 'partner-shift'];

/** `shift` is undefined until storage has been read, and null when no shift is open. */
export function useShift() {
  const { drivers, uiEvents } = useServices();
  const { storage } = createDeviceStorage(drivers);
  const queryClient = useQueryClient();
  const { data: shift } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => storage.readRecord(STORAGE_KEY),
    staleTime: Infinity,
    gcTime: 0,
  });

  function saveShift(shift) {
    queryClient.setQueryData(QUERY_KEY, shift);
    storage.setItem(STORAGE_KEY, JSON.stringify(shift)).catch(uiEvents.reportStorageFull);
  }

  return { shift, saveShift };
}

/** A mutation for openShift, checkVoucher or confirmVoucher that keeps the stored shift current. */
export function useShiftMutation(functionName) {
  const { saveShift } = useShift();
  return useFunctionMutation(functionName, {
    onSuccess(response, input) {
      saveShift({ ...response.shift, token: response.shiftToken ?? input.shiftToken });
    },
    onError(error) {
      if (error.reason === 'shift-ended') saveShift(null);
    },
  });
}
