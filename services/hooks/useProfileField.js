import { findProfileChange } from '../profile/changes.js';
import { useAccount, useProfile, useUploadQueue } from './context.js';

/**
 * A field that the profile's owner may write. `value` is the user's latest choice. It `isPending`
 * until the server has stored it, and `hasFailed` once an attempt has failed.
 */
export function useProfileField(field) {
  const { profileChanges } = useAccount();
  const savedValue = useProfile()[field];
  const change = useUploadQueue(({ items }) => findProfileChange(items, field));
  return {
    savedValue,
    value: change ? change.payload.value : savedValue,
    isPending: Boolean(change),
    hasFailed: Boolean(change?.lastFailureReason),
    saveValue: (value) => profileChanges.saveField(field, value),
  };
}
