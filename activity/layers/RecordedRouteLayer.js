import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useViewport } from '../../ui/map/BaseMap.js';
import { pins } from '../../ui/map/markerImages.js';
import { selectSpacedPlaces } from '../../ui/map/overlap.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';
import { GapMarkers } from './GapMarkers.js';

// Leaves more of the route between two markers than a marker covers.
const MARKER_GAP_PT = 80;

/**
 * A route from useDecodedRoute, coloured by verdict, with its discoveries.
 * They are all dots without `onPlacePress`, and otherwise markers where there is room.
 */
export function RecordedRouteLayer({
  decodedRoute: { groups, gapGroups, positions, discoveries },
  onPlacePress,
}) {
  const { Marker, Polylines } = useDrivers().map;
  const viewport = useViewport();
  const spacedPlaces =
    viewport && onPlacePress ? selectSpacedPlaces(discoveries, viewport, MARKER_GAP_PT) : new Set();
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
      <GapMarkers gapGroups={gapGroups} />
      {discoveries.map((discovery) => (
        <PlaceMarker
          key={discovery.placeId}
          place={discovery}
          state="found"
          isDot={!spacedPlaces.has(discovery)}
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
