import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const GUARD_DURATION_MS = 500;
// Covers the drift between two taps, but not the centre of an adjacent 44 pt control.
const GUARD_RADIUS = 36;

// `area` is a square, `{ pageX, pageY, radius }`.
const guardStore = createStore(() => ({ area: null }));

/** Blocks touches within `radius` of a position, for GUARD_DURATION_MS after the next render. */
export function blockTouches({ pageX, pageY }, radius = GUARD_RADIUS) {
  guardStore.setState({ area: { pageX, pageY, radius } });
}

/** Blocks the whole window, for content that a map marker or an event can open under a finger. */
export function useBlockTouchesOnMount() {
  useLayoutEffect(() => {
    const { width, height } = Dimensions.get('window');
    blockTouches({ pageX: width / 2, pageY: height / 2 }, Math.max(width, height));
  }, []);
}

export function isTouchBlocked({ pageX, pageY }) {
  const { area } = guardStore.getState();
  if (!area) return false;
  return Math.max(Math.abs(pageX - area.pageX), Math.abs(pageY - area.pageY)) < area.radius;
}

function BlockedArea({ area }) {
  const containerRef = useRef(null);
  const [origin, setOrigin] = useState({ pageX: 0, pageY: 0 });

  useLayoutEffect(() => {
    containerRef.current.measure((x, y, width, height, pageX, pageY) =>
      setOrigin({ pageX, pageY }),
    );
  }, []);

  useEffect(() => {
    const timerId = setTimeout(() => guardStore.setState({ area: null }), GUARD_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [area]);

  const frame = {
    left: area.pageX - origin.pageX - area.radius,
    top: area.pageY - origin.pageY - area.radius,
    width: area.radius * 2,
    height: area.radius * 2,
  };
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <View collapsable={false} testID="double-tap-guard" style={[styles.area, frame]} />
    </View>
  );
}

/**
 * An invisible view over the position of the latest press. It absorbs the second tap of a double
 * tap, whatever has moved there, native controls included. Each window, which is the app's root or
 * a Modal, renders one as its last child.
 */
export function DoubleTapGuard() {
  const area = useStore(guardStore, (state) => state.area);
  return area && <BlockedArea area={area} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  area: { position: 'absolute' },
});
