import { useState } from 'react';

import { formatGroundCounts, formatGroundShare } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ProgressRow } from '../../ui/ProgressRow.js';
import { colors } from '../../ui/theme.js';

const PREVIEW_COUNT = 8;

/** `districts` are from computeGroundShares. */
export function DistrictsCard({ districts }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDistricts = isExpanded ? districts : districts.slice(0, PREVIEW_COUNT);
  return (
    <Card title={t('Districts')}>
      {visibleDistricts.map((district) => (
        <ProgressRow
          key={district.name}
          color={district.fraction === 1 ? colors.goText : colors.ground}
          title={getPlaceName(district)}
          fraction={district.fraction}
          detail={formatGroundCounts(district)}
          figure={formatGroundShare(district)}
        />
      ))}
      {visibleDistricts.length < districts.length && (
        <Button title={t('See all')} variant="link" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
