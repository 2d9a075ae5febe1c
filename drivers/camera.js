import { Camera, CameraView } from 'expo-camera';

import { toPermissionStatus } from './permissionStatus.js';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function QrScannerView({ onScan, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  QrScannerView,
};
