import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { discoveryPoints } from '../functions/game/points.js';
import { DISCOVERY_RADIUS_M } from '../functions/game/rules.js';
import { formatDate, formatTimeOfDay } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { formatLegAway } from '../i18n/legs.js';
import { getPlaceName } from '../i18n/places.js';
import { findAlbumEntry } from '../services/discoveries/album.js';
import {
  useAccount,
  useAlbumEntries,
  usePlaces,
  useRecorder,
  useUnits,
} from '../services/hooks/context.js';
import { useLeg } from '../services/hooks/guide.js';
import { useOpenWindow } from '../services/hooks/useOpenWindow.js';
import { Button } from './Button.js';
import { CategoryIcon } from './IconTile.js';
import { getUndiscoveredTitle } from './map/PlaceMarker.js';
import { ModeControl } from './ModeControl.js';
import { Notice } from './Notice.js';
import { ReportedNotice } from './ReportedNotice.js';
import { Sheet } from './Sheet.js';
import { Tag } from './Tag.js';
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

function UndiscoveredContent({ place, leg, isIdle, mode, onModeChange, onGoThere }) {
  const units = useUnits();
  const network = usePlaces((state) => state.network);
  const openWindow = useOpenWindow(place);
  // A place beyond the loaded part of the network may well have a way to it.
  const hasNoWay = leg?.isReachable === false && network[mode].coversPosition(place);
  return (
    <>
      <Text color="muted">
        {t(
          'Get within {distance} to reveal its name and story, and earn {points, plural, one {# point} other {# points}}.',
          {
            distance: units.formatDistance(DISCOVERY_RADIUS_M),
            points: discoveryPoints(openWindow?.factor ?? 1),
          },
        )}
      </Text>
      {openWindow && (
        <Tag
          icon="bolt"
          color="points"
          title={t('Includes ×{factor, number} until {time}', {
            factor: openWindow.factor,
            time: formatTimeOfDay(openWindow.endsAt),
          })}
          style={styles.multiplier}
        />
      )}
      {isIdle && <ModeControl value={mode} onChange={onModeChange} />}
      {hasNoWay && (
        <Notice
          tone="caution"
          text={t(
            '{mode, select, bike {We know no way there by bike.} other {We know no way there on foot.}}',
            { mode },
          )}
        />
      )}
      <Button title={t('Go there')} icon="near-me" variant="go" onPress={onGoThere} />
    </>
  );
}

/** `onStartActivity(mode, onStarted)` is called for "Go there" when no activity is in progress. */
export function PlaceSheet({ place, onStartActivity, onDismiss }) {
  const navigation = useNavigation();
  const { itinerary } = useAccount().guide;
  const isIdle = useRecorder((state) => state.status === 'idle');
  const units = useUnits();
  const activityMode = useRecorder((state) => state.mode);
  const [selectedMode, setSelectedMode] = useState('walk');
  const mode = isIdle ? selectedMode : activityMode;
  const leg = useLeg(place, mode);
  const albumEntries = useAlbumEntries();
  const entry = findAlbumEntry(albumEntries, place);
  const placeId = entry?.placeId ?? place.id;

  function openPlaceRoute(routeName) {
    onDismiss();
    navigation.navigate(routeName, { placeId });
  }

  function goToPlace() {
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
      title={entry ? getPlaceName(entry) : getUndiscoveredTitle(place.category)}
      subtitle={leg && formatLegAway(leg, units)}
      onDismiss={onDismiss}
    >
      {entry ? (
        <DiscoveredContent entry={entry} onOpenStory={() => openPlaceRoute('PlaceDetail')} />
      ) : (
        <UndiscoveredContent
          place={place}
          leg={leg}
          isIdle={isIdle}
          mode={mode}
          onModeChange={setSelectedMode}
          onGoThere={goToPlace}
        />
      )}
      <ReportedNotice placeId={placeId} />
      <Touchable onPress={() => openPlaceRoute('ReportPlace')} style={styles.reportLink}>
        <Text variant="label" color="muted">
          {t('Report a problem')}
        </Text>
      </Touchable>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  multiplier: { alignSelf: 'flex-start' },
  reportLink: {
    minHeight: TOUCH,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -space.tight,
    paddingHorizontal: space.pad,
  },
});
