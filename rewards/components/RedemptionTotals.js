import { ScrollView, StyleSheet } from 'react-native';

import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { Row } from '../../ui/Row.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { listStyles } from '../listStyles.js';

function CountRow({ title, countText }) {
  return (
    <Row isSpread accessible style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <Text variant="strong">{countText}</Text>
    </Row>
  );
}

function MonthCard({ title, totals }) {
  return (
    <Card title={title} role="group" aria-label={title}>
      <StatRow>
        <Stat
          label={t('Used', { context: 'voucher count' })}
          value={formatNumber(totals.usedCount)}
        />
        <Stat
          label={t('Issued', { context: 'voucher count' })}
          value={formatNumber(totals.issuedCount)}
        />
      </StatRow>
      {totals.offers
        .filter(({ usedCount }) => usedCount > 0)
        .map((offer) => (
          <CountRow
            key={offer.title}
            title={offer.title}
            countText={t('{count, plural, one {# used} other {# used}}', {
              count: offer.usedCount,
            })}
          />
        ))}
    </Card>
  );
}

/** The `months` and `outstanding` vouchers of getShopOverview. */
export function RedemptionTotals({ months: [thisMonth, lastMonth], outstanding }) {
  const outstandingCount = outstanding.reduce((sum, { count }) => sum + count, 0);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={listStyles.content}>
      <MonthCard title={t('This month')} totals={thisMonth} />
      <Card title={t('Vouchers outstanding: {count, number}', { count: outstandingCount })}>
        <Text variant="caption" color="muted">
          {t('Issued and still valid. Customers can bring these in any day.')}
        </Text>
        {outstanding.map(({ title, count }) => (
          <CountRow key={title} title={title} countText={formatNumber(count)} />
        ))}
      </Card>
      <MonthCard title={t('Last month')} totals={lastMonth} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colors.border },
  title: { flex: 1 },
});
