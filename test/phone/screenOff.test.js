import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { appState } from '../../drivers/appState.js';
import { clock } from '../../drivers/clock.js';
import { AccountContext, ServicesContext, useRecorder } from '../../services/hooks/context.js';
import { useClock } from '../../services/hooks/time.js';
import { useRecordingKeepAwake } from '../../shell/useRecordingKeepAwake.js';
import { getNativeModule } from './support/nativeModules.js';

jest.useFakeTimers();

const keepAwakeModule = getNativeModule('ExpoKeepAwake');
const useFixCount = () => useRecorder((state) => state.fixCount);

function renderWhileRecording(useHook, { source = 'background' } = {}) {
  const store = createStore(() => ({ status: 'recording', source, fixCount: 0 }));
  const services = { drivers: { appState, clock }, recorder: { store } };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <AccountContext value={services}>{children}</AccountContext>
    </ServicesContext>
  );
  return { store, ...renderHook(useHook, { wrapper }) };
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => setAppState('active'));

test('a fix in the background causes no render', () => {
  const { store, result } = renderWhileRecording(useFixCount);
  setAppState('background');

  act(() => store.setState({ fixCount: 1 }));

  expect(result.current).toBe(0);
});

test('the return to the foreground renders the latest state', () => {
  const { store, result } = renderWhileRecording(useFixCount);
  setAppState('background');
  act(() => store.setState({ fixCount: 1 }));

  setAppState('active');

  expect(result.current).toBe(1);
});

test('the screen clock does not tick in the background', () => {
  const selector = jest.fn();
  renderWhileRecording(function useSelectedTime() {
    return useClock(selector);
  });
  setAppState('background');
  selector.mockClear();

  act(() => jest.advanceTimersByTime(60_000));

  expect(selector).not.toHaveBeenCalled();
});

test.each([
  ['foreground', 1],
  ['background', 0],
])('a recording with a %s source acquires %i wake locks', (source, expectedCount) => {
  renderWhileRecording(useRecordingKeepAwake, { source });

  expect(keepAwakeModule.activate).toHaveBeenCalledTimes(expectedCount);
});

test('a pause releases the wake lock', () => {
  const { store } = renderWhileRecording(useRecordingKeepAwake, { source: 'foreground' });

  act(() => store.setState({ status: 'paused' }));

  expect(keepAwakeModule.deactivate).toHaveBeenCalledTimes(1);
});
