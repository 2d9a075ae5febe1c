import { StyleSheet, View } from 'react-native';

import { formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useAlbumEntries, useUploadQueue } from '../../services/hooks/context.js';
import { Notice } from '../../ui/Notice.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

function DiscoveryStatus({ placeId }) {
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
  return <Text variant="figure" color="points">{`+${formatPoints(albumEntry.points)}`}</Text>;
}

export function RevealHeading({ entry }) {
  return (
    <View style={styles.heading}>
      <Text variant="label" color="points" isCentered>
        {t(
          'You discovered {category, select, castle {a castle} palace {a palace} museum {a museum} park {a park} viewpoint {a viewpoint} hidden {a hidden corner} other {a place}}',
          { category: entry.category },
        )}
      </Text>
      <Text role="heading" variant="display" isCentered style={styles.name}>
        {getPlaceName(entry)}
      </Text>
      <View aria-live="polite" style={styles.status}>
        <DiscoveryStatus placeId={entry.placeId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.tight, marginBottom: space.tight },
  name: { alignSelf: 'stretch' },
  status: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  notice: { alignSelf: 'stretch' },
});
