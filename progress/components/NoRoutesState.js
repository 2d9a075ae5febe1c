import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../ui/EmptyState.js';

export function NoRoutesState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="route"
      title="No routes yet"
      text="Every walk and ride you finish is kept here, with its map."
      actionTitle="Open the map"
      onAction={() => navigation.navigate('MapTab')}
    />
  );
}
