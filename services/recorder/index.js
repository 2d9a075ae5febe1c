import pLimit from 'p-limit';

import { logErrorAs } from '../diagnostics/log.js';
import { createEventEmitter } from '../platform/eventEmitter.js';
import { enqueueRecoveredActivities, registerActivityUploads } from './activityUploads.js';
import { createCommands } from './commands.js';
import { createLastActivityEndStore } from './lastActivityEnd.js';
import { createMetadataRebuilder } from './metadataRecovery.js';
import { createRecording } from './recording.js';
import { getRideOfferReason } from './rideOffer.js';
import { createStopAlert } from './stopAlert.js';
import { startStorageAlerts } from './storageAlert.js';
import { createTrackStore } from './trackStore.js';
import { scheduleChecks } from './watchdog.js';

/** Records activities outside React. Commands and fix batches run one at a time. */
export async function createRecorder(platform, { profile, multipliers, pendingDiscoveries }) {
  const { drivers, storage, locationTracker, uploadQueue } = platform;
  const judgedEvents = createEventEmitter();
  const finishedEvents = createEventEmitter();
  const scoredEvents = createEventEmitter();
  const trackStore = createTrackStore(storage);
  const lastActivityEnd = await createLastActivityEndStore(platform);
  const recording = createRecording(platform, { multipliers, trackStore, lastActivityEnd });
  const { getState } = recording.store;
  const commands = createCommands(platform, {
    profile,
    recording,
    trackStore,
    onJudged: judgedEvents.emit,
    onFinished: finishedEvents.emit,
  });
  const syncStopAlert = createStopAlert(platform, recording);
  const runExclusive = pLimit(1);

  // The alert is awaited, because the system may suspend the app once a task or command resolves.
  const runCommand = (command, argument) =>
    runExclusive(() => command(argument).finally(syncStopAlert));
  const wrapCommand = (command) => (argument) =>
    runCommand(async () => (getState().status === 'idle' ? undefined : command(argument)));

  /** 'cycled' or 'ran' for a walk that earns more if it is finished with the mode 'bike', or null. */
  async function findRideOfferReason() {
    const { id, mode } = getState();
    return mode === 'walk' ? getRideOfferReason(await trackStore.readTrack(id)) : null;
  }

  registerActivityUploads(platform, {
    trackStore,
    pendingDiscoveries,
    onScored: scoredEvents.emit,
  });
  const { finishedActivities, interruptedRecording } = await trackStore.recoverActivities(
    createMetadataRebuilder(platform, profile),
  );
  await enqueueRecoveredActivities(uploadQueue, trackStore, finishedActivities);
  if (interruptedRecording) recording.loadRecording(interruptedRecording);
  else locationTracker.stopTracking().catch(logErrorAs('location-stop-failed'));
  runExclusive(syncStopAlert);
  scheduleChecks(platform, recording.store, wrapCommand(commands.checkRecording));
  platform.addCleanup(drivers.appState.onActiveChange(wrapCommand(commands.keepInterruptedPaused)));
  platform.addCleanup(drivers.uptime.onClockChange(wrapCommand(commands.handleClockChange)));
  startStorageAlerts(platform, recording.store);

  return {
    store: recording.store,
    startActivity: (mode) => runCommand(commands.startActivity, mode),
    pauseActivity: wrapCommand(commands.pauseActivity),
    resumeActivity: wrapCommand(commands.resumeActivity),
    finishActivity: wrapCommand(commands.finishActivity),
    discardActivity: wrapCommand(commands.discardActivity),
    addFixes: (batch) =>
      wrapCommand(commands.addFixes)({ batch, receivedAt: recording.getTimeMs() }),
    checkRecording: wrapCommand(commands.checkRecording),
    /** The activity's own clock, which dates its fixes and intervals. */
    getTimeMs: recording.getTimeMs,
    findRideOfferReason,
    readTrack: trackStore.readTrack,
    getRecentFixes: recording.getRecentFixes,
    /** A listener of these two events must not await a recorder command: that would deadlock. */
    onFixesJudged: judgedEvents.subscribe,
    onActivityFinished: finishedEvents.subscribe,
    onActivityScored: scoredEvents.subscribe,
  };
}
