import { useStampStory } from '../../services/hooks/album.js';
import { Stamp } from './Stamp.js';

/** The Stamp of the album `entry`. Its drawing is loaded only while `isVisible`. */
export function PlaceStamp({ entry, isVisible = true, ...props }) {
  const story = useStampStory(entry, { enabled: isVisible });
  return (
    <Stamp
      placeId={entry.placeId}
      category={entry.category}
      stamp={story?.stamp}
      isQuiet={story?.isQuiet}
      {...props}
    />
  );
}
