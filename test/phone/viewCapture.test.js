import { NativeModules } from 'react-native';

import { viewCapture } from '../../drivers/viewCapture.js';

test('capturePng asks for a PNG in memory, so that no file is left behind', async () => {
  const viewTag = 7;
  NativeModules.RNViewShot.captureRef.mockResolvedValueOnce('iVBORw0KGgo=');

  expect(await viewCapture.capturePng(viewTag)).toBe('iVBORw0KGgo=');
  expect(NativeModules.RNViewShot.captureRef).toHaveBeenCalledWith(
    viewTag,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});
