import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { pins } from '../../ui/map/markerImages.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';

/** A route from useDecodedRoute, coloured by verdict, with its discoveries. */
export function RecordedRouteLayer({
  decodedRoute: { groups, positions, discoveries },
  onPlacePress,
}) {
  const { Marker, Polylines } = useDrivers().map;
  return (
    <>
      {groups.map(({ verdict, stretches, color, isDashed }) => (
        <Polylines
          key={verdict}
          lines={stretches.map(({ vertices }) => vertices)}
          color={color}
          width={4}
          isDashed={isDashed}
        />
      ))}
      {discoveries.map((discovery) => (
        <PlaceMarker
          key={discovery.placeId}
          place={discovery}
          state="found"
          onPress={onPlacePress}
        />
      ))}
      <Marker
        position={positions[0]}
        image={pins.start}
        label={t('Start', { context: 'of a route' })}
        zIndex={5}
      />
      <Marker position={positions.at(-1)} image={pins.finish} label={t('End')} zIndex={6} />
    </>
  );
}
