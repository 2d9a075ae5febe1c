import { useMutation, useQueries } from '@tanstack/react-query';
import base64 from 'base64-js';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { listFacts } from '../../i18n/facts/index.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { logErrorAs } from '../../services/diagnostics/log.js';
import { useAccount, useDrivers, useUnits } from '../../services/hooks/context.js';
import { getStoryQuery } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { Postcard } from './Postcard.js';
import { MAX_STAMP_COUNT } from './PostcardArt.js';
import { removePngMetadata } from './removePngMetadata.js';

const MAX_WIDTH = 400;

/** The `stamps` of the album `entries`, one `fact` about them, and the `credit` for both. */
function usePlaceContent(entries, title) {
  const { discoveries } = useAccount();
  const units = useUnits();
  const shownEntries = entries.slice(0, MAX_STAMP_COUNT);
  const places = useQueries({
    queries: shownEntries.map((entry) => getStoryQuery(discoveries, entry)),
  })
    .map(({ data }, index) => ({ ...data, ...shownEntries[index] }))
    // A quiet place appears only on its own postcard, which shows no points.
    .filter((place) => !place.isQuiet || getPlaceName(place) === title);

  // The shortest fact leaves the most room for the stamps.
  const [shortest] = places
    .flatMap((place) =>
      listFacts(place, units)
        .slice(0, 1)
        .map(({ text }) => ({ place, text })),
    )
    .sort((a, b) => a.text.length - b.text.length);
  const name = shortest && getPlaceName(shortest.place);
  const { source, licence } = shortest?.place ?? {};
  const credits = [places.length > 0 && t('© OpenStreetMap contributors'), source, licence];
  return {
    stamps: places.map(({ placeId, category, stamp, isQuiet }) => ({
      placeId,
      category,
      stamp,
      isQuiet,
    })),
    fact: shortest && (name === title ? shortest.text : `${name}: ${shortest.text}`),
    credit: credits.filter(Boolean).join(' · '),
  };
}

/** A screen that shows the Postcard of the album `entries` and `content`, and shares it. */
export function PostcardPreview({ entries, children, ...content }) {
  const { viewCapture, sharing } = useDrivers();
  const width = Math.min(useWindowDimensions().width - 2 * space.pad, MAX_WIDTH);
  const placeContent = usePlaceContent(entries, content.title);
  const postcardRef = useRef(null);

  async function sharePostcard() {
    const png = base64.toByteArray(await viewCapture.capturePng(postcardRef.current));
    const bytes = removePngMetadata(png);
    await sharing.shareFile({ fileName: 'cobblehop-postcard.png', mimeType: 'image/png', bytes });
  }
  const share = useMutation({ mutationFn: sharePostcard, onError: logErrorAs('postcard-failed') });

  const footer = (
    <>
      <Notice
        tone="danger"
        text={share.error && t('The postcard couldn’t be shared. Try again.')}
      />
      <Button
        title={t('Share this postcard')}
        icon="ios-share"
        isLoading={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
  return (
    <Screen title={t('Postcard')} footer={footer} contentStyle={styles.content}>
      <Postcard ref={postcardRef} width={width} {...placeContent} {...content} />
      {children}
      <Text variant="caption" color="muted" isCentered>
        {t('Only this picture is shared: no route, start or end, and no hidden data.')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
