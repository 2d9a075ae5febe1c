import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenCovered } from './useIsScreenCovered.js';

const GUARD_DURATION_MS = 500;

/**
 * Blocks touches on `children` briefly after it mounts or its screen regains focus. Without it, the
 * second tap of a double tap presses whichever button has replaced the first one.
 */
export function DoubleTapGuard({ style, children }) {
  const isScreenCovered = useIsScreenCovered();
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    if (isScreenCovered) return undefined;
    const timerId = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    return () => {
      clearTimeout(timerId);
      setIsBlocking(true);
    };
  }, [isScreenCovered]);

  return (
    <View style={style}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
