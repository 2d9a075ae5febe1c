import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { getPlaceName } from '../../i18n/places.js';
import { useAlbumEntries } from '../../services/hooks/context.js';
import { useStory } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { FittedText } from '../../ui/FittedText.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';
import { ReportedNotice } from '../../ui/ReportedNotice.js';
import { Row } from '../../ui/Row.js';
import { Screen } from '../../ui/Screen.js';
import { Stamp } from '../../ui/stamp/Stamp.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { MissingEntryScreen } from '../components/MissingEntryScreen.js';
import { PhotoControls } from '../components/PhotoControls.js';
import { PlaceCollections } from '../components/PlaceCollections.js';
import { PlacePhoto } from '../components/PlacePhoto.js';
import { PlaceStory } from '../components/PlaceStory.js';
import { PostcardButton } from '../components/PostcardButton.js';
import { usePhoto } from '../hooks/usePhoto.js';

const STAMP_WIDTH = 216;

function PlaceHeading({ entry, isQuiet }) {
  return (
    <View style={styles.heading}>
      <FittedText role="heading" aria-level={2} variant="display">
        {getPlaceName(entry)}
      </FittedText>
      <Row isWrapping gap={space.tight}>
        {entry.isPending ? (
          <Tag title={t('Awaiting confirmation')} icon="schedule" />
        ) : (
          !isQuiet && <Tag title={`+${formatPoints(entry.points)}`} color="points" />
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
  const { stamp, isQuiet } = useStory(entry).data ?? {};
  const positions = useMemo(() => [entry], [entry]);

  return (
    <Screen
      title={formatCategory(entry.category)}
      headerRight={<PostcardButton screen="PlacePostcard" params={{ placeId: entry.placeId }} />}
    >
      {photo ? (
        <PlacePhoto entry={entry} photo={photo} />
      ) : (
        <View style={styles.stamp}>
          <Stamp
            width={STAMP_WIDTH}
            placeId={entry.placeId}
            category={entry.category}
            stamp={stamp}
            isQuiet={isQuiet}
          />
        </View>
      )}
      <PlaceHeading entry={entry} isQuiet={isQuiet} />
      <PhotoControls placeId={entry.placeId} hasPhoto={Boolean(photo)} />
      <PlaceStory entry={entry} />
      <PlaceCollections entry={entry} />
      <MiniMap
        positions={positions}
        label={t('Map of {name}', { name: getPlaceName(entry) })}
        height={180}
      >
        <PlaceMarker place={entry} state="found" />
      </MiniMap>
      <ReportedNotice placeId={entry.placeId} />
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
  stamp: { alignItems: 'center', paddingVertical: space.tight },
});
