import { useState } from 'react';

import { cityAt } from '../../functions/game/points.js';
import { formatCollectionProgress, formatCollectionTitle } from '../../i18n/collections.js';
import { formatDate, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { getPlaceName } from '../../i18n/places.js';
import { useAlbumEntries, usePlaces, useUnits } from '../../services/hooks/context.js';
import { useStory } from '../../services/hooks/serverData.js';
import { Chip } from '../../ui/Chip.js';
import { colors, modes } from '../../ui/theme.js';
import { MissingEntryScreen } from '../components/MissingEntryScreen.js';
import { usePhoto, usePhotoUri } from '../hooks/usePhoto.js';
import { PostcardPreview } from '../postcard/PostcardPreview.js';

/** Appends the name of the city of the album `entry`, if there is one, to `text`. */
function useCaption(text, entry) {
  const city = usePlaces(({ cities }) => entry && cityAt(cities ?? [], entry));
  return city ? `${text} · ${getPlaceName(city)}` : text;
}

function useEntries(placeIds) {
  const albumEntries = useAlbumEntries();
  return placeIds.map((placeId) => albumEntries[placeId]).filter(Boolean);
}

function PlacePostcard({ entry }) {
  const [showsPhoto, setShowsPhoto] = useState(true);
  const photoUri = usePhotoUri(usePhoto(entry), 'full').data;
  const story = useStory(entry).data;
  const findNumber = Object.values(useAlbumEntries()).filter(
    ({ discoveredAt }) => discoveredAt <= entry.discoveredAt,
  ).length;
  const figures = [{ label: t('Visited'), value: formatDate(entry.discoveredAt) }];
  if (story && !story.isQuiet)
    figures.push({ label: t('In my album'), value: t('No. {findNumber, number}', { findNumber }) });

  return (
    <PostcardPreview
      entries={[entry]}
      caption={useCaption(formatCategory(entry.category), entry)}
      title={getPlaceName(entry)}
      figures={figures}
      photoUri={showsPhoto ? photoUri : null}
    >
      {photoUri && (
        <Chip
          title={t('Use my photo')}
          icon={showsPhoto ? 'check' : 'photo'}
          iconColor={colors.muted}
          isSelected={showsPhoto}
          onPress={() => setShowsPhoto(!showsPhoto)}
        />
      )}
    </PostcardPreview>
  );
}

export function PlacePostcardScreen({ route }) {
  const entry = useAlbumEntries()[route.params.placeId];
  return entry ? <PlacePostcard entry={entry} /> : <MissingEntryScreen />;
}

/** `route.params.collection` is an item of useCollections. */
export function CollectionPostcardScreen({ route }) {
  const { collection } = route.params;
  const entries = collection.slots.flatMap(({ entry }) => entry ?? []);
  return (
    <PostcardPreview
      entries={entries}
      caption={useCaption(t('Collection'), entries[0])}
      title={formatCollectionTitle(collection.theme)}
      figures={[{ label: t('Stamps collected'), value: formatCollectionProgress(collection) }]}
    />
  );
}

export function OutingPostcardScreen({ route }) {
  const { mode, startedAt, validKm, points, cobbleCount, placeIds } = route.params;
  const entries = useEntries(placeIds);
  const distance = useUnits().getDistanceStat(validKm * 1000);
  const figures = [
    { label: t('Distance'), value: `${distance.value} ${distance.unit}` },
    cobbleCount > 0 && { label: t('New cobbles'), value: formatNumber(cobbleCount) },
    { label: t('Points'), value: formatNumber(points) },
  ];
  return (
    <PostcardPreview
      entries={entries}
      icon={modes[mode].icon}
      caption={useCaption(formatDate(startedAt), entries[0])}
      title={
        entries.length > 0
          ? t('{count, plural, one {One place found} other {# places found}}', {
              count: entries.length,
            })
          : t('{mode, select, bike {Out for a ride} other {Out for a walk}}', { mode })
      }
      figures={figures.filter(Boolean)}
    />
  );
}
