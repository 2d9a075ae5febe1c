/** Converts an Expo permission response to 'granted', 'denied' or 'blocked'. */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
