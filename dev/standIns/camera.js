import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { createEventEmitter } from '../../services/platform/eventEmitter.js';
import { Icon } from '../../ui/Icon.js';
import { colors } from '../../ui/theme.js';
import { answerPermissionPrompt } from '../simulator/device.js';

const EVENTS_PER_SCAN = 30;

export function createCameraStandIn({ device }) {
  const scanEvents = createEventEmitter();

  function QrScannerView({ onScan, style }) {
    useEffect(() => scanEvents.subscribe(onScan), [onScan]);
    return (
      <View style={[styles.viewfinder, style]}>
        <Icon name="crop-free" size={160} color={colors.outline} />
      </View>
    );
  }

  return {
    QrScannerView,
    getPermission: async () => device.getState().cameraPermission,
    requestPermission: async () => answerPermissionPrompt(device, 'cameraPermission'),

    /** Simulates a QR code in view. A real camera reports it once per frame. */
    presentQrCode(text) {
      for (let count = 0; count < EVENTS_PER_SCAN; count += 1) scanEvents.emit(text);
    },
  };
}

const styles = StyleSheet.create({
  viewfinder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.bar },
});
