import { Image, StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { usePhotoUri } from '../hooks/usePhoto.js';

/** Shows `route.params.photo` uncropped. */
export function PhotoScreen({ route }) {
  const { photo, placeName } = route.params;
  const uriQuery = usePhotoUri(photo, 'full');
  return (
    <Screen title={placeName} isScrollable={false}>
      <QueryBoundary
        query={uriQuery}
        offlineText={t('The full photo will load when you’re back online.')}
      >
        {(uri) => (
          <Image
            accessible
            role="img"
            aria-label={t('Your photo of {name}', { name: placeName })}
            source={{ uri }}
            resizeMode="contain"
            style={styles.photo}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
