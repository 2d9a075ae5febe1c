import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { getStoryAnnouncement } from '../discoveries/arrivalTexts.js';
import { createCuePlayer } from './cuePlayer.js';
import { createCueTriggers } from './cueTriggers.js';

function listArrivalCues(entry, story, settings) {
  const name = getPlaceName(entry);
  const nameText = story?.isQuiet
    ? t('You have reached {name}.', { name })
    : t('You found {name}.', { name });
  return [{ text: nameText }, getStoryAnnouncement(story, settings)]
    .filter(({ text }) => text)
    .map((cue) => ({ ...cue, hasOwnNotification: true }));
}

/** Plays cues in response to fixes and events. It uses no timer: timers stop in the background. */
export function startCues(platform, { multipliers, recorder, discoveries, guide }) {
  const { drivers, settings, addCleanup } = platform;
  const player = createCuePlayer(platform);
  const createTriggers = () =>
    createCueTriggers(platform, { multipliers, recorder, discoveries, guide });
  let triggers = createTriggers();

  async function handleJudgedFixes(fixes) {
    const { id: activityId, warning } = recorder.store.getState();
    if (fixes.length === 0 || warning === 'vehicle') return;

    // An arrival's story loads asynchronously. Other cues wait for the next batch to follow it.
    const hasArrival = discoveries
      .listForActivity(activityId)
      .some(({ discoveredAt }) => discoveredAt >= fixes[0].t);
    if (hasArrival) return;

    const cues = [
      triggers.takeMultiplierCue(fixes.at(-1)),
      triggers.takeDistanceCue(),
      triggers.takeOutingCompleteCue(),
      triggers.takeDirectionCue(),
    ];
    await player.playCues(cues.filter(Boolean));
  }

  function handleDiscovery(entry, story) {
    triggers.resetDirectionCue();
    return player.playCues(listArrivalCues(entry, story, settings));
  }

  /** Replaces any queued speech with the current direction. */
  async function announceDirection() {
    if (!settings.getState().voice) return;
    triggers.resetDirectionCue();
    const cue = triggers.takeDirectionCue();
    if (!cue) return;
    await player.stopSpeech();
    await player.playCues([cue]);
  }

  const cancelCues = () => Promise.all([player.stopSpeech(), player.dismissNotification()]);

  function handleSettingsChange({ voice }, previousSettings) {
    if (voice === previousSettings.voice) return;
    if (voice) announceDirection();
    else cancelCues();
  }

  function handleRecorderChange({ id }, previousState) {
    if (id === previousState.id) return;
    if (id) triggers = createTriggers();
    else if (settings.getState().voice) cancelCues();
  }

  function handleActiveChange(isActive) {
    if (isActive && settings.getState().voice) player.dismissNotification();
  }

  addCleanup(recorder.onFixesJudged(handleJudgedFixes));
  addCleanup(discoveries.onDiscovery(handleDiscovery));
  addCleanup(guide.itinerary.onCommand(announceDirection));
  addCleanup(settings.subscribe(handleSettingsChange));
  addCleanup(recorder.store.subscribe(handleRecorderChange));
  addCleanup(drivers.appState.onActiveChange(handleActiveChange));
}
