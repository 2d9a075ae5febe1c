import { ADJACENT_ACTIVITY_MS } from '../game/movement/arrivalGate.js';
import { DAY_MS, MAX_UPLOAD_AGE_MS } from '../game/rules.js';
import { ownedRef } from '../platform/paths.js';

// The time that scored activities cover is kept apart from their tracks, in a document for each UTC
// day, until nothing could be uploaded for that day any more. So is each activity's neighbor record.

const MOST_SPANS = 100;
const MAX_NEIGHBORS = 2000;

/** The runs of recording between pauses. Past MOST_SPANS, the last one takes in the rest. */
export function spansOf(fixes) {
  const spans = [];
  fixes.forEach(({ t, segment }, i) => {
    if (segment !== fixes[i - 1]?.segment && spans.length < MOST_SPANS) spans.push({ from: t });
    spans.at(-1).to = t;
  });
  return spans;
}

/** No activity lasts longer than a day, so these times give all the days that it or a neighbor touches. */
export function coverageRefs(call, { startedAt, endedAt }) {
  const times = [
    startedAt - ADJACENT_ACTIVITY_MS,
    startedAt,
    endedAt,
    endedAt + ADJACENT_ACTIVITY_MS,
  ];
  const days = new Set(times.map((t) => String(Math.floor(t / DAY_MS))));
  return [...days].map((day) => ownedRef(call, 'coverage', day));
}

function merged(spans) {
  const result = [];
  for (const { from, to } of spans.toSorted((a, b) => a.from - b.from)) {
    const last = result.at(-1);
    if (last?.to >= from) last.to = Math.max(last.to, to);
    else result.push({ from, to });
  }
  return result;
}

/** The judged fixes, with nothing earned or discovered in time that is already covered. */
export function withoutCovered(fixes, docs) {
  const spans = merged(docs.flatMap((doc) => doc?.spans ?? []));
  let next = 0;
  return fixes.map((fix, i) => {
    const stepFrom = fixes[i - 1]?.segment === fix.segment ? fixes[i - 1].t : fix.t;
    while (spans[next]?.to <= stepFrom) next += 1;
    if (!(spans[next]?.from < fix.t)) return fix;
    return { ...fix, verdict: 'overlap', overlapM: fix.countedM, countedM: 0, present: false };
  });
}

export function cover(tx, refs, docs, spans, neighbor) {
  refs.forEach((ref, i) =>
    tx.set(ref, {
      spans: merged([...(docs[i]?.spans ?? []), ...spans]),
      activities: [...(docs[i]?.activities ?? []), neighbor].slice(-MAX_NEIGHBORS),
      purgeAt: new Date((Number(ref.id) + 4) * DAY_MS + MAX_UPLOAD_AGE_MS),
    }),
  );
}
