import { SectionList, StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListRow } from '../../ui/ListRow.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { useMinuteTimeMs } from '../hooks/useMinuteTimeMs.js';
import { useVouchers } from '../hooks/useVouchers.js';
import { partitionVouchers } from '../ordering.js';
import { getVoucherStatus } from '../voucherStatus.js';
import { NextPageButton } from './NextPageButton.js';

function VoucherCard({ voucher, timeMs, onPress }) {
  const { title, detail, icon, color } = getVoucherStatus(voucher, timeMs);
  return (
    <Card
      isList
      label={`${voucher.title}, ${voucher.partnerName}, ${title}, ${detail}`}
      onPress={onPress}
    >
      <ListRow
        icon={icon}
        iconColor={colors[color]}
        title={voucher.title}
        subtitle={voucher.partnerName}
        hasChevron
      />
      <Row isWrapping gap={space.tight} style={styles.status}>
        <Tag title={title} color={color} />
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Row>
    </Card>
  );
}

export function VoucherList({ onOpenVoucher, onShowOffers }) {
  const vouchersQuery = useVouchers();
  const timeMs = useMinuteTimeMs();
  const { usable, past } = partitionVouchers(vouchersQuery.data ?? [], timeMs);
  const sections = [
    { key: 'usable', title: t('Ready to use'), data: usable },
    { key: 'past', title: t('Used and expired'), data: past },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <Text role="heading" aria-level={2} variant="section" style={styles.sectionTitle}>
          {section.title}
        </Text>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <VoucherCard voucher={item} timeMs={timeMs} onPress={() => onOpenVoucher(item)} />
        </View>
      )}
      ListHeaderComponent={
        usable.length > 0 ? (
          <OfflineNotice
            text={t('You’re offline. Your vouchers still work at the counter.')}
            style={styles.notice}
          />
        ) : null
      }
      ListFooterComponent={
        vouchersQuery.hasOlder ? (
          <NextPageButton title={t('Show older vouchers')} query={vouchersQuery.olderPages} />
        ) : null
      }
      ListEmptyComponent={
        <QueryBoundary query={vouchersQuery}>
          {() => (
            <EmptyState
              icon="confirmation-number"
              title={t('No vouchers yet')}
              text={t('Redeem an offer and its voucher waits here, even with no signal.')}
              actionTitle={t('See the offers')}
              onAction={onShowOffers}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.pad, paddingBottom: space.pad },
  notice: { marginVertical: space.hair },
  sectionTitle: { paddingVertical: space.tight },
  item: { paddingBottom: space.gap },
  status: { paddingBottom: space.tight },
});
