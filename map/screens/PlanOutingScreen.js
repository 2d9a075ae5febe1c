import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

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

const TITLE = 'Plan an outing';

function NoPositionState() {
  const { locationTracker } = useAccount();
  const permissions = useLocationPermissions();

  if (permissions && canReadPosition(permissions)) {
    return (
      <EmptyState
        icon="location-searching"
        title="Finding your position"
        text="Your outing starts from where you are. It’s quicker outdoors."
      />
    );
  }
  return (
    <EmptyState
      icon="location-disabled"
      title="Where are you starting from?"
      text="Cobblehop needs your location to pick stops near you."
      actionTitle={permissions?.foreground === 'denied' ? 'Allow location' : 'Open settings'}
      onAction={() => locationTracker.requestPermission('foreground')}
    />
  );
}

function GoalNotice({ plan, remainingGoalM }) {
  const units = useUnits();
  const remainingText = `${units.formatDistance(remainingGoalM)} to finish today’s goal.`;
  const shortfallM = remainingGoalM - plan.metres;
  return shortfallM > 0 ? (
    <Notice
      tone="caution"
      text={`${remainingText} These stops leave you about ${units.formatDistance(shortfallM)} short.`}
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
        title="Shuffle"
        icon="shuffle"
        variant="secondary"
        disabled={!hasStops}
        onPress={shufflePlan}
      />
      <Button
        title="Start"
        icon={modes[plan.mode].icon}
        variant="go"
        disabled={!hasStops}
        onPress={() => starter.startActivity(plan.mode, () => itinerary.startOuting(plan))}
      />
    </ButtonRow>
  );

  return (
    <Screen title={TITLE} footer={footer}>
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
    <Screen title={TITLE}>
      <NoPositionState />
    </Screen>
  );
}
