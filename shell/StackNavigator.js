import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';

import { useLocale } from '../i18n/useLocale.js';
import { wrapInErrorBoundary } from './CrashScreen.js';

const Stack = createNativeStackNavigator();

/** Re-renders a screen when the locale changes. The screen stays mounted and keeps its state. */
const LocalizedScreen = memo(function LocalizedScreen({ component: Component, ...screenProps }) {
  useLocale();
  return <Component {...screenProps} />;
});

const OPTIONS_BY_SCREEN = {
  Live: { animation: 'slide_from_bottom', gestureEnabled: false },
  Reveal: { animation: 'fade', gestureEnabled: false },
};

/** `screens` maps route names to components. Screens draw their own header with ui/Screen.js. */
export function StackNavigator({ screens }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={wrapInErrorBoundary}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} options={OPTIONS_BY_SCREEN[name]}>
          {(screenProps) => <LocalizedScreen component={component} {...screenProps} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
