import { DISCOVERY_POINTS } from '../../functions/game/rules.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

export function HowItWorksCard() {
  return (
    <Card title="How it works" isList>
      <ListRow
        icon="directions-walk"
        iconColor={colors.goText}
        title="Start a walk or a ride"
        subtitle="Distance earns points. Cars and buses don’t count."
      />
      <ListRow
        icon="auto-awesome"
        iconColor={colors.points}
        title="Reach a grey marker"
        subtitle={`Its name and story are revealed, for ${DISCOVERY_POINTS} points. No signal needed.`}
      />
      <ListRow
        icon="redeem"
        title="Spend your points"
        subtitle="Swap them for vouchers from local shops."
      />
    </Card>
  );
}
