import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { wrapInErrorBoundary } from './CrashScreen.js';

const Stack = createNativeStackNavigator();

const OPTIONS_BY_SCREEN = {
  Live: { animation: 'slide_from_bottom', gestureEnabled: false },
  Reveal: { animation: 'fade', gestureEnabled: false },
};

/** `screens` maps route names to components. Screens draw their own header with ui/Screen.js. */
export function StackNavigator({ screens }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={wrapInErrorBoundary}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={OPTIONS_BY_SCREEN[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
