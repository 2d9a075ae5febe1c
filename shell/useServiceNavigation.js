import { useEffect } from 'react';

import { useAccount } from '../services/hooks/context.js';

const hasRoute = (navigationRef, routeName) =>
  navigationRef.getRootState().routes.some(({ name }) => name === routeName);

/** Replaces each route named `routeName` in place, so a Reveal screen above it stays on top. */
function replaceRoute(navigationRef, routeName, replacementRoutes) {
  const state = navigationRef.getRootState();
  const routes = state.routes.flatMap((route) =>
    route.name === routeName ? replacementRoutes : [route],
  );
  navigationRef.reset({ ...state, routes, index: routes.length - 1 });
}

function subscribeToRecorder(navigationRef, { recorder }) {
  function showLiveScreen({ id }, previousState) {
    if (!id || id === previousState?.id) return;
    // The watch can start an activity while the summary of the last one is still open.
    if (hasRoute(navigationRef, 'Summary')) replaceRoute(navigationRef, 'Summary', []);
    navigationRef.navigate('Live', undefined, { pop: true });
  }

  function showSummary(activityId) {
    if (hasRoute(navigationRef, 'Live'))
      replaceRoute(navigationRef, 'Live', [{ name: 'Summary', params: { activityId } }]);
    else navigationRef.navigate('Summary', { activityId });
  }

  showLiveScreen(recorder.store.getState());
  return [recorder.store.subscribe(showLiveScreen), recorder.onActivityFinished(showSummary)];
}

function subscribeToReveals(navigationRef, { discoveries, drivers }) {
  function showUnseenReveals() {
    const hasUnseen = discoveries.store.getState().unseenEntries.length > 0;
    if (hasUnseen && drivers.appState.isActive() && !hasRoute(navigationRef, 'Reveal'))
      navigationRef.navigate('Reveal');
  }

  showUnseenReveals();
  return [
    discoveries.store.subscribe(showUnseenReveals),
    drivers.appState.onActiveChange(showUnseenReveals),
  ];
}

function subscribeToPendingRoutes(navigationRef, { uiEvents, recorder }) {
  function openPendingRoute({ pendingRoute }) {
    if (!pendingRoute) return;
    uiEvents.store.setState({ pendingRoute: null });
    const isObsolete =
      pendingRoute.screen === 'Live' && recorder.store.getState().status === 'idle';
    if (!isObsolete)
      navigationRef.navigate(pendingRoute.screen, pendingRoute.params, { pop: true });
  }

  openPendingRoute(uiEvents.store.getState());
  return [uiEvents.store.subscribe(openPendingRoute)];
}

/** Navigates on events that originate outside React: the recorder, discoveries and notifications. */
export function useServiceNavigation(navigationRef, isReady) {
  const account = useAccount();

  useEffect(() => {
    if (!isReady) return undefined;
    const unsubscribers = [
      ...subscribeToRecorder(navigationRef, account),
      ...subscribeToReveals(navigationRef, account),
      ...subscribeToPendingRoutes(navigationRef, account),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigationRef, isReady, account]);
}
