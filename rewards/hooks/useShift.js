import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { STORAGE_FORMAT_VERSION } from '../../services/platform/scopedStorage.js';
import { parseStoredJson } from '../../services/platform/storedJson.js';

// A shift belongs to the device, so it is stored outside every account.
const STORAGE_KEY = `${STORAGE_FORMAT_VERSION}/partner-shift`;
const QUERY_KEY = [MEMORY_ONLY, 'partner-shift'];

/** `shift` is undefined until storage has been read, and null when no shift is open. */
export function useShift() {
  const { drivers, uiEvents } = useServices();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => parseStoredJson(await drivers.storage.getItem(STORAGE_KEY)),
    staleTime: Infinity,
    gcTime: 0,
  });

  function saveShift(shift) {
    queryClient.setQueryData(QUERY_KEY, shift);
    drivers.storage.setItem(STORAGE_KEY, JSON.stringify(shift)).catch(uiEvents.reportStorageFull);
  }

  return { shift: isError ? null : data, saveShift };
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
