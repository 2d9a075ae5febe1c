import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { getPlaceName } from '../../i18n/places.js';
import { useLocale } from '../../i18n/useLocale.js';
import { PlaceStamp } from '../../ui/stamp/PlaceStamp.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { usePhoto, usePhotoUri } from '../hooks/usePhoto.js';

/** One discovery as a stamp of `width`. Its picture is loaded only while `isVisible`. */
export const AlbumCell = memo(function AlbumCell({ entry, width, isVisible = true, onPress }) {
  useLocale();
  const name = getPlaceName(entry);
  const photo = usePhoto(entry);
  const { data: photoUri } = usePhotoUri(photo, 'thumbnail', { enabled: isVisible });
  const caption = entry.isPending ? t('Awaiting confirmation') : formatDate(entry.discoveredAt);
  const labelParts = [name, caption, formatCategory(entry.category), photo && t('with your photo')];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      style={[styles.cell, { width }]}
    >
      <PlaceStamp
        entry={entry}
        width={width}
        title={name}
        photoUri={photoUri}
        isVisible={isVisible && !photo}
      />
      <Text variant="caption" color="muted" isCentered>
        {caption}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { gap: space.hair },
});
