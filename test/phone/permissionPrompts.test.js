import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';

import { AlertsCard } from '../../account/components/AlertsCard.js';
import { BackgroundPermissionNotice } from '../../activity/components/BackgroundPermissionNotice.js';
import { AccountContext, ServicesContext } from '../../services/hooks/context.js';
import { PermissionDialog } from '../../ui/PermissionDialog.js';
import { ScanQrButton } from '../../ui/ScanQrButton.js';

jest.useFakeTimers();
// React Native's Jest preset has a font scale of 2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

const IS_IOS = Platform.OS === 'ios';
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// App Review rejects text that steers the answer to the system's dialog.
const STEERING_PATTERN = /allow|always|enable|turn on/i;

const renderWithServices = (element, services) =>
  renderAsync(
    <SafeAreaInsetsContext value={INSETS}>
      <ServicesContext value={services}>
        <AccountContext value={services}>{element}</AccountContext>
      </ServicesContext>
    </SafeAreaInsetsContext>,
  );

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe.each(['location', 'background', 'motion'])('the %s prompt', (kind) => {
  const onAnswer = jest.fn();
  beforeEach(() => renderWithServices(<PermissionDialog kind={kind} onAnswer={onAnswer} />));

  test("has the buttons that this system's store requires", () => {
    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(IS_IOS ? ['Continue'] : ['Agree', 'Not now']);
  });

  test('can be dismissed only on Android', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onAnswer.mock.calls).toEqual(IS_IOS ? [] : [[false]]);
  });

  test('does not steer the answer', () => {
    expect(screen.queryByText(STEERING_PATTERN)).toBeNull();
  });
});

describe('the background notice', () => {
  const locationTracker = { requestPermission: jest.fn() };
  const appState = { openSystemSettings: jest.fn() };
  beforeEach(async () => {
    const services = { locationTracker, drivers: { appState } };
    await renderWithServices(<BackgroundPermissionNotice />, services);
    pressButton(/Record in the background/);
  });

  test('shows an explanation before any request', () => {
    const pattern = IS_IOS
      ? /“Always” in your phone’s settings/
      : /^Cobblehop collects location data to .* even when the app is closed or not in use\./;

    expect(screen.getByText(pattern)).toBeOnTheScreen();
    expect(locationTracker.requestPermission).not.toHaveBeenCalled();
  });

  test('leads to the settings on iOS, and to the request on Android', () => {
    pressButton(IS_IOS ? 'Open settings' : 'Agree');

    expect(appState.openSystemSettings).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
    expect(locationTracker.requestPermission.mock.calls).toEqual(IS_IOS ? [] : [['background']]);
  });

  test('can be declined without leaving the app', () => {
    pressButton('Not now');

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    expect(appState.openSystemSettings).not.toHaveBeenCalled();
    expect(locationTracker.requestPermission).not.toHaveBeenCalled();
  });
});

test("the scanner opens the system's dialog with no prompt of its own", async () => {
  const camera = {
    getPermission: async () => 'denied',
    requestPermission: jest.fn(() => new Promise(() => {})),
  };
  await renderWithServices(<ScanQrButton />, { drivers: { camera } });

  pressButton('Scan a QR code');

  expect(camera.requestPermission).toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('the notice that requests notifications does not steer the answer', async () => {
  await renderWithServices(<AlertsCard />, {
    drivers: { notifications: {} },
    notificationPermission: {
      store: createStore(() => ({ status: 'denied' })),
      requestPermission: jest.fn(),
    },
    settings: createStore(() => ({ arrivalAlerts: true })),
  });

  expect(screen.getByRole('button', { name: /Set up alerts/ })).toBeOnTheScreen();
  expect(screen.queryByText(STEERING_PATTERN)).toBeNull();
});
