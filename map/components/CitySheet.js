import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatCobbleCount } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import { usePlaces, useSetting } from '../../services/hooks/context.js';
import { useCobbleCount } from '../../services/hooks/ground.js';
import { useAllRouteLines } from '../../services/hooks/useAllRouteLines.js';
import { CityProgress } from '../../ui/CityProgress.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { SettingSwitchRow } from '../../ui/SettingSwitchRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';

function getRoutesSubtitle(isEnabled, { data: lines, error }) {
  if (!isEnabled || error) return t('See where you’ve been');
  if (!lines) return t('Loading your routes…');
  return lines.length > 0 ? t('Shown on the map') : t('No routes yet');
}

function AllRoutesSwitch() {
  const isEnabled = useSetting('showAllRoutes');
  const query = useAllRouteLines(isEnabled);
  return (
    <>
      <SettingSwitchRow
        settingName="showAllRoutes"
        icon="route"
        title={t('Show my routes')}
        subtitle={getRoutesSubtitle(isEnabled, query)}
      />
      {isEnabled && query.error && (
        <Notice
          tone="offline"
          text={t('Your routes couldn’t be loaded.')}
          actionTitle={t('Try again')}
          onPress={query.refetch}
        />
      )}
    </>
  );
}

/** `progress` is the result of useCityProgress. */
export function CitySheet({ progress, onDismiss }) {
  const navigation = useNavigation();
  const cobbleCount = useCobbleCount();
  const isSaved = usePlaces((state) => state.cachedFractions[progress.city.id] === 1);

  function openCities() {
    onDismiss();
    navigation.navigate('Cities');
  }

  return (
    <Sheet title={t('Your city')} onDismiss={onDismiss}>
      <CityProgress progress={progress} />
      <View>
        <SettingSwitchRow
          settingName="showGround"
          icon="hive"
          title={t('Show my cobbles')}
          subtitle={formatCobbleCount(cobbleCount)}
        />
        <AllRoutesSwitch />
        <ListRow
          icon={isSaved ? 'offline-pin' : 'download'}
          iconColor={isSaved ? colors.goText : colors.link}
          title={t('Save this city')}
          subtitle={isSaved ? t('Already on this phone') : t('Explore with no signal')}
          onPress={openCities}
        />
      </View>
    </Sheet>
  );
}
