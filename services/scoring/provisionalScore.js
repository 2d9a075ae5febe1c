import { priceDistance } from '../../functions/game/distanceScore.js';
import { buildPointLines } from '../../functions/game/pointLines.js';

/** Prices distance `parts` and the activity's discoveries with the server's rules. */
function computeScore(discoveries, { id, mode, parts, goalDates = [] }) {
  const distance = priceDistance(mode, parts, () => 0);
  const lines = buildPointLines(distance, discoveries.listForActivity(id), goalDates);
  return { lines, points: lines.reduce((sum, line) => sum + line.points, 0) };
}

/** The points of the activity that is being recorded, or 0 when there is none. */
export function getProvisionalPoints({ recorder, discoveries }) {
  const { status, id, mode, validM, multiplierBonusM } = recorder.store.getState();
  if (status === 'idle') return 0;
  // The recorder keeps one bonus total for all factors, which equals that distance at factor 2.
  const bonusM = Math.round(multiplierBonusM);
  const parts = [
    { factor: 2, metres: bonusM },
    { factor: 1, metres: validM - bonusM },
  ];
  return computeScore(discoveries, { id, mode, parts }).points;
}

/** Scores a queued activity on the device, in the shape of the server's activity document. */
export async function buildProvisionalActivity({ waitingActivities, discoveries, days }, item) {
  const { id, payload } = item;
  const { mode, startedAt, goalKm } = payload;
  const goalDates = await days.listGoalDates(id);
  const { totalM, validM, endedAt, parts, stretches, gaps } =
    await waitingActivities.loadJudgement(item);

  return {
    id,
    mode,
    state: 'uploading',
    startedAt,
    goalKm,
    durationMs: payload.durationMs ?? endedAt - startedAt,
    distanceKm: totalM / 1000,
    validKm: validM / 1000,
    ...computeScore(discoveries, { id, mode, parts, goalDates }),
    stretches,
    gaps,
    takenBack: [],
    newBadges: [],
  };
}
