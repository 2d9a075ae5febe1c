import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { createDeviceStorage } from '../../services/platform/scopedStorage.js';

const OVERVIEW_QUERY_KEY = [MEMORY_ONLY, 'shop-overview'];

/** Like `useState` for a record outside every account. It is undefined until storage is read. */
function useDeviceRecord(storageKey) {
  const { drivers, uiEvents } = useServices();
  const { storage } = createDeviceStorage(drivers);
  const queryClient = useQueryClient();
  const queryKey = [MEMORY_ONLY, storageKey];
  const { data } = useQuery({
    queryKey,
    queryFn: () => storage.readRecord(storageKey),
    staleTime: Infinity,
    gcTime: 0,
  });

  function saveRecord(recordOrUpdater) {
    const record = queryClient.setQueryData(queryKey, recordOrUpdater);
    storage.setItem(storageKey, JSON.stringify(record)).catch(uiEvents.reportStorageFull);
  }
  return [data, saveRecord];
}

/** This device's open `shift` and the `shop` of its latest one. Each is null if there is none. */
export function useShift() {
  const [shift, saveShift] = useDeviceRecord('partner-shift');
  const [shop, saveShop] = useDeviceRecord('partner-shop');
  const rememberShop = ({ shopCode, partnerName }) => saveShop({ shopCode, name: partnerName });

  return {
    isLoading: shift === undefined || shop === undefined,
    shift,
    shop,
    rememberShop,
    clearShift: () => saveShift(null),
    clearShop: () => saveShop(null),

    saveShiftSummary({ shopCode, ...summary }, token) {
      saveShift((storedShift) => ({ ...storedShift, ...summary, token }));
      rememberShop({ shopCode, ...summary });
    },

    /** Stores the `requestId` of a confirmation until it is answered. Undefined removes it. */
    savePendingRequestId(code, requestId) {
      saveShift(
        (storedShift = null) =>
          storedShift && {
            ...storedShift,
            pendingRequestIds: { ...storedShift.pendingRequestIds, [code]: requestId },
          },
      );
    },
  };
}

/** A mutation for a callable of the till. It keeps the stored shift current. */
export function useShiftMutation(functionName) {
  const { saveShiftSummary, clearShift } = useShift();
  return useFunctionMutation(functionName, {
    onSuccess(response, input) {
      if (response.shift) saveShiftSummary(response.shift, response.shiftToken ?? input.shiftToken);
    },
    onError(error) {
      if (error.reason === 'shift-ended') clearShift();
    },
  });
}

/** A query of getShopOverview. `replaceOffer` applies a response of setOfferStatus to it. */
export function useShopOverview({ enabled = true } = {}) {
  const { server } = useServices().drivers;
  const queryClient = useQueryClient();
  const { shift, rememberShop, clearShift } = useShift();
  const query = useQuery({
    queryKey: OVERVIEW_QUERY_KEY,
    async queryFn() {
      try {
        const overview = await server.callFunction('getShopOverview', { shiftToken: shift.token });
        rememberShop(overview.shift);
        return overview;
      } catch (error) {
        if (error.reason === 'shift-ended') clearShift();
        throw error;
      }
    },
    enabled: enabled && Boolean(shift),
    gcTime: 0,
  });

  function replaceOffer(offer) {
    queryClient.setQueryData(
      OVERVIEW_QUERY_KEY,
      (overview) =>
        overview && {
          ...overview,
          offers: overview.offers.map((other) => (other.id === offer.id ? offer : other)),
        },
    );
  }
  return { query, replaceOffer };
}
