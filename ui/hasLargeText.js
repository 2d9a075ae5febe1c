import { PixelRatio } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system font size calls for stacked instead of side-by-side layouts. */
export const hasLargeText = () => PixelRatio.getFontScale() >= LARGE_FONT_SCALE;
