import { useMemo } from 'react';

import { decodeLine } from '../../functions/game/lines.js';
import { MAX_PLACE_MARKERS } from '../../ui/map/clusters.js';
import { groupByVerdict, groupGaps } from '../verdicts.js';

const addVertices = (stretch) => ({ ...stretch, vertices: decodeLine(stretch.line) });

/** The drawable parts of an activity. `positions` is empty when it has no track. */
export function useDecodedRoute({ stretches, gaps, lines }) {
  const { decodedStretches, decodedGaps, ...parts } = useMemo(() => {
    const decoded = stretches.map(addVertices);
    return {
      decodedStretches: decoded,
      decodedGaps: gaps?.map(addVertices),
      positions: decoded.flatMap(({ vertices }) => vertices),
      discoveries: lines.filter(({ kind }) => kind === 'discovery').slice(0, MAX_PLACE_MARKERS),
    };
  }, [stretches, gaps, lines]);
  // Not memoized, because the groups hold translated text.
  return { ...parts, groups: groupByVerdict(decodedStretches), gapGroups: groupGaps(decodedGaps) };
}
