import { formatCollectionProgress } from '../../i18n/collections.js';
import { t } from '../../i18n/index.js';
import { Tag } from '../../ui/Tag.js';

export function CollectionStatus({ collection }) {
  return collection.isComplete ? (
    <Tag title={t('Complete')} icon="workspace-premium" color="goText" />
  ) : (
    <Tag
      title={formatCollectionProgress(collection)}
      color={collection.foundCount > 0 ? 'link' : 'muted'}
    />
  );
}
