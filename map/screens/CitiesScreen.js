import { useState } from 'react';

import { distanceM } from '../../functions/game/geo.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useServices } from '../../services/hooks/context.js';
import { useCities } from '../../services/hooks/useCities.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { CityCard } from '../components/CityCard.js';

function CityList({ cities, onShowCity }) {
  const { locationTracker } = useServices();
  const [position] = useState(() => locationTracker.store.getState().position);
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="travel-explore"
        title={t('No cities yet')}
        text={t('Hidden places are on their way. Your walks and rides already earn points.')}
      />
    );
  }

  const compareByDistance = (a, b) => distanceM(a.centre, position) - distanceM(b.centre, position);
  const compareByName = (a, b) => getPlaceName(a).localeCompare(getPlaceName(b));
  return (
    <>
      <OfflineNotice text={t('You’re offline. Connect to save a city.')} />
      <Text color="muted">
        {t(
          'The places around you are saved as you go. Save a whole city before a trip to explore it with no signal.',
        )}
      </Text>
      {[...cities].sort(position ? compareByDistance : compareByName).map((city) => (
        <CityCard
          key={city.id}
          city={city}
          position={position}
          onShowOnMap={() => onShowCity(city)}
        />
      ))}
    </>
  );
}

export function CitiesScreen({ navigation }) {
  const citiesQuery = useCities();

  function showCity(city) {
    navigation.popTo('Tabs', {
      screen: 'MapTab',
      params: { screen: 'Map', params: { center: { ...city.centre } } },
    });
  }

  return (
    <Screen title={t('Cities')}>
      <QueryBoundary query={citiesQuery}>
        {(cities) => <CityList cities={cities} onShowCity={showCity} />}
      </QueryBoundary>
    </Screen>
  );
}
