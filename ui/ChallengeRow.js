import { formatChallengeTitle, formatStatProgress } from '../i18n/challenges.js';
import { t } from '../i18n/index.js';
import { useUnits } from '../services/hooks/context.js';
import { getBadgeColor } from './getBadgeColor.js';
import { ProgressRow } from './ProgressRow.js';
import { colors } from './theme.js';

/** `challenge` is a row of functions/game/challenges.js with its `value`. */
export function ChallengeRow({ challenge, figure }) {
  const units = useUnits();
  const { icon, value, target } = challenge;
  const isMet = value >= target;
  return (
    <ProgressRow
      icon={isMet ? 'check' : icon}
      color={isMet ? colors.goText : getBadgeColor(challenge)}
      title={formatChallengeTitle(challenge, units)}
      fraction={value / target}
      detail={isMet ? t('Challenge met') : formatStatProgress(challenge, units)}
      figure={figure}
    />
  );
}
