import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

// iOS reports 'inactive' under a system dialog or Control Centre, while the app is still on screen.
const isOnScreen = (state) => state !== 'background';

export const appState = {
  isActive: () => isOnScreen(AppState.currentState),
  openSystemSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),

  onActiveChange(listener) {
    let wasActive = isOnScreen(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = isOnScreen(state);
      if (isActive === wasActive) return;
      wasActive = isActive;
      listener(isActive);
    });
    return () => subscription.remove();
  },
};
