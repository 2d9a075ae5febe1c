import { DISCOVERY_POINTS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

export function HowItWorksCard() {
  return (
    <Card title={t('How it works')} isList>
      <ListRow
        icon="directions-walk"
        iconColor={colors.goText}
        title={t('Start a walk or a ride')}
        subtitle={t('Distance earns points. Cars and buses don’t count.')}
      />
      <ListRow
        icon="auto-awesome"
        iconColor={colors.points}
        title={t('Reach a grey marker')}
        subtitle={t(
          'Its name and story are revealed, for {points, plural, one {# point} other {# points}}. No signal needed.',
          { points: DISCOVERY_POINTS },
        )}
      />
      <ListRow
        icon="redeem"
        title={t('Spend your points')}
        subtitle={t('Swap them for vouchers from local shops.')}
      />
    </Card>
  );
}
