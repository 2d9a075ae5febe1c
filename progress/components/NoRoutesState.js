import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n/index.js';
import { EmptyState } from '../../ui/EmptyState.js';

export function NoRoutesState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="route"
      title={t('No routes yet')}
      text={t('Every walk and ride you finish is kept here, with its map.')}
      actionTitle={t('Open the map')}
      onAction={() => navigation.navigate('MapTab')}
    />
  );
}
