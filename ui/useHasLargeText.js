import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;
// The narrowest width, at a font scale of 1, that the side-by-side layouts fit.
const MIN_LAYOUT_WIDTH = 270;

/** True when the system font size calls for stacked or abbreviated layouts. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return fontScale >= LARGE_FONT_SCALE || width / fontScale < MIN_LAYOUT_WIDTH;
}
