import { StyleSheet, View } from 'react-native';

import { formatCollectionProgress, formatCollectionTitle } from '../../i18n/collections.js';
import { formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useAlbumEntries, useUploadQueue } from '../../services/hooks/context.js';
import { FittedText } from '../../ui/FittedText.js';
import { Notice } from '../../ui/Notice.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { usePlaceCollections } from '../hooks/usePlaceCollections.js';

function DiscoveryStatus({ placeId, isQuiet }) {
  const albumEntry = useAlbumEntries()[placeId];
  const refusalReason = useUploadQueue(
    ({ items }) =>
      items.find((item) => item.kind === 'discovery' && item.payload.placeId === placeId)
        ?.refusalReason,
  );

  if (!albumEntry) {
    const explanation = refusalReason ? formatRefusal(refusalReason) : t('Your summary says why.');
    return (
      <Notice
        tone="caution"
        text={t('This discovery wasn’t confirmed. {explanation}', { explanation })}
        style={styles.notice}
      />
    );
  }
  if (albumEntry.isPending) return <Tag title={t('Awaiting confirmation')} icon="schedule" />;
  if (isQuiet) {
    return (
      <Text variant="caption" color="muted">
        {t('{points, plural, one {# point added} other {# points added}}', {
          points: albumEntry.points,
        })}
      </Text>
    );
  }
  return <Text variant="figure" color="points">{`+${formatPoints(albumEntry.points)}`}</Text>;
}

export function RevealHeading({ entry, isQuiet }) {
  const collections = usePlaceCollections(entry);
  return (
    <View style={styles.heading}>
      <Text variant="label" color={isQuiet ? 'muted' : 'points'} isCentered>
        {isQuiet
          ? t('A place of remembrance')
          : t(
              'You discovered {category, select, castle {a castle} palace {a palace} museum {a museum} park {a park} viewpoint {a viewpoint} hidden {a hidden corner} other {a place}}',
              { category: entry.category },
            )}
      </Text>
      <FittedText role="heading" variant="display" isCentered>
        {getPlaceName(entry)}
      </FittedText>
      <View aria-live="polite" style={styles.status}>
        <DiscoveryStatus placeId={entry.placeId} isQuiet={isQuiet} />
      </View>
      {collections.map((collection) => (
        <Tag
          key={collection.id}
          title={`${formatCollectionProgress(collection)} · ${formatCollectionTitle(collection.theme)}`}
          icon={collection.isComplete ? 'workspace-premium' : 'collections-bookmark'}
          color={collection.isComplete ? 'goText' : 'link'}
          style={styles.collection}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.tight, marginBottom: space.tight },
  collection: { alignSelf: 'center' },
  status: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  notice: { alignSelf: 'stretch' },
});
