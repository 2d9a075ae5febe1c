import { useDrivers } from '../../services/hooks/context.js';
import { pins } from '../../ui/map/markerImages.js';

const MAX_MARKERS = 30;
const MIN_MARKER_SPACING_M = 40;

/** Marks where the recording stopped and where it went on. No line joins them: that way is unknown. */
export function GapMarkers({ gapGroups }) {
  const { Marker } = useDrivers().map;
  const listPositions = ({ metres, vertices }) =>
    metres < MIN_MARKER_SPACING_M ? vertices.slice(0, 1) : vertices;
  return gapGroups
    .flatMap(({ title, stretches }) =>
      stretches.flatMap(listPositions).map((position) => ({ title, position })),
    )
    .slice(0, MAX_MARKERS)
    .map(({ title, position }, index) => (
      <Marker key={index} position={position} image={pins.gap} label={title} zIndex={4} />
    ));
}
