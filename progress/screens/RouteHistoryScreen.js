import { FlatList, StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { useIsOnline } from '../../services/hooks/context.js';
import { Notice } from '../../ui/Notice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { space } from '../../ui/theme.js';
import { NoRoutesState } from '../components/NoRoutesState.js';
import { RouteRow } from '../components/RouteRow.js';
import { useOlderRoutes, useRecentRoutes } from '../hooks/useRouteHistory.js';

const renderRouteRow = ({ item }) => <RouteRow activity={item} />;

function PagingFooter({ olderRoutes: { hasNextPage, hasFailed, loadNextPage } }) {
  const isOnline = useIsOnline();
  if (!hasNextPage) return null;
  if (!hasFailed) return <Spinner label={t('Loading earlier routes')} style={styles.spinner} />;
  return (
    <Notice
      tone={isOnline ? 'caution' : 'offline'}
      text={isOnline ? t('Earlier routes didn’t load.') : t('Earlier routes need a connection.')}
      actionTitle={t('Try again')}
      onPress={loadNextPage}
    />
  );
}

export function RouteHistoryScreen() {
  const recentRoutes = useRecentRoutes();
  const olderRoutes = useOlderRoutes(recentRoutes.nextCursor);

  return (
    <Screen title={t('Routes')} isScrollable={false}>
      <QueryBoundary query={recentRoutes}>
        {(recentActivities) => (
          <FlatList
            data={[...recentActivities, ...olderRoutes.activities]}
            renderItem={renderRouteRow}
            // The footer changes height on a failure, which would trigger another attempt.
            onEndReached={olderRoutes.hasFailed ? undefined : olderRoutes.loadNextPage}
            onEndReachedThreshold={0.5}
            ListEmptyComponent={NoRoutesState}
            ListFooterComponent={<PagingFooter olderRoutes={olderRoutes} />}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.tight, padding: space.pad, paddingTop: space.hair },
  spinner: { padding: space.gap },
});
