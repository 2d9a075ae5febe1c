import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useIsOnline } from '../../services/hooks/context.js';
import { Notice } from '../../ui/Notice.js';
import { Spinner } from '../../ui/Spinner.js';
import { Tag } from '../../ui/Tag.js';
import { colors, radius, space } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { usePhotoUri } from '../hooks/usePhoto.js';

function LoadFailureNotice({ onRetry }) {
  const isOnline = useIsOnline();
  return isOnline ? (
    <Notice
      tone="caution"
      text={t('Your photo didn’t load.')}
      actionTitle={t('Try again')}
      onPress={onRetry}
    />
  ) : (
    <Notice tone="offline" text={t('Your photo will load when you’re back online.')} />
  );
}

/** The user's `photo` of the album `entry`. Shows the thumbnail until the full size has loaded. */
export function PlacePhoto({ entry, photo }) {
  const navigation = useNavigation();
  const thumbnailQuery = usePhotoUri(photo, 'thumbnail');
  const fullQuery = usePhotoUri(photo, 'full');
  const uri = fullQuery.data ?? thumbnailQuery.data;

  if (!uri && fullQuery.isError) return <LoadFailureNotice onRetry={fullQuery.refetch} />;
  if (!uri) {
    return (
      <View style={styles.frame}>
        <Spinner size="large" label={t('Loading your photo')} />
      </View>
    );
  }
  return (
    <View>
      <Touchable
        label={t('View your photo of {name}', { name: getPlaceName(entry) })}
        onPress={() => navigation.navigate('Photo', { photo, placeName: getPlaceName(entry) })}
        style={styles.frame}
      >
        <Image aria-hidden source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      </Touchable>
      {photo.isUnsent && (
        <Tag
          title={t('Waiting to upload')}
          icon="cloud-upload"
          color="text"
          style={styles.status}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  status: {
    position: 'absolute',
    pointerEvents: 'none',
    left: space.gap,
    bottom: space.gap,
    backgroundColor: colors.scrim,
  },
});
