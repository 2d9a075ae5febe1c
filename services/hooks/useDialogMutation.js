import { hashKey, useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { formatError } from '../../i18n/format.js';
import { useAccount, useServices } from './context.js';

// TanStack Query polls a pending mutation that has no observer at this interval.
const GC_TIME_MS = 1000;

// The `{ onDone, setError }` of each mounted dialog, by the hash of its `mutationKey`.
const openDialogs = new Map();

/**
 * Runs a dialog's request, which continues if the dialog is closed. A dialog that is opened with the
 * same `mutationKey` meanwhile shows that request and cannot send another. `onSuccess` is called
 * first, then `onDone` for an open dialog. Without one, a toast under `title` reports a failure, and
 * a success if `closedSuccessText` is set. A result that arrives after sign-out is ignored.
 */
export function useDialogMutation({
  mutationKey,
  mutationFn,
  title,
  closedSuccessText,
  onSuccess,
  onDone,
}) {
  const { session, uiEvents } = useServices();
  const account = useAccount();
  const isAccountCurrent = () => session.store.getState().account === account;
  const [error, setError] = useState(null);
  const isPending = useIsMutating({ mutationKey }) > 0;
  const keyHash = hashKey(mutationKey);

  useEffect(() => {
    openDialogs.set(keyHash, { onDone, setError });
    return () => openDialogs.delete(keyHash);
  }, [keyHash, onDone]);

  const mutation = useMutation({
    mutationKey,
    mutationFn,
    gcTime: GC_TIME_MS,
    onSuccess(result) {
      if (!isAccountCurrent()) return;
      onSuccess?.(result);
      if (openDialogs.has(keyHash)) openDialogs.get(keyHash).onDone?.(result);
      else if (closedSuccessText) uiEvents.showToast(`${title}\n${closedSuccessText}`, 'success');
    },
    onError(failure) {
      if (!isAccountCurrent()) return;
      if (openDialogs.has(keyHash)) openDialogs.get(keyHash).setError(failure);
      else uiEvents.showToast(`${title}\n${formatError(failure)}`, 'danger');
    },
  });

  function mutate(variables) {
    if (isPending) return;
    setError(null);
    mutation.mutate(variables);
  }
  return { mutate, isPending, error };
}
