import { useMemo } from 'react';

import { decodeLine } from '../../functions/game/lines.js';
import { MAX_PLACE_MARKERS } from '../../ui/map/clusters.js';
import { groupByVerdict } from '../verdicts.js';

/** The drawable parts of an activity. `positions` is empty when it has no track. */
export function useDecodedRoute({ stretches, lines }) {
  return useMemo(() => {
    const decodedStretches = stretches.map((stretch) => ({
      ...stretch,
      vertices: decodeLine(stretch.line),
    }));
    return {
      groups: groupByVerdict(decodedStretches),
      positions: decodedStretches.flatMap(({ vertices }) => vertices),
      discoveries: lines.filter(({ kind }) => kind === 'discovery').slice(0, MAX_PLACE_MARKERS),
    };
  }, [stretches, lines]);
}
