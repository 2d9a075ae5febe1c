import { useMutation } from '@tanstack/react-query';

import { distanceM } from '../../functions/game/geo.js';
import { formatBytes, formatCount, formatError } from '../../i18n/format.js';
import { usePlaces, useServices, useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';

export function CityCard({ city, position, onShowOnMap }) {
  const { places } = useServices();
  const units = useUnits();
  const cachedFraction = usePlaces((state) => state.cachedFractions[city.id] ?? 0);
  const download = useMutation({ mutationFn: () => places.downloadCity(city.id) });
  const isSaved = cachedFraction === 1;

  const placeCount = Object.values(city.counts).reduce((sum, count) => sum + count, 0);
  const details = [formatCount(placeCount, 'place'), formatBytes(city.bytes)];
  if (position)
    details.push(`${units.formatDistance(distanceM(position, city.centre))} from the centre`);

  return (
    <Card>
      <Row isSpread isWrapping>
        <Text role="heading" aria-level={2} variant="section">
          {city.name}
        </Text>
        {isSaved && <Tag title="Saved on this phone" icon="offline-pin" color="goText" />}
      </Row>
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
      {!isSaved && <ProgressBar fraction={cachedFraction} label={`Share of ${city.name} saved`} />}
      {download.isError && !isSaved && (
        <Notice
          tone="danger"
          text={formatError(download.error, 'The city couldn’t be saved. Try again.')}
        />
      )}
      <ButtonRow>
        <Button
          title="Show on map"
          label={`Show on map: ${city.name}`}
          variant="secondary"
          isCompact
          onPress={onShowOnMap}
        />
        {isSaved ? (
          <Button
            title="Remove"
            label={`Remove ${city.name} from this phone`}
            variant="secondary"
            isCompact
            onPress={() => places.evictCity(city.id)}
          />
        ) : (
          <Button
            title="Save this city"
            label={`Save this city: ${city.name}`}
            icon="download"
            isCompact
            isLoading={download.isPending}
            onPress={download.mutate}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
