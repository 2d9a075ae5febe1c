import { MapNotice } from '../../ui/map/MapNotice.js';
import { MultiplierBanner } from '../../ui/MultiplierBanner.js';
import { useMapNotice } from '../hooks/useMapNotice.js';

export function MapNotices() {
  const notice = useMapNotice();
  return (
    <>
      <MultiplierBanner />
      {notice && <MapNotice {...notice} />}
    </>
  );
}
