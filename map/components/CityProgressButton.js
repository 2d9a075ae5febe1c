import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useCityProgress } from '../../services/hooks/useCityProgress.js';
import { formatDiscoveredPercent } from '../../ui/CityProgress.js';
import { MapPill } from '../../ui/map/MapPill.js';
import { useSheet } from '../../ui/useSheet.js';
import { CitySheet } from './CitySheet.js';

export function CityProgressButton() {
  const progress = useCityProgress();
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  if (!progress) return null;

  const percent = formatDiscoveredPercent(progress);
  const city = getPlaceName(progress.city);
  return (
    <>
      <MapPill
        icon="donut-large"
        title={t('{percent} of {city}', { percent, city })}
        label={t('{percent} of {city} discovered', { percent, city })}
        onPress={openSheet}
      />
      {isSheetOpen && <CitySheet progress={progress} onDismiss={closeSheet} />}
    </>
  );
}
