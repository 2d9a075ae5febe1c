import { render, screen } from '@testing-library/react-native';

import { camera } from '../../drivers/camera.js';
import { getNativeModule } from './support/nativeModules.js';

const { QrScannerView } = camera;
const nativeCamera = getNativeModule('ExpoCamera');

test('a permanent denial is blocked', async () => {
  nativeCamera.getCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });

  expect(await camera.getPermission()).toBe('blocked');
});

test('requestPermission returns the new status', async () => {
  nativeCamera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });

  expect(await camera.requestPermission()).toBe('granted');
});

test('the scanner reads only QR codes', () => {
  render(<QrScannerView onScan={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('onScan receives the text of the code', () => {
  const onScan = jest.fn();
  render(<QrScannerView onScan={onScan} />);

  screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'ABCD-1234' } });

  expect(onScan.mock.calls).toEqual([['ABCD-1234']]);
});
