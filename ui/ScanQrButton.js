import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/index.js';
import { useServices } from '../services/hooks/context.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { radius } from './theme.js';

/** Opens the QR scanner and calls `onScan(text)` once. Hidden after the camera is refused. */
export function ScanQrButton({
  title = t('Scan a QR code'),
  instruction,
  variant = 'secondary',
  disabled,
  onScan,
}) {
  const { drivers, uiEvents } = useServices();
  const { camera, haptics } = drivers;
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  // The camera reports one code many times before React unmounts it, so state cannot be the latch.
  const hasScannedRef = useRef(false);

  useEffect(() => {
    camera.getPermission().then((status) => setIsCameraRefused(status === 'blocked'));
  }, [camera]);

  async function openScanner() {
    const isGranted = (await camera.requestPermission()) === 'granted';
    hasScannedRef.current = false;
    setIsScanning(isGranted);
    setIsCameraRefused(!isGranted);
    if (!isGranted) uiEvents.showToast(t('No camera, no problem: type the code instead.'));
  }

  function handleScan(text) {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    haptics.playFeedback('tap');
    setIsScanning(false);
    onScan(text);
  }

  if (isCameraRefused) return null;
  return (
    <>
      <Button
        title={title}
        icon="qr-code-scanner"
        variant={variant}
        disabled={disabled}
        onPress={openScanner}
      />
      {isScanning && (
        <Dialog title={title} text={instruction} onDismiss={() => setIsScanning(false)}>
          <camera.QrScannerView onScan={handleScan} style={styles.viewfinder} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: radius.card },
});
