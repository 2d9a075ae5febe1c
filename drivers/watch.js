import { requireNativeModule } from 'expo';

function createWatchDriver() {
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

export const watch = process.env.EXPO_PUBLIC_WATCH === 'on' ? createWatchDriver() : null;
