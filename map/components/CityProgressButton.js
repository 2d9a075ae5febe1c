import { formatCobbleCount } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useCobbleCount } from '../../services/hooks/ground.js';
import { useCityProgress } from '../../services/hooks/useCityProgress.js';
import { useEnclosingCity } from '../../services/hooks/useCurrentCity.js';
import { formatDiscoveredPercent } from '../../ui/CityProgress.js';
import { MapPill } from '../../ui/map/MapPill.js';
import { useSheet } from '../../ui/useSheet.js';
import { CitySheet } from './CitySheet.js';

export function CityProgressButton() {
  const progress = useCityProgress();
  const isInCity = Boolean(useEnclosingCity());
  const cobbleCount = useCobbleCount();
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  if (!progress) return null;

  const percent = formatDiscoveredPercent(progress);
  const city = getPlaceName(progress.city);
  return (
    <>
      {isInCity || cobbleCount === 0 ? (
        <MapPill
          icon="donut-large"
          title={t('{percent} of {city}', { percent, city })}
          label={t('{percent} of {city} discovered', { percent, city })}
          onPress={openSheet}
        />
      ) : (
        <MapPill icon="hive" title={formatCobbleCount(cobbleCount)} onPress={openSheet} />
      )}
      {isSheetOpen && <CitySheet progress={progress} onDismiss={closeSheet} />}
    </>
  );
}
