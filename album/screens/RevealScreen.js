import { t } from '../../i18n/index.js';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard.js';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAlbumEntries } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Screen } from '../../ui/Screen.js';
import { MissingEntryScreen } from '../components/MissingEntryScreen.js';
import { PhotoControls } from '../components/PhotoControls.js';
import { PlacePhoto } from '../components/PlacePhoto.js';
import { PlaceStory } from '../components/PlaceStory.js';
import { RevealEmblem } from '../components/RevealEmblem.js';
import { RevealHeading } from '../components/RevealHeading.js';
import { usePhoto } from '../hooks/usePhoto.js';

function RevealPhoto({ entry }) {
  const photo = usePhoto(entry);
  return (
    <>
      {photo && <PlacePhoto entry={entry} photo={photo} />}
      <PhotoControls
        placeId={entry.placeId}
        hasPhoto={Boolean(photo)}
        addButtonVariant="secondary"
      />
    </>
  );
}

/** Shows the unseen discoveries in order, or the discovery `route.params.placeId` if there are none. */
export function RevealScreen({ navigation, route }) {
  const { discoveries, drivers } = useAccount();
  const unseenEntries = useStore(discoveries.store, (state) => state.unseenEntries);
  const albumEntries = useAlbumEntries();
  const entry = unseenEntries[0] ?? albumEntries[route.params?.placeId];
  const placeId = entry?.placeId;
  const remainingCount = unseenEntries.length - 1;

  useEffect(() => {
    if (placeId) drivers.haptics.playFeedback('success');
  }, [placeId, drivers]);

  // Runs on unmount so that every way of leaving, including Android's back button, is covered.
  useEffect(() => () => discoveries.markRevealsSeen([placeId]), [discoveries, placeId]);

  if (!entry) return <MissingEntryScreen />;

  // Undefined once the server has refused the discovery.
  const albumEntry = albumEntries[placeId];
  const hasNextEntry = remainingCount > 0;
  const continueButton = hasNextEntry ? (
    <Button
      title={t('Next discovery ({count, number} more)', { count: remainingCount })}
      variant="points"
      onPress={() => discoveries.markRevealsSeen([placeId])}
    />
  ) : (
    <Button title={t('Keep exploring')} variant="points" onPress={navigation.goBack} />
  );

  return (
    <Screen key={placeId} footer={<DoubleTapGuard>{continueButton}</DoubleTapGuard>}>
      <RevealEmblem category={entry.category} />
      <RevealHeading entry={entry} />
      {albumEntry && <RevealPhoto entry={albumEntry} />}
      <PlaceStory entry={entry} />
      {albumEntry && !hasNextEntry && (
        <Button
          title={t('See it in your album')}
          icon="photo-library"
          variant="link"
          onPress={() => navigation.popTo('Tabs', { screen: 'AlbumTab' })}
        />
      )}
    </Screen>
  );
}
