import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, renderAsync, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { StackNavigator } from '../../shell/StackNavigator.js';
import { MapNotice } from '../../ui/map/MapNotice.js';
import { MapOverlay } from '../../ui/map/MapOverlay.js';
import { Text } from '../../ui/Text.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';

jest.useFakeTimers();

const setWindow = (width, fontScale) =>
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });

test.each([
  [320, 1.15, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [430, 1.5, true],
])('useHasLargeText at width %d and font scale %d is %s', (width, fontScale, expected) => {
  setWindow(width, fontScale);

  expect(renderHook(useHasLargeText).result.current).toBe(expected);
});

test.each(['header', 'notices', 'buttons', 'footer'])(
  'text in the %s of a MapOverlay scales to 200 percent',
  async (slot) => {
    await renderAsync(<MapOverlay renderMap={() => null} {...{ [slot]: <Text>Sample</Text> }} />);

    expect(screen.getByText('Sample').props.maxFontSizeMultiplier).toBe(2);
  },
);

describe('a MapNotice with large text', () => {
  const onPress = jest.fn();
  const screens = {
    Map: () => <MapNotice text="Location is off." actionTitle="Check" onPress={onPress} />,
  };
  const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

  beforeEach(async () => {
    setWindow(320, 2);
    await renderAsync(
      <NavigationContainer>
        <StackNavigator screens={screens} />
      </NavigationContainer>,
    );
  });

  test('is limited to two lines', () => {
    expect(screen.getByText('Location is off.').props.numberOfLines).toBe(2);
  });

  test('runs its action from the sheet that it opens', () => {
    pressButton('Location is off.');
    pressButton('Check');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
