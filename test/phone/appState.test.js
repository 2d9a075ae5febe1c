import { AppState, Linking } from 'react-native';

import { appState } from '../../drivers/appState.js';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isActive is %s', (state, expected) => {
  AppState.currentState = state;

  expect(appState.isActive()).toBe(expected);
});

test('onActiveChange reports each transition once', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appState.onActiveChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'inactive', 'active']) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("openSystemSettings opens the app's settings page", async () => {
  await appState.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
