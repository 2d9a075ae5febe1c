import { useEffect } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n/index.js';
import { useAccount, useAlbumEntries, usePlaces } from '../../services/hooks/context.js';
import { useStory } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { useBlockTouchesOnMount } from '../../ui/DoubleTapGuard.js';
import { Screen } from '../../ui/Screen.js';
import { MissingEntryScreen } from '../components/MissingEntryScreen.js';
import { PhotoControls } from '../components/PhotoControls.js';
import { PlacePhoto } from '../components/PlacePhoto.js';
import { PlaceStory } from '../components/PlaceStory.js';
import { RevealHeading } from '../components/RevealHeading.js';
import { RevealStamp } from '../components/RevealStamp.js';
import { usePhoto } from '../hooks/usePhoto.js';

// A new Album route has no filter and starts at the top, where the newest stamp is.
const createAlbumResetParams = () => ({ state: { routes: [{ name: 'Album' }] } });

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

function Reveal({ entry, remainingCount, onNext, navigation }) {
  // Undefined once the server has refused the discovery.
  const albumEntry = useAlbumEntries()[entry.placeId];
  const storyQuery = useStory(entry);
  const marker = usePlaces(({ markers }) => markers.find(({ id }) => id === entry.placeId));
  const isQuiet = (marker ?? storyQuery.data)?.isQuiet;
  // The celebration must not start before it is known that the place is not quiet.
  if (isQuiet === undefined && storyQuery.isPending) return <Screen />;

  const hasNextEntry = remainingCount > 0;
  const exitTitle = isQuiet ? t('Continue') : t('Keep exploring');
  const continueButton = (
    <Button
      title={
        hasNextEntry
          ? t('Next discovery ({count, number} more)', { count: remainingCount })
          : exitTitle
      }
      variant={isQuiet ? 'secondary' : 'points'}
      onPress={hasNextEntry ? onNext : navigation.goBack}
    />
  );

  return (
    <Screen footer={continueButton}>
      <RevealStamp entry={entry} stamp={storyQuery.data?.stamp} isQuiet={isQuiet} />
      <RevealHeading entry={entry} isQuiet={isQuiet} />
      <PlaceStory entry={entry} />
      {albumEntry && <RevealPhoto entry={albumEntry} />}
      {albumEntry && !hasNextEntry && (
        <Button
          title={t('See it in your album')}
          icon="photo-library"
          variant="link"
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'AlbumTab', params: createAlbumResetParams() })
          }
        />
      )}
    </Screen>
  );
}

/** Shows the unseen discoveries in order, or the discovery `route.params.placeId` if there are none. */
export function RevealScreen({ navigation, route }) {
  const { discoveries } = useAccount();
  const unseenEntries = useStore(discoveries.store, (state) => state.unseenEntries);
  const albumEntries = useAlbumEntries();
  const entry = unseenEntries[0] ?? albumEntries[route.params?.placeId];
  const placeId = entry?.placeId;

  // Runs on unmount so that every way of leaving, including Android's back button, is covered.
  useEffect(() => () => discoveries.markRevealsSeen([placeId]), [discoveries, placeId]);

  useBlockTouchesOnMount();

  if (!entry) return <MissingEntryScreen />;
  return (
    <Reveal
      key={placeId}
      entry={entry}
      remainingCount={unseenEntries.length - 1}
      onNext={() => discoveries.markRevealsSeen([placeId])}
      navigation={navigation}
    />
  );
}
