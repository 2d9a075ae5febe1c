import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { t } from '../i18n/index.js';
import { logError } from '../services/diagnostics/log.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';
import { colors } from '../ui/theme.js';

function CrashScreen({ resetErrorBoundary }) {
  const navigation = useContext(NavigationContext);
  const canGoBack = navigation?.getState().index > 0;

  return (
    <Screen>
      <EmptyState
        icon="construction"
        iconColor={colors.caution}
        title={t('This screen stumbled')}
        text={t('Your walks are safe, and a recording carries on in the meantime.')}
        actionTitle={canGoBack ? t('Go back') : t('Try again')}
        onAction={canGoBack ? navigation.goBack : resetErrorBoundary}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout` that confines a render error to its own screen. */
export const wrapInErrorBoundary = ({ route, children }) => (
  <ErrorBoundary
    FallbackComponent={CrashScreen}
    onError={(error) => logError('screen-crashed', error, { screen: route.name.toLowerCase() })}
  >
    {children}
  </ErrorBoundary>
);
