import { StyleSheet, View } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { FittedText } from '../../ui/FittedText.js';
import { IconTile } from '../../ui/IconTile.js';
import { QrCode } from '../../ui/QrCode.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, radius, space } from '../../ui/theme.js';

const NOTCH_SIZE = 24;
const DASH_COUNT = 18;

// Dashes are views, because iOS does not draw a dashed border on a single side.
function Perforation() {
  return (
    <Row isSpread gap={0} style={styles.perforation}>
      <View style={styles.notch} />
      {Array.from({ length: DASH_COUNT }, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
      <View style={styles.notch} />
    </Row>
  );
}

function UsableCode({ code, status }) {
  return (
    <>
      <QrCode value={code} label={t('Voucher QR code')} size={176} />
      <Text
        selectable
        variant="display"
        isCentered
        aria-label={t('Voucher code {code}', { code: [...code].join(' ') })}
        style={styles.code}
      >
        {spacedCode(code)}
      </Text>
      <Row isWrapping gap={space.tight} style={styles.validity}>
        <Tag title={status.title} color={status.color} />
        <Text variant="caption" color="muted" isCentered>
          {status.detail}
        </Text>
      </Row>
    </>
  );
}

function FinalStatus({ code, status }) {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.finalStatus}>
      <IconTile icon={status.icon} color={colors[status.color]} size={96} />
      <Text variant="display" color={status.color}>
        {status.title}
      </Text>
      <Text color="muted" isCentered>
        {status.detail}
      </Text>
      <Text variant="label" color="muted" style={styles.spentCode}>
        {spacedCode(code)}
      </Text>
    </View>
  );
}

/** `status` is the result of `getVoucherStatus`. */
export function VoucherTicket({ voucher, status }) {
  const Body = status.state === 'issued' ? UsableCode : FinalStatus;
  return (
    <Card style={styles.ticket}>
      <View style={styles.heading}>
        <FittedText role="heading" aria-level={2} variant="title" isCentered>
          {voucher.title}
        </FittedText>
        <Text color="muted" isCentered>
          {status.state === 'issued'
            ? t('Show this at {shop}', { shop: voucher.partnerName })
            : voucher.partnerName}
        </Text>
      </View>
      <Perforation />
      <Body code={voucher.code} status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden', borderWidth: 0 },
  heading: { gap: space.hair },
  perforation: { marginHorizontal: -space.pad - NOTCH_SIZE / 2, marginVertical: -space.hair },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.screen,
  },
  dash: { width: 7, height: 1, backgroundColor: colors.outline },
  code: { letterSpacing: 1 },
  validity: { justifyContent: 'center' },
  finalStatus: { alignItems: 'center', gap: space.tight, paddingVertical: space.wide },
  spentCode: { letterSpacing: 1, textDecorationLine: 'line-through' },
});
