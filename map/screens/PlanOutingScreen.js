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
import { NewGroundCard } from '../components/NewGroundCard.js';
import { OutingOptions } from '../components/OutingOptions.js';
import { OutingPreview } from '../components/OutingPreview.js';
import { SavedOutingsCard, SaveOutingButton } from '../components/SavedOutings.js';
import { StartPromptDialog } from '../../ui/StartPromptDialog.js';
import { StopList } from '../components/StopList.js';
import { useActivityStarter } from '../../ui/useActivityStarter.js';
import {
  AFTERNOON_LENGTH,
  GOAL_LENGTH,
  isNewGroundPlan,
  SAVED_LENGTH,
  useOutingPlanner,
} from '../hooks/useOutingPlanner.js';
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
      actionTitle={permissions?.foreground === 'denied' ? t('Continue') : t('Open settings')}
      onAction={() => locationTracker.requestPermission('foreground')}
    />
  );
}

function GoalNotice({ plan, remainingGoalM }) {
  const units = useUnits();
  const remainingText = t('{distance} to finish today’s goal.', {
    distance: units.formatRequiredDistance(remainingGoalM),
  });
  const shortfallM = remainingGoalM - plan.metres;
  return shortfallM > 0 ? (
    <Notice
      tone="caution"
      text={`${remainingText} ${t('These stops leave you about {distance} short.', { distance: units.formatRequiredDistance(shortfallM) })}`}
    />
  ) : (
    <Notice icon="track-changes" text={remainingText} />
  );
}

function OutingPlanner({ start, initialOptions }) {
  const { itinerary } = useAccount().guide;
  const starter = useActivityStarter();
  const planner = useOutingPlanner(start, initialOptions);
  const { plan, options, remainingGoalM } = planner;
  const hasStops = plan.stops.length > 0;
  const isNewGround = isNewGroundPlan(plan);
  const hasPlaces = hasStops && !isNewGround;

  const footer = (
    <ButtonRow>
      <Button
        title={t('Shuffle')}
        icon="shuffle"
        variant="secondary"
        disabled={!hasStops}
        onPress={planner.shufflePlan}
      />
      <Button
        title={t('Start')}
        icon={modes[plan.mode].icon}
        variant="go"
        disabled={!hasStops && !options.end}
        onPress={() => starter.startActivity(plan.mode, () => itinerary.startOuting(plan))}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('Plan an outing')}
      headerRight={hasPlaces && <SaveOutingButton plan={plan} />}
      footer={footer}
    >
      <OutingPreview plan={plan} isSaved={options.length === SAVED_LENGTH} />
      <OutingOptions
        options={{ ...options, isNewGround }}
        hasGoalOption={remainingGoalM > 0}
        onChange={planner.changeOptions}
      />
      {hasStops && isNewGround && <NewGroundCard plan={plan} isFallback={!options.isNewGround} />}
      <SavedOutingsCard onOpen={planner.openSavedOuting} />
      {hasStops && options.length === GOAL_LENGTH && (
        <GoalNotice plan={plan} remainingGoalM={remainingGoalM} />
      )}
      {hasPlaces && options.length === AFTERNOON_LENGTH && (
        <Notice
          icon="wb-sunny"
          text={t('The best sights within 3 hours, with {minutes, number} minutes at each.', {
            minutes: plan.haltMinutes,
          })}
        />
      )}
      {hasPlaces && (
        <StopList plan={plan} onRemoveStop={planner.removeStop} onMoveStop={planner.moveStop} />
      )}
      <StartPromptDialog starter={starter} />
    </Screen>
  );
}

function createRemoveRouteAction(state, routeKey) {
  const routes = state.routes.filter(({ key }) => key !== routeKey);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** `route.params` are initial options of useOutingPlanner, such as `aim` or `end`. */
export function PlanOutingScreen({ navigation, route }) {
  const start = useOutingStart();
  const isActivityInProgress = useRecorder((state) => state.status !== 'idle');

  // The shell opens Live above this screen. Leaving Live must then return to the Map.
  useEffect(() => {
    if (isActivityInProgress)
      navigation.dispatch((state) => createRemoveRouteAction(state, route.key));
  }, [isActivityInProgress, navigation, route.key]);

  if (start) return <OutingPlanner start={start} initialOptions={route.params} />;
  return (
    <Screen title={t('Plan an outing')}>
      <NoPositionState />
    </Screen>
  );
}
