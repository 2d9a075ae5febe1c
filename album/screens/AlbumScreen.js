import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPlaceCount } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount } from '../../services/hooks/context.js';
import { useSource } from '../../services/hooks/serverData.js';
import { useCityProgress } from '../../services/hooks/useCityProgress.js';
import { Card } from '../../ui/Card.js';
import { CategoryFilter } from '../../ui/CategoryFilter.js';
import { CityProgress } from '../../ui/CityProgress.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Tag } from '../../ui/Tag.js';
import { categories, space } from '../../ui/theme.js';
import { AlbumGrid } from '../components/AlbumGrid.js';
import { CollectionList } from '../components/CollectionList.js';

function AlbumHeader({ isCompact, children }) {
  const cityProgress = useCityProgress();
  return (
    <View style={styles.header}>
      <OfflineNotice style={styles.inset} />
      {cityProgress && (
        <Card style={styles.inset}>
          <CityProgress progress={cityProgress} isCompact={isCompact} />
        </Card>
      )}
      {children}
    </View>
  );
}

function getEmptyStateProps(category) {
  if (!category) {
    return {
      icon: 'photo-library',
      title: t('Your album is waiting'),
      text: t('Walk or ride up to a grey marker to collect your first story.'),
    };
  }
  const { icon, color } = categories[category];
  return {
    icon,
    iconColor: color,
    title: t(
      '{category, select, castle {No castles yet} palace {No palaces yet} museum {No museums yet} park {No parks yet} viewpoint {No viewpoints yet} hidden {No hidden corners yet} other {No places yet}}',
      { category },
    ),
    text: t('Look for this icon on a grey marker, then walk or ride up to it.'),
  };
}

export function AlbumScreen({ navigation }) {
  const { album } = useAccount();
  const { entries, isLoaded } = useStore(album.store);
  // The album service already syncs the pages. This listener only reports a failed first load.
  const pageQuery = useSource(album.pageSource, !isLoaded);
  const [category, setCategory] = useState(null);
  const [view, setView] = useState('stamps');

  const entryCount = Object.keys(entries).length;
  const filteredEntries = useMemo(
    () =>
      Object.values(entries)
        .filter((entry) => !category || entry.category === category)
        .sort((a, b) => b.discoveredAt - a.discoveredAt),
    [entries, category],
  );

  const hasEntries = entryCount > 0;
  const renderGrid = () => (
    <AlbumGrid
      entries={filteredEntries}
      header={
        <AlbumHeader isCompact>
          {hasEntries && <CategoryFilter value={category} onChange={setCategory} />}
        </AlbumHeader>
      }
      emptyState={
        <EmptyState
          {...getEmptyStateProps(hasEntries ? category : null)}
          actionTitle={t('Find a place')}
          onAction={() => navigation.navigate('MapTab')}
        />
      }
    />
  );
  const renderView =
    view === 'stamps' ? renderGrid : () => <CollectionList header={<AlbumHeader />} />;

  return (
    <Screen
      title={t('Album')}
      hasBackButton={false}
      isScrollable={false}
      headerRight={hasEntries && <Tag title={formatPlaceCount(entryCount)} />}
    >
      <View style={styles.viewControl}>
        <SegmentedControl
          label={t('Album')}
          options={[
            { value: 'stamps', title: t('Stamps') },
            { value: 'collections', title: t('Collections') },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      {isLoaded || hasEntries ? (
        renderView()
      ) : (
        <QueryBoundary
          query={pageQuery}
          offlineText={t('Your album will load when you’re back online.')}
        >
          {renderView}
        </QueryBoundary>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.tight, paddingVertical: space.hair },
  viewControl: { marginHorizontal: space.pad, marginBottom: space.tight },
  inset: { marginHorizontal: space.pad },
});
