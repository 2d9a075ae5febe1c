import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

// Messages travel as `{ json }`: WatchConnectivity rejects null, and the library overwrites `id`.
function createAppleWatchDriver() {
  // Not an import, because the library throws on load when its native module is not linked.
  const connectivity = require('react-native-watch-connectivity');

  return {
    onCommand: (handleCommand) =>
      connectivity.watchEvents.addListener('message', async (message, sendReply) => {
        const json = await handleCommand(message.json);
        sendReply?.({ json });
      }),

    async publishSnapshot(json) {
      if (!(await connectivity.getIsWatchAppInstalled())) return;
      // The context is retained but may be delayed. A message is immediate but is not retained.
      connectivity.updateApplicationContext({ json });
      if (await connectivity.getReachability()) connectivity.sendMessage({ json });
    },
  };
}

function createWearOsDriver() {
  const wearLink = requireNativeModule('WearLink');

  return {
    onCommand(handleCommand) {
      const subscription = wearLink.addListener('onCommand', async ({ requestId, json }) => {
        wearLink.sendReply(requestId, await handleCommand(json));
      });
      return () => subscription.remove();
    },
    publishSnapshot: (json) => wearLink.publishSnapshot(json),
  };
}

const createDriver = Platform.select({ ios: createAppleWatchDriver, android: createWearOsDriver });

export const watch = process.env.EXPO_PUBLIC_WATCH === 'on' ? createDriver() : null;
