import { StyleSheet } from 'react-native';

import { formatError } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { useIsOnline } from '../services/hooks/context.js';
import { EmptyState } from './EmptyState.js';
import { Spinner } from './Spinner.js';
import { colors, space } from './theme.js';

/** Renders `children(query.data)`, or the loading, offline or error state when there is no data. */
export function QueryBoundary({
  query,
  offlineText = t('This will load when you’re back online.'),
  children,
}) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);

  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-off"
        iconColor={colors.muted}
        title={t('You’re offline')}
        text={offlineText}
      />
    );
  if (!query.error) return <Spinner size="large" style={styles.spinner} />;
  return (
    <EmptyState
      icon="error-outline"
      iconColor={colors.caution}
      title={t('This didn’t load')}
      text={formatError(query.error, t('Something went wrong on the way.'))}
      actionTitle={t('Try again')}
      onAction={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.wide },
});
