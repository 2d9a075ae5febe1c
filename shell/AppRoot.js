import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { logErrorAs } from '../services/diagnostics/log.js';
import { DoubleTapGuard } from '../ui/DoubleTapGuard.js';
import { iconFont } from '../ui/Icon.js';
import { colors } from '../ui/theme.js';
import { LaunchFailureScreen } from './LaunchFailureScreen.js';
import { LaunchScreen } from './LaunchScreen.js';
import { RootNavigator } from './RootNavigator.js';
import { ServiceProviders } from './ServiceProviders.js';
import { ToastHost } from './ToastHost.js';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...iconFont,
};

function AppContent({ getServices }) {
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [services, setServices] = useState(null);

  useEffect(() => {
    getServices().then(setServices, showBoundary);
  }, [getServices, showBoundary]);

  if (!services || !(areFontsLoaded || fontError)) return <LaunchScreen />;
  return (
    <ServiceProviders services={services}>
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
      <ToastHost />
    </ServiceProviders>
  );
}

export function AppRoot({ getServices, diagnostics }) {
  const renderFailure = ({ resetErrorBoundary }) => (
    <LaunchFailureScreen diagnostics={diagnostics} onRetry={resetErrorBoundary} />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary fallbackRender={renderFailure} onError={logErrorAs('app-crashed')}>
          <AppContent getServices={getServices} />
        </ErrorBoundary>
        <DoubleTapGuard />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
