import { createStore } from 'zustand/vanilla';

import { findCountedCobbles } from '../../functions/game/ground/grid.js';
import { judgeTrack } from '../../functions/game/movement.js';

// The live distance varies by less than this without any stretch being reclassified.
const RECLASSIFIED_M = 50;

/** `store.ids` lists the cobbles that the activity in progress has passed through. */
export function createLiveCobbles({ addCleanup }, { recorder }) {
  const store = createStore(() => ({ ids: [] }));
  // The activity's counted distance when each cobble was entered.
  const validMById = new Map();
  let recoveredActivityId = recorder.store.getState().id;
  let previousFix = null;

  function updateCobbles(fixes, enteredAtM) {
    const { validM } = recorder.store.getState();
    const revokedIds = store
      .getState()
      .ids.filter((id) => validMById.get(id) > validM + RECLASSIFIED_M);
    for (const id of revokedIds) validMById.delete(id);
    const addedIds = [...findCountedCobbles(fixes).keys()].filter((id) => !validMById.has(id));
    for (const id of addedIds) validMById.set(id, enteredAtM ?? validM);
    if (revokedIds.length + addedIds.length > 0) store.setState({ ids: [...validMById.keys()] });
  }

  function addFixes(fixes) {
    updateCobbles(previousFix ? [{ ...previousFix, countedM: 0 }, ...fixes] : fixes);
    previousFix = fixes.at(-1) ?? previousFix;
  }

  function resetCobbles({ id }, previousState) {
    if (id === previousState.id) return;
    validMById.clear();
    previousFix = null;
    recoveredActivityId = null;
    store.setState({ ids: [] });
  }

  /** Adds the cobbles from before a relaunch. It judges the whole track, so a screen asks for it. */
  async function restoreCobbles() {
    const { id, mode } = recorder.store.getState();
    if (!recoveredActivityId) return;
    recoveredActivityId = null;
    const points = await recorder.readTrack(id);
    if (recorder.store.getState().id === id) updateCobbles(judgeTrack(points, mode).fixes, 0);
  }

  addCleanup(recorder.onFixesJudged(addFixes));
  addCleanup(recorder.store.subscribe(resetCobbles));

  return { store, restoreCobbles };
}
