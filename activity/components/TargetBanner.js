import { StyleSheet, View } from 'react-native';

import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { formatDestination, formatLegDirection, formatLegDistance } from '../../i18n/legs.js';
import { isWaypoint } from '../../planner/estimate.js';
import {
  useAccount,
  useHasPosition,
  useRecorder,
  useSetting,
  useUnits,
} from '../../services/hooks/context.js';
import { useGuide } from '../../services/hooks/guide.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { IconTile } from '../../ui/IconTile.js';
import { Text } from '../../ui/Text.js';
import { categories, colors, space } from '../../ui/theme.js';
import { useToastOffset } from '../hooks/useToastOffset.js';
import { ARROW_SIZE, DirectionArrow } from './DirectionArrow.js';
import { SkipButton } from './SkipButton.js';

const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function Direction({ leg, title, color, skipLabel, onSkip }) {
  const units = useUnits();
  return (
    <>
      <DirectionArrow bearingDeg={leg.bearingDeg} color={color} />
      <View accessible style={styles.texts}>
        <Text variant="label" {...SINGLE_LINE_PROPS} style={{ color }}>
          {title}
        </Text>
        <Text variant="figure" {...SINGLE_LINE_PROPS}>
          {formatLegDistance(leg, units.formatApproximateDistance)}
        </Text>
        <Text variant="caption" color={leg.isDetour ? 'text' : 'muted'}>
          {formatLegDirection(leg, units.formatApproximateDistance)}
        </Text>
      </View>
      <SkipButton
        title={t('Skip', { context: 'the target, in 6 letters' })}
        label={skipLabel}
        onPress={onSkip}
      />
    </>
  );
}

function Message({ icon, color = colors.muted, title, text }) {
  return (
    <>
      <IconTile icon={icon} color={color} size={ARROW_SIZE} />
      <View accessible style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {text}
        </Text>
      </View>
    </>
  );
}

function NoDirection() {
  return useHasPosition() ? (
    <Message icon="explore" title={t('No more places nearby')} text={t('Distance still counts.')} />
  ) : (
    <Message
      icon="location-searching"
      title={t('Finding your position')}
      text={t('It’s quicker outdoors.')}
    />
  );
}

function CurrentDirection() {
  const { itinerary } = useAccount().guide;
  const target = useGuide((state) => state.target);
  const destinationLeg = useGuide((state) => state.destinationLeg);
  const isPaused = useRecorder((state) => state.status === 'paused');

  if (isPaused && target?.lineM <= DISCOVERY_RADIUS_M)
    return (
      <Message
        icon="pause"
        color={colors.caution}
        title={t('You’re there')}
        text={t('Resume to discover this place.')}
      />
    );
  if (target) {
    const { color } = categories[target.place.category];
    return (
      <Direction
        leg={target}
        title={formatCategory(target.place.category)}
        color={color}
        skipLabel={t('Skip this place')}
        onSkip={() => itinerary.skipPlace(target.place.id)}
      />
    );
  }
  if (destinationLeg) {
    const { destination } = destinationLeg;
    const isReturn = !destination.name && !isWaypoint(destination);
    return (
      <Direction
        leg={destinationLeg}
        title={formatDestination(destination)}
        color={colors.text}
        skipLabel={isReturn ? t('Skip the way back') : t('Skip this place')}
        onSkip={itinerary.skipDestination}
      />
    );
  }
  return <NoDirection />;
}

export function TargetBanner() {
  const { settings } = useAccount();
  const isVoiceOn = useSetting('voice');
  const handleLayout = useToastOffset();

  return (
    <Card role="region" aria-label={t('Next target')} onLayout={handleLayout} style={styles.banner}>
      <CurrentDirection />
      <IconButton
        icon={isVoiceOn ? 'volume-up' : 'volume-off'}
        label={isVoiceOn ? t('Mute the guide') : t('Unmute the guide')}
        color={isVoiceOn ? colors.link : colors.muted}
        onPress={() => settings.setState({ voice: !isVoiceOn })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.tight,
    paddingLeft: space.gap,
    paddingRight: space.hair,
  },
  texts: { flex: 1, marginLeft: space.gap },
});
