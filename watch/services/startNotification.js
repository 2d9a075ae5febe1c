import { t } from '../../i18n/index.js';
import { logErrorAs } from '../../services/diagnostics/log.js';
import { getRefusalTexts } from './protocol.js';

export const showStartNotification = ({ notifications }, mode) =>
  notifications.showNotification({
    id: 'watch-start',
    channel: 'recording',
    title: mode === 'bike' ? t('Tap to start your ride') : t('Tap to start your walk'),
    body: t('Your phone can only start recording while Cobblehop is open.'),
    route: { screen: 'Live', startMode: mode },
  });

/** Starts the activity that a tapped start notification names, once the app is in the foreground. */
export function subscribeToStartNotifications({ drivers: { appState }, session, uiEvents }) {
  let pendingMode = null;

  async function startPendingActivity() {
    if (!pendingMode || !appState.isActive()) return;
    const mode = pendingMode;
    pendingMode = null;
    const reason = await session.store.getState().account?.recorder.startActivity(mode);
    if (reason) uiEvents.showToast(getRefusalTexts()[reason], 'danger');
  }

  function handleRoute({ pendingRoute }, previousState) {
    if (!pendingRoute?.startMode || pendingRoute === previousState?.pendingRoute) return;
    pendingMode = pendingRoute.startMode;
    startPendingActivity().catch(logErrorAs('watch-start-failed'));
  }

  // A tap that launches the app is reported before this call, and `uiEvents` retains its route.
  handleRoute(uiEvents.store.getState());
  uiEvents.store.subscribe(handleRoute);
  appState.onActiveChange(() => startPendingActivity().catch(logErrorAs('watch-start-failed')));
}
