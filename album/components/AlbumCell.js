import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { getPlaceName } from '../../i18n/places.js';
import { useLocale } from '../../i18n/useLocale.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { categories, colors, space } from '../../ui/theme.js';
import { usePhoto, usePhotoUri } from '../hooks/usePhoto.js';
import { CategoryArtwork } from './CategoryArtwork.js';

/** One discovery in the grid. Its thumbnail is loaded only while `isVisible`. */
export const AlbumCell = memo(function AlbumCell({ entry, isVisible, onPress }) {
  useLocale();
  const { category, isPending } = entry;
  const name = getPlaceName(entry);
  const { icon, color } = categories[category];
  const photo = usePhoto(entry);
  const { data: uri } = usePhotoUri(photo, 'thumbnail', { enabled: isVisible });
  const caption = isPending ? t('Awaiting confirmation') : formatDate(entry.discoveredAt);
  const labelParts = [name, caption, formatCategory(category), photo && t('with your photo')];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      style={styles.card}
    >
      <View aria-hidden style={styles.picture}>
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <CategoryArtwork category={category} iconSize={64} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Row gap={space.hair}>
          <Icon
            name={isPending ? 'schedule' : icon}
            size={14}
            color={isPending ? colors.muted : color}
          />
          <Text variant="caption" color="muted" style={styles.caption}>
            {caption}
          </Text>
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 5 / 4 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: space.hair, padding: space.gap },
  caption: { flex: 1 },
});
