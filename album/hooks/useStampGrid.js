import { useWindowDimensions } from 'react-native';

import { space } from '../../ui/theme.js';

const MIN_STAMP_WIDTH = 104;

/** The layout of a screen-wide grid of titled stamps. Large system text gets fewer, larger stamps. */
export function useStampGrid() {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * space.pad + space.gap;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_STAMP_WIDTH * fontScale + space.gap)));
  return { columnCount, stampWidth: Math.floor(rowWidth / columnCount - space.gap) };
}
