import { network } from '../../drivers/network.js';
import { getNativeModule } from './support/nativeModules.js';

const ONLINE_STATE = { isConnected: true, isInternetReachable: true };
const CAPTIVE_PORTAL_STATE = { isConnected: true, isInternetReachable: false };

const nativeNetwork = getNativeModule('ExpoNetwork');
const emitState = (state) => nativeNetwork.emit('onNetworkStateChanged', state);
const flushPromises = () => new Promise(setImmediate);
const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValue(ONLINE_STATE);
});
afterEach(() => unsubscribe());

test('the current state is reported, then each change', async () => {
  unsubscribe = network.onOnlineChange(listener);
  await flushPromises();
  emitState(CAPTIVE_PORTAL_STATE);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('a late initial state does not override a newer event', async () => {
  unsubscribe = network.onOnlineChange(listener);
  emitState(CAPTIVE_PORTAL_STATE);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('nothing is reported after unsubscribing', async () => {
  unsubscribe = network.onOnlineChange(listener);
  unsubscribe();
  emitState(ONLINE_STATE);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
