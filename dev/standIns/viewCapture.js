import { toPng } from 'html-to-image';

const PHONE_PIXEL_RATIO = 3;

export const viewCapture = {
  async capturePng(view) {
    const dataUri = await toPng(view, { pixelRatio: PHONE_PIXEL_RATIO });
    return dataUri.split(',')[1];
  },
};
