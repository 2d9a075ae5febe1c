import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  capturePng: (view) => captureRef(view, { format: 'png', result: 'base64' }),
};
