import { useCityProgress } from '../../services/hooks/useCityProgress.js';
import { formatDiscoveredPercent } from '../../ui/CityProgress.js';
import { MapPill } from '../../ui/map/MapPill.js';
import { useSheet } from '../../ui/useSheet.js';
import { CitySheet } from './CitySheet.js';

export function CityProgressButton() {
  const progress = useCityProgress();
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  if (!progress) return null;

  const title = `${formatDiscoveredPercent(progress)} of ${progress.city.name}`;
  return (
    <>
      <MapPill icon="donut-large" title={title} label={`${title} discovered`} onPress={openSheet} />
      {isSheetOpen && <CitySheet progress={progress} onDismiss={closeSheet} />}
    </>
  );
}
