import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../services/hooks/context.js';
import { Notice } from '../ui/Notice.js';
import { colors, space } from '../ui/theme.js';

const TOAST_DURATION_MS = 4500;

export function ToastHost() {
  const { uiEvents, drivers } = useServices();
  const toast = useStore(uiEvents.store, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    return drivers.clock.setTimer(TOAST_DURATION_MS, () =>
      uiEvents.store.setState({ toast: null }),
    );
  }, [toast, uiEvents, drivers]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + space.tight }]}>
      <Notice tone={toast.tone} text={toast.text} isAnnounced style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.gap, right: space.gap, pointerEvents: 'none' },
  toast: { minHeight: 52, backgroundColor: colors.raised },
});
