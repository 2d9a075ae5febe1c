import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../services/hooks/context.js';

/**
 * Calls `refresh` when the screen gains focus and, while it is focused, on reconnect, on return to
 * the foreground and when `refreshKey` changes. `refresh` must be stable.
 */
export function useRefreshOnFocus(refresh, refreshKey) {
  const { connectivity } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    refresh();
    return connectivity.onRetryTrigger(refresh);
  }, [connectivity, isFocused, refresh, refreshKey]);
}
