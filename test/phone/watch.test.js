const COMMAND_JSON = '{"id":"command-1","activityId":null}';
const REPLY_JSON = '{"refusal":null}';
const SNAPSHOT_JSON = '{"state":"idle"}';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function loadDriver(setting) {
  process.env.EXPO_PUBLIC_WATCH = setting;
  return require('../../drivers/watch.js').watch;
}

beforeEach(() => jest.resetModules());

test('without the setting, the driver is null and needs no native module', () => {
  expect(loadDriver('')).toBeNull();
});

function mockNativeModule() {
  const nativeModule = Object.assign(new globalThis.expo.EventEmitter(), {
    sendReply: jest.fn(),
    publishSnapshot: jest.fn(async () => {}),
  });
  jest.doMock('expo', () => ({
    requireNativeModule: (name) => ({ WearLink: nativeModule })[name],
  }));
  return nativeModule;
}

test('a command event is answered with the handler’s reply', async () => {
  const nativeModule = mockNativeModule();
  const handleCommand = jest.fn(async () => REPLY_JSON);
  loadDriver('on').onCommand(handleCommand);
  nativeModule.emit('onCommand', { requestId: 7, json: COMMAND_JSON });
  await flushPromises();

  expect(handleCommand).toHaveBeenCalledWith(COMMAND_JSON);
  expect(nativeModule.sendReply).toHaveBeenCalledWith(7, REPLY_JSON);
});

test('an unsubscribed handler receives no command', () => {
  const nativeModule = mockNativeModule();
  const handleCommand = jest.fn();
  const unsubscribe = loadDriver('on').onCommand(handleCommand);
  unsubscribe();
  nativeModule.emit('onCommand', { requestId: 7, json: COMMAND_JSON });

  expect(handleCommand).not.toHaveBeenCalled();
});

test('a snapshot is passed to the native module', async () => {
  const nativeModule = mockNativeModule();
  await loadDriver('on').publishSnapshot(SNAPSHOT_JSON);

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(SNAPSHOT_JSON);
});
