import { mondayOf } from '../../functions/game/calendar.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { useWeekChallenges } from '../../services/hooks/ground.js';
import { Card } from '../../ui/Card.js';
import { ChallengeRow } from '../../ui/ChallengeRow.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

export function ChallengesCard({ today }) {
  const challenges = useWeekChallenges();
  const dayCount = 7 - (Date.parse(today) - Date.parse(mondayOf(today))) / DAY_MS;

  return (
    <Card>
      <Row isSpread isWrapping gap={space.hair}>
        <Text role="heading" aria-level={2} variant="section">
          {t('Weekly challenges')}
        </Text>
        {challenges.every(({ isMet }) => isMet) ? (
          <Tag title={t('New ones on Monday')} icon="task-alt" color="goText" />
        ) : (
          <Tag
            title={t('{count, plural, one {Last day} other {# days left}}', { count: dayCount })}
          />
        )}
      </Row>
      {challenges.map((challenge) => (
        <ChallengeRow key={challenge.id} challenge={challenge} />
      ))}
    </Card>
  );
}
