import { useNavigation } from '@react-navigation/native';

import { formatCollectionProgress, formatCollectionTitle } from '../../i18n/collections.js';
import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { usePlaceCollections } from '../hooks/usePlaceCollections.js';

/** Links to the collections that contain the album `entry`. */
export function PlaceCollections({ entry }) {
  const navigation = useNavigation();
  const collections = usePlaceCollections(entry);
  if (collections.length === 0) return null;
  return (
    <Card title={t('Collections')} isList>
      {collections.map((collection) => (
        <ListRow
          key={collection.id}
          icon={collection.isComplete ? 'workspace-premium' : 'collections-bookmark'}
          title={formatCollectionTitle(collection.theme)}
          subtitle={formatCollectionProgress(collection)}
          onPress={() =>
            navigation.push('Collection', {
              cityId: collection.cityId,
              collectionId: collection.id,
            })
          }
        />
      ))}
    </Card>
  );
}
