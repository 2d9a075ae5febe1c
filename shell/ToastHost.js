import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { t } from '../i18n/index.js';
import { useServices } from '../services/hooks/context.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { colors, radius, space } from '../ui/theme.js';

const TOAST_DURATION_MS = 4500;
const UNDO_TOAST_DURATION_MS = 7000;

function UndoToast({ toast, onHide }) {
  function undoAction() {
    onHide();
    toast.onUndo();
  }

  return (
    <View style={styles.undoToast}>
      <Notice text={toast.text} isAnnounced style={styles.undoText} />
      <Button title={t('Undo')} variant="link" isCompact onPress={undoAction} />
    </View>
  );
}

export function ToastHost() {
  const { uiEvents, drivers } = useServices();
  const toast = useStore(uiEvents.store, (state) => state.toast);
  const toastOffset = useStore(uiEvents.store, (state) => state.toastOffset);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS;
    return drivers.clock.setTimer(durationMs, uiEvents.hideToast);
  }, [toast, uiEvents, drivers]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + space.tight + toastOffset }]}>
      {toast.onUndo ? (
        <UndoToast toast={toast} onHide={uiEvents.hideToast} />
      ) : (
        <Notice tone={toast.tone} text={toast.text} isAnnounced style={styles.toast} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.pad, right: space.pad, pointerEvents: 'box-none' },
  toast: { minHeight: 52, backgroundColor: colors.raised, pointerEvents: 'none' },
  undoToast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    pointerEvents: 'box-none',
  },
  undoText: { flex: 1, borderWidth: 0, backgroundColor: colors.clear, pointerEvents: 'none' },
});
