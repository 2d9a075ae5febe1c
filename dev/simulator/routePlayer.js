import { distanceM } from '../../functions/game/geo.js';
import { parseGpxSteps } from './gpx.js';
import { sampleLegs } from './legs.js';

const TRAVEL_KMH = { walk: 5, bike: 17 };
const MAX_ROUTE_JOIN_M = 2000;

/** Drives the GPS simulator in step with the app's recorder. */
export function createRoutePlayer({ gps, device, routes, session }) {
  const getRecorder = () => session.store.getState().account?.recorder;
  const getActiveMode = () => getRecorder()?.store.getState().mode;

  async function startActivity(mode) {
    const recorder = getRecorder();
    if (!recorder) throw new Error('Sign in before playing a route.');
    const blockerReason = await recorder.startActivity(mode);
    if (blockerReason) throw new Error(`The recorder did not start: ${blockerReason}.`);
  }

  /** Continues a sample route, a closed loop, from its nearest point, after an optional `detour`. */
  function joinRoute({ mode, legs }, detour) {
    const position = detour ?? gps.getPosition();
    const steps = sampleLegs(legs[0].path[0], legs);
    const distances = steps.map((step) => distanceM(step, position));
    const nearestM = Math.min(...distances);
    if (nearestM > MAX_ROUTE_JOIN_M) return;
    const joinIndex = distances.findIndex((metres) => metres <= nearestM + 5);
    const approachSteps = sampleLegs(gps.getPosition(), [
      { path: [position, steps[joinIndex]], kmh: TRAVEL_KMH[mode] },
    ]);
    gps.playSteps([...approachSteps, ...steps.slice(joinIndex)]);
  }

  /** Moves at the activity's speed while recording, and teleports otherwise. */
  function travelTo(position) {
    const mode = getActiveMode();
    if (mode)
      gps.playSteps(sampleLegs(gps.getPosition(), [{ path: [position], kmh: TRAVEL_KMH[mode] }]));
    else gps.teleportTo(position);
  }

  function connectToAccount({ recorder, discoveries, guide, album }) {
    function joinSampleRoute(mode) {
      const route = Object.values(routes).find((candidate) => candidate.mode === mode);
      // An explorer with discoveries may know the route's places, and so visits a new one first.
      const hasDiscoveries = Object.keys(album.store.getState().entries).length > 0;
      const { target } = guide.store.getState();
      const isDetourNeeded = hasDiscoveries && target?.distanceM <= MAX_ROUTE_JOIN_M;
      joinRoute(route, isDetourNeeded ? target.place : undefined);
    }

    /** Follows the chosen place or the outing if there is one, and the sample route otherwise. */
    function startAutoplay() {
      const mode = getActiveMode();
      if (!mode || !device.getState().isAutoplayEnabled) return;
      const { chosenPlace, chosenDestination, outing } = guide.itinerary.store.getState();
      const destination =
        chosenPlace ?? chosenDestination ?? outing?.remainingStops[0] ?? outing?.end;
      if (destination) travelTo(destination);
      else if (!outing) joinSampleRoute(mode);
    }

    function updateSuspension() {
      const { status, isInterrupted } = recorder.store.getState();
      const isRevealOpen =
        device.getState().isAppActive && discoveries.store.getState().unseenEntries.length > 0;
      gps.playbackStore.setState({
        isSuspended: status === 'paused' || Boolean(isInterrupted) || isRevealOpen,
      });
    }

    function updatePlayback(state, previousState) {
      const hasStarted =
        previousState.status === 'idle' || (previousState.isInterrupted && !state.isInterrupted);
      if (state.status === 'idle') gps.playSteps([]);
      else if (hasStarted) startAutoplay();
    }

    recorder.store.subscribe(updatePlayback);
    guide.itinerary.store.subscribe(startAutoplay);
    recorder.store.subscribe(updateSuspension);
    discoveries.store.subscribe(updateSuspension);
  }

  session.store.subscribe(({ account }, previousState) => {
    if (account && account !== previousState.account) connectToAccount(account);
  });
  if (getRecorder()) connectToAccount(session.store.getState().account);

  return {
    travelTo,

    /** Starts an activity in the route's mode if none is running. */
    async playRoute({ mode, legs }) {
      if (!getActiveMode()) {
        gps.teleportTo(legs[0].path[0]);
        await startActivity(mode);
      }
      gps.playSteps(sampleLegs(gps.getPosition(), legs));
    },

    async playGpx(gpxText, mode) {
      const { start, steps } = parseGpxSteps(gpxText, TRAVEL_KMH[mode]);
      if (getActiveMode())
        throw new Error('Finish the current activity before replaying a GPX file.');
      gps.teleportTo(start);
      await startActivity(mode);
      gps.playSteps(steps);
    },

    fastForwardLegs: (legs) => gps.fastForwardSteps(sampleLegs(gps.getPosition(), legs)),
  };
}
