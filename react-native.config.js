import { existsSync } from 'node:fs';

// CocoaPods and Gradle evaluate this file without the Expo CLI, which otherwise loads .env.
const envFileUrl = new URL('.env', import.meta.url);
if (existsSync(envFileUrl)) process.loadEnvFile(envFileUrl);

const isWatchEnabled = process.env.EXPO_PUBLIC_WATCH === 'on';

export default {
  dependencies: {
    // A null platform is not linked. The library's Android module has no implementation.
    'react-native-watch-connectivity': {
      platforms: isWatchEnabled ? { android: null } : { android: null, ios: null },
    },
  },
};
