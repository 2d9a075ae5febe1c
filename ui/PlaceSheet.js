import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { distanceToPlace } from '../functions/game/reach.js';
import { DISCOVERY_POINTS, DISCOVERY_RADIUS_M } from '../functions/game/rules.js';
import { formatDate } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { findAlbumEntry } from '../services/discoveries/album.js';
import {
  useAccount,
  useAlbumEntries,
  usePosition,
  useRecorder,
  useUnits,
} from '../services/hooks/context.js';
import { Button } from './Button.js';
import { CategoryIcon } from './IconTile.js';
import { getUndiscoveredTitle } from './map/PlaceMarker.js';
import { ModeControl } from './ModeControl.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';
import { space, TOUCH } from './theme.js';
import { Touchable } from './Touchable.js';

function DiscoveredContent({ entry, onOpenStory }) {
  return (
    <>
      <Text color="muted">
        {entry.isPending
          ? t('Awaiting confirmation.')
          : t('You discovered it on {date}.', { date: formatDate(entry.discoveredAt) })}
      </Text>
      <Button title={t('Read its story')} icon="auto-stories" onPress={onOpenStory} />
    </>
  );
}

function UndiscoveredContent({ isIdle, onGoThere }) {
  const units = useUnits();
  const [mode, setMode] = useState('walk');
  return (
    <>
      <Text color="muted">
        {t(
          'Get within {distance} to reveal its name and story, and earn {points, plural, one {# point} other {# points}}.',
          { distance: units.formatDistance(DISCOVERY_RADIUS_M), points: DISCOVERY_POINTS },
        )}
      </Text>
      {isIdle && <ModeControl value={mode} onChange={setMode} />}
      <Button title={t('Go there')} icon="near-me" variant="go" onPress={() => onGoThere(mode)} />
    </>
  );
}

/** `onStartActivity(mode, onStarted)` is called for "Go there" when no activity is in progress. */
export function PlaceSheet({ place, onStartActivity, onDismiss }) {
  const navigation = useNavigation();
  const { itinerary } = useAccount().guide;
  const isIdle = useRecorder((state) => state.status === 'idle');
  const units = useUnits();
  const position = usePosition();
  const albumEntries = useAlbumEntries();
  const entry = findAlbumEntry(albumEntries, place);

  function openPlaceRoute(routeName) {
    onDismiss();
    navigation.navigate(routeName, { placeId: entry?.placeId ?? place.id });
  }

  function goToPlace(mode) {
    onDismiss();
    if (isIdle) {
      onStartActivity(mode, () => itinerary.choosePlace(place));
    } else {
      itinerary.choosePlace(place);
      navigation.navigate('Live');
    }
  }

  return (
    <Sheet
      leading={<CategoryIcon category={place.category} isDiscovered={Boolean(entry)} size={48} />}
      title={entry ? entry.name : getUndiscoveredTitle(place.category)}
      subtitle={position && units.formatDistanceAway(distanceToPlace(place, position))}
      onDismiss={onDismiss}
    >
      {entry ? (
        <DiscoveredContent entry={entry} onOpenStory={() => openPlaceRoute('PlaceDetail')} />
      ) : (
        <UndiscoveredContent isIdle={isIdle} onGoThere={goToPlace} />
      )}
      <Touchable onPress={() => openPlaceRoute('ReportPlace')} style={styles.reportLink}>
        <Text variant="label" color="muted">
          {t('Report a problem')}
        </Text>
      </Touchable>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reportLink: {
    minHeight: TOUCH,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -space.tight,
    paddingHorizontal: space.pad,
  },
});
