import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../services/hooks/context.js';
import { resolvePhotoId } from '../../services/photos/changeStore.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';

// Short, because a data URI holds the whole JPEG and the file is quick to read again.
const URI_RETENTION_MS = 5000;

/** Returns `{ placeId, photoId, isUnsent }` for the album `entry`, or null if it has no photo. */
export function usePhoto(entry) {
  const { placeId } = entry;
  const change = useStore(useAccount().photos.store, ({ changes }) => changes[placeId]);
  const photoId = resolvePhotoId(entry, change);
  return photoId ? { placeId, photoId, isUnsent: change?.isSent === false } : null;
}

/** A query for the data URI of `photo`. `variant` is 'full' or 'thumbnail'. */
export function usePhotoUri(photo, variant, { enabled = true } = {}) {
  const { photos } = useAccount();
  return useQuery({
    queryKey: [MEMORY_ONLY, 'photo', photo?.photoId, variant],
    queryFn: () => photos.loadPhotoUri(photo, variant),
    enabled: enabled && Boolean(photo),
    staleTime: Infinity,
    gcTime: URI_RETENTION_MS,
  });
}

/** The photo commands for `placeId`, with the shared `isPending` and `error` of the last one. */
export function usePhotoActions(placeId) {
  const { photos } = useAccount();
  const { mutate, isPending, error } = useMutation({ mutationFn: (runCommand) => runCommand() });
  return {
    addPhoto: (source) => mutate(() => photos.addPhoto(placeId, source)),
    deletePhoto: () => mutate(() => photos.deletePhoto(placeId)),
    isPending,
    error,
  };
}
