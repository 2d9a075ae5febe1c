import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { distanceM } from '../../functions/game/geo.js';
import { formatBytes, formatError, formatPlaceCount } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useIsOnline, usePlaces, useServices, useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';
import { Notice } from '../../ui/Notice.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';

function RemoveCityDialog({ city, onDismiss }) {
  const { places } = useServices();
  const isOnline = useIsOnline();
  const removal = useMutation({
    mutationFn: () => places.evictCity(city.id),
    onSuccess: onDismiss,
  });

  return (
    <DestructiveDialog
      title={t('Remove {city}?', { city: getPlaceName(city) })}
      text={t('Its places will need a connection again. Your discoveries and points stay.')}
      confirmTitle={t('Remove city')}
      mutation={removal}
      dismissTitle={t('Keep it')}
      onDismiss={onDismiss}
    >
      {!isOnline && (
        <Notice
          tone="caution"
          text={t('You’re offline, so you can’t discover anything there until you reconnect.')}
        />
      )}
    </DestructiveDialog>
  );
}

export function CityCard({ city, position, onShowOnMap }) {
  const { places } = useServices();
  const units = useUnits();
  const cachedFraction = usePlaces((state) => state.cachedFractions[city.id] ?? 0);
  const download = useMutation({ mutationFn: () => places.downloadCity(city.id) });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isSaved = cachedFraction === 1;

  const placeCount = Object.values(city.counts).reduce((sum, count) => sum + count, 0);
  const details = [formatPlaceCount(placeCount), formatBytes(city.bytes)];
  if (position)
    details.push(
      t('{distance} from the centre', {
        distance: units.formatApproximateDistance(distanceM(position, city.centre)),
      }),
    );

  return (
    <Card>
      <Row isSpread isWrapping>
        <Text role="heading" aria-level={2} variant="section">
          {getPlaceName(city)}
        </Text>
        {isSaved && <Tag title={t('Saved on this phone')} icon="offline-pin" color="goText" />}
      </Row>
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
      {!isSaved && (
        <ProgressBar
          fraction={cachedFraction}
          label={t('Share of {city} saved', { city: getPlaceName(city) })}
        />
      )}
      {download.isError && !isSaved && (
        <Notice
          tone="danger"
          text={formatError(download.error, t('The city couldn’t be saved. Try again.'))}
        />
      )}
      <ButtonRow>
        <Button
          title={t('Show on map')}
          label={t('Show on map: {city}', { city: getPlaceName(city) })}
          variant="secondary"
          isCompact
          onPress={onShowOnMap}
        />
        {isSaved ? (
          <Button
            title={t('Remove')}
            label={t('Remove {city} from this phone', { city: getPlaceName(city) })}
            variant="secondary"
            isCompact
            onPress={() => setIsConfirmingRemoval(true)}
          />
        ) : (
          <Button
            title={t('Save this city')}
            label={t('Save this city: {city}', { city: getPlaceName(city) })}
            icon="download"
            isCompact
            isLoading={download.isPending}
            onPress={download.mutate}
          />
        )}
      </ButtonRow>
      {isConfirmingRemoval && (
        <RemoveCityDialog city={city} onDismiss={() => setIsConfirmingRemoval(false)} />
      )}
    </Card>
  );
}
