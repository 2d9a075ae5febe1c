import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  Switch,
  TextInput,
} from 'react-native';
import { createStore } from 'zustand/vanilla';

import { AccountContext } from '../../services/hooks/context.js';
import { StackNavigator } from '../../shell/StackNavigator.js';
import { Dialog } from '../../ui/Dialog.js';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { SettingSwitchRow } from '../../ui/SettingSwitchRow.js';
import { Touchable } from '../../ui/Touchable.js';

jest.useFakeTimers();

const IS_IOS = Platform.OS === 'ios';

describe('Dialog', () => {
  function renderCoveredDialog() {
    const navigationRef = createNavigationContainerRef();
    const screens = { Settings: () => <Dialog title="Sign out?" />, Reveal: () => null };
    render(
      <NavigationContainer ref={navigationRef}>
        <StackNavigator screens={screens} />
      </NavigationContainer>,
    );
    act(() => navigationRef.navigate('Reveal'));
    return navigationRef;
  }

  test('is hidden while another screen covers its own', () => {
    renderCoveredDialog();

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('is displayed again when its screen regains focus', () => {
    const navigationRef = renderCoveredDialog();

    act(() => navigationRef.goBack());

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  });
});

describe('Screen', () => {
  function showKeyboard({ inputTop, viewportHeight }) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 300, 52),
    });
    render(<Screen />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));
    return scrollView.instance.scrollTo;
  }

  test('scrolls a covered input above the keyboard, only on iOS', () => {
    const scrollTo = showKeyboard({ inputTop: 500, viewportHeight: 320 });

    expect(scrollTo.mock.calls).toEqual(IS_IOS ? [[{ y: 280 }]] : []);
  });

  test('does not scroll to an input that is already visible', () => {
    const scrollTo = showKeyboard({ inputTop: 100, viewportHeight: 320 });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test('an error notice is announced, only on iOS', async () => {
  await renderAsync(<Notice tone="danger" text="That didn’t work." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    IS_IOS ? [['That didn’t work.']] : [],
  );
});

test('a setting switch has a native accessibility label', () => {
  render(
    <AccountContext value={{ settings: createStore(() => ({ voice: false })) }}>
      <SettingSwitchRow settingName="voice" title="Spoken guidance" />
    </AccountContext>,
  );

  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Spoken guidance');
});

test('the back button closes a dialog while its action is loading', () => {
  const onDismiss = jest.fn();
  render(
    <Dialog
      title="Delete?"
      actions={[{ title: 'Delete', isLoading: true }]}
      onDismiss={onDismiss}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describe('Touchable', () => {
  function countPresses({ delayMs = 300, offsetX = 10, isRepeatable }) {
    const onPress = jest.fn();
    render(
      <>
        <Touchable isRepeatable={isRepeatable} onPress={onPress} />
        <DoubleTapGuard />
      </>,
    );
    const pressAt = (pageX) =>
      fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 100 } });
    act(() => jest.runOnlyPendingTimers());
    pressAt(100);
    act(() => jest.advanceTimersByTime(delayMs));
    pressAt(100 + offsetX);
    return onPress.mock.calls.length;
  }

  test('ignores the second tap of a double tap', () => {
    expect(countPresses({})).toBe(1);
  });

  test('accepts a later tap', () => {
    expect(countPresses({ delayMs: 500 })).toBe(2);
  });

  test('accepts a quick tap at another position', () => {
    expect(countPresses({ offsetX: 44 })).toBe(2);
  });

  test('accepts every tap when it is repeatable', () => {
    expect(countPresses({ isRepeatable: true })).toBe(2);
  });
});
