import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { getPlaceName } from '../../i18n/places.js';
import { useAlbumEntries } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';
import { Row } from '../../ui/Row.js';
import { Screen } from '../../ui/Screen.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { radius, space } from '../../ui/theme.js';
import { CategoryArtwork } from '../components/CategoryArtwork.js';
import { MissingEntryScreen } from '../components/MissingEntryScreen.js';
import { PhotoControls } from '../components/PhotoControls.js';
import { PlacePhoto } from '../components/PlacePhoto.js';
import { PlaceStory } from '../components/PlaceStory.js';
import { usePhoto } from '../hooks/usePhoto.js';

function PlaceHeading({ entry }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="display">
        {getPlaceName(entry)}
      </Text>
      <Row isWrapping gap={space.tight}>
        {entry.isPending ? (
          <Tag title={t('Awaiting confirmation')} icon="schedule" />
        ) : (
          <Tag title={`+${formatPoints(entry.points)}`} color="points" />
        )}
        <Text variant="caption" color="muted">
          {t('Discovered {date}', { date: formatDateTime(entry.discoveredAt) })}
        </Text>
      </Row>
    </View>
  );
}

function PlaceDetail({ entry, onReport }) {
  const photo = usePhoto(entry);
  const positions = useMemo(() => [entry], [entry]);

  return (
    <Screen title={formatCategory(entry.category)}>
      {photo ? (
        <PlacePhoto entry={entry} photo={photo} />
      ) : (
        <View style={styles.artworkFrame}>
          <CategoryArtwork category={entry.category} iconSize={88} />
        </View>
      )}
      <PlaceHeading entry={entry} />
      <PhotoControls placeId={entry.placeId} hasPhoto={Boolean(photo)} />
      <PlaceStory entry={entry} />
      <MiniMap
        positions={positions}
        label={t('Map of {name}', { name: getPlaceName(entry) })}
        height={180}
      >
        <PlaceMarker place={entry} state="found" />
      </MiniMap>
      <Button
        title={t('Report a problem')}
        icon="outlined-flag"
        variant="link"
        onPress={onReport}
      />
    </Screen>
  );
}

export function PlaceDetailScreen({ navigation, route }) {
  const { placeId } = route.params;
  const entry = useAlbumEntries()[placeId];
  if (!entry) return <MissingEntryScreen />;
  return (
    <PlaceDetail entry={entry} onReport={() => navigation.navigate('ReportPlace', { placeId })} />
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.tight, paddingVertical: space.tight },
  artworkFrame: { height: 148, overflow: 'hidden', borderRadius: radius.card },
});
