import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { t } from '../../i18n/index.js';
import {
  useAccount,
  useLocationPermissions,
  useRecorder,
  useUnits,
} from '../../services/hooks/context.js';
import { canReadPosition } from '../../services/platform/locationTracker.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { modes } from '../../ui/theme.js';
import { OutingOptions } from '../components/OutingOptions.js';
import { OutingPreview } from '../components/OutingPreview.js';
import { StartPromptDialog } from '../components/StartPromptDialog.js';
import { StopList } from '../components/StopList.js';
import { useActivityStarter } from '../hooks/useActivityStarter.js';
import { GOAL_LENGTH, useOutingPlanner } from '../hooks/useOutingPlanner.js';
import { useOutingStart } from '../hooks/useOutingStart.js';

function NoPositionState() {
  const { locationTracker } = useAccount();
  const permissions = useLocationPermissions();

  if (permissions && canReadPosition(permissions)) {
    return (
      <EmptyState
        icon="location-searching"
        title={t('Finding your position')}
        text={t('Your outing starts from where you are. It’s quicker outdoors.')}
      />
    );
  }
  return (
    <EmptyState
      icon="location-disabled"
      title={t('Where are you starting from?')}
      text={t('Cobblehop needs your location to pick stops near you.')}
      actionTitle={permissions?.foreground === 'denied' ? t('Allow location') : t('Open settings')}
      onAction={() => locationTracker.requestPermission('foreground')}
    />
  );
}

function GoalNotice({ plan, remainingGoalM }) {
  const units = useUnits();
  const remainingText = t('{distance} to finish today’s goal.', {
    distance: units.formatDistance(remainingGoalM),
  });
  const shortfallM = remainingGoalM - plan.metres;
  return shortfallM > 0 ? (
    <Notice
      tone="caution"
      text={`${remainingText} ${t('These stops leave you about {distance} short.', { distance: units.formatDistance(shortfallM) })}`}
    />
  ) : (
    <Notice icon="track-changes" text={remainingText} />
  );
}

function OutingPlanner({ start }) {
  const { itinerary } = useAccount().guide;
  const starter = useActivityStarter();
  const { plan, options, remainingGoalM, changeOptions, shufflePlan, removeStop } =
    useOutingPlanner(start);
  const hasStops = plan.stops.length > 0;

  const footer = (
    <ButtonRow>
      <Button
        title={t('Shuffle')}
        icon="shuffle"
        variant="secondary"
        disabled={!hasStops}
        onPress={shufflePlan}
      />
      <Button
        title={t('Start')}
        icon={modes[plan.mode].icon}
        variant="go"
        disabled={!hasStops}
        onPress={() => starter.startActivity(plan.mode, () => itinerary.startOuting(plan))}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('Plan an outing')} footer={footer}>
      <OutingPreview plan={plan} />
      <OutingOptions
        options={options}
        hasGoalOption={remainingGoalM > 0}
        onChange={changeOptions}
      />
      {hasStops && options.length === GOAL_LENGTH && (
        <GoalNotice plan={plan} remainingGoalM={remainingGoalM} />
      )}
      {hasStops && <StopList plan={plan} onRemoveStop={removeStop} />}
      <StartPromptDialog starter={starter} />
    </Screen>
  );
}

function createRemoveRouteAction(state, routeKey) {
  const routes = state.routes.filter(({ key }) => key !== routeKey);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function PlanOutingScreen({ navigation, route }) {
  const start = useOutingStart();
  const isActivityInProgress = useRecorder((state) => state.status !== 'idle');

  // The shell opens Live above this screen. Leaving Live must then return to the Map.
  useEffect(() => {
    if (isActivityInProgress)
      navigation.dispatch((state) => createRemoveRouteAction(state, route.key));
  }, [isActivityInProgress, navigation, route.key]);

  if (start) return <OutingPlanner start={start} />;
  return (
    <Screen title={t('Plan an outing')}>
      <NoPositionState />
    </Screen>
  );
}
