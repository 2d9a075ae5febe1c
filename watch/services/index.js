import { localeStore } from '../../i18n/index.js';
import { createCommandDispatcher } from './dispatcher.js';
import { createReply, parseCommand } from './protocol.js';
import { createSnapshotPublisher } from './publisher.js';
import { createSnapshot } from './snapshot.js';
import { subscribeToStartNotifications } from './startNotification.js';

/** Answers the watch's commands and publishes snapshots, without any screen. See docs/watch.md. */
export function startWatchLink(services) {
  const { drivers, session } = services;
  if (!drivers.watch) return;

  let scoredActivity = null;
  const getSnapshot = () =>
    createSnapshot({
      account: session.store.getState().account,
      scoredActivity,
      timeMs: drivers.clock.getTimeMs(),
    });
  const requestPublish = createSnapshotPublisher(services, getSnapshot);
  const dispatchCommand = createCommandDispatcher(services);

  function handleRecorderChange(state, previousState) {
    if (previousState.status === 'idle') scoredActivity = null;
    requestPublish();
  }

  function handleActivityScored(activity) {
    scoredActivity = activity;
    requestPublish();
  }

  function subscribeToAccount(account) {
    const { recorder, guide, discoveries, album, uploadQueue, settings, profile } = account;
    const sources = [
      guide.store,
      discoveries.store,
      album.store,
      uploadQueue.store,
      settings,
      profile,
    ];
    for (const source of sources) account.addCleanup(source.subscribe(requestPublish));
    account.addCleanup(recorder.store.subscribe(handleRecorderChange));
    account.addCleanup(recorder.onActivityScored(handleActivityScored));
  }

  function handleSessionChange({ account }, previousState) {
    if (account === previousState?.account) return;
    scoredActivity = null;
    if (account) subscribeToAccount(account);
    requestPublish();
  }

  async function handleCommand(json) {
    const { commandId, command, reason: parseReason } = parseCommand(json);
    const reason = parseReason ?? (await dispatchCommand(command));
    return JSON.stringify(createReply(commandId, reason, getSnapshot()));
  }

  drivers.watch.onCommand(handleCommand);
  session.store.subscribe(handleSessionChange);
  localeStore.subscribe(requestPublish);
  handleSessionChange(session.store.getState());
  subscribeToStartNotifications(services);
}
