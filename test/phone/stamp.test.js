import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { encodeStampShape } from '../../functions/game/stampCodec.js';
import { FittedText } from '../../ui/FittedText.js';
import { Stamp } from '../../ui/stamp/Stamp.js';

function measureFittedSize(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  const { unmount } = render(<FittedText variant="display">Deportasjonsmonumentet</FittedText>);
  const title = screen.getByText('Deportasjonsmonumentet');
  fireEvent(title, 'layout', { nativeEvent: { layout: { width: 288 } } });
  const { fontSize } = StyleSheet.flatten(title.props.style);
  const displayedSize = fontSize * Math.min(fontScale, title.props.maxFontSizeMultiplier);
  unmount();
  return displayedSize;
}

test('a long word gets the same displayed size at 200% text', () => {
  expect(measureFittedSize(1)).toBeLessThan(28);
  expect(measureFittedSize(2)).toBeCloseTo(measureFittedSize(1));
});

test('a stamp hands its streets to the native path view', async () => {
  const stamp = encodeStampShape({
    layer: 'street',
    points: [
      [0, 30],
      [80, 30],
    ],
  });
  render(<Stamp width={120} placeId="0f" category="hidden" stamp={stamp} title="Well" />);
  await screen.findByText('Well', { includeHiddenElements: true });
  const nativePaths = screen.UNSAFE_getAllByType('RNSVGPath');
  expect(nativePaths.map(({ props }) => props.d)).toContain('M0,30L80,30');
});
