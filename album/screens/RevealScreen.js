import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAlbumEntries } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { PlaceStory } from '../components/PlaceStory.js';
import { RevealEmblem } from '../components/RevealEmblem.js';
import { RevealHeading } from '../components/RevealHeading.js';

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

  if (!entry) {
    return (
      <Screen>
        <EmptyState
          icon="place"
          title="Not in your album"
          text="This discovery wasn’t confirmed. You can make it another time."
          actionTitle="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const footer =
    remainingCount > 0 ? (
      <Button
        title={`Next discovery (${remainingCount} more)`}
        variant="points"
        onPress={() => discoveries.markRevealsSeen([placeId])}
      />
    ) : (
      <Button title="Keep exploring" variant="points" onPress={navigation.goBack} />
    );

  return (
    <Screen key={placeId} footer={footer}>
      <RevealEmblem category={entry.category} />
      <RevealHeading entry={entry} />
      <PlaceStory entry={entry} />
    </Screen>
  );
}
