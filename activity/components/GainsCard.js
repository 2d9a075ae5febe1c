import { findChallenge } from '../../functions/game/challenges.js';
import { formatNumber } from '../../i18n/format.js';
import { formatNewCobbleCount } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import { useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ChallengeRow } from '../../ui/ChallengeRow.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { useNewCobbles } from '../hooks/useNewCobbles.js';

/** The cobbles that `activity` turned over and the challenges that it advanced, if any. */
export function GainsCard({ activity }) {
  const units = useUnits();
  const { count } = useNewCobbles(activity);
  const challenges = (activity.challengeGains ?? [])
    .filter(({ id }) => findChallenge(id))
    .map((gain) => ({ ...findChallenge(gain.id), ...gain }));
  const formatGain = ({ stat, gain }) =>
    `+${stat.endsWith('M') ? units.formatDistance(gain) : formatNumber(gain)}`;
  if (count + challenges.length === 0) return null;

  return (
    <Card isList={challenges.length === 0}>
      {count > 0 && (
        <ListRow
          icon="hive"
          iconColor={colors.ground}
          title={formatNewCobbleCount(count)}
          subtitle={t('Added to your explored ground')}
        />
      )}
      {challenges.length > 0 && (
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {t('Weekly challenges')}
        </Text>
      )}
      {challenges.map((challenge) => (
        <ChallengeRow
          key={`${challenge.monday}/${challenge.id}`}
          challenge={challenge}
          figure={formatGain(challenge)}
        />
      ))}
    </Card>
  );
}
