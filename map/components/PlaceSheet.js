import { useNavigation } from '@react-navigation/native';

import { distanceToPlace, idsOf } from '../../functions/game/reach.js';
import { DISCOVERY_POINTS, DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { useAlbumEntries, usePosition, useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { formatDate } from '../../ui/format.js';
import { CategoryIcon } from '../../ui/IconTile.js';
import { getUndiscoveredTitle } from '../../ui/map/PlaceMarker.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';

export function PlaceSheet({ place, onDismiss }) {
  const navigation = useNavigation();
  const units = useUnits();
  const position = usePosition();
  const albumEntries = useAlbumEntries();
  const entry = idsOf(place)
    .map((id) => albumEntries[id])
    .find(Boolean);

  function openPlaceDetail() {
    onDismiss();
    navigation.navigate('PlaceDetail', { placeId: entry.placeId });
  }

  return (
    <Sheet
      leading={<CategoryIcon category={place.category} isDiscovered={Boolean(entry)} size={48} />}
      title={entry ? entry.name : getUndiscoveredTitle(place.category)}
      subtitle={position && `${units.formatDistance(distanceToPlace(place, position))} away`}
      onDismiss={onDismiss}
    >
      {entry ? (
        <>
          <Text color="muted">
            {entry.isPending
              ? 'Awaiting confirmation.'
              : `You discovered it on ${formatDate(entry.discoveredAt)}.`}
          </Text>
          <Button title="Read its story" icon="auto-stories" onPress={openPlaceDetail} />
        </>
      ) : (
        <Text color="muted">
          Get within {units.formatDistance(DISCOVERY_RADIUS_M)} on a walk or ride to reveal its name
          and story, and earn {DISCOVERY_POINTS} points.
        </Text>
      )}
    </Sheet>
  );
}
