import { StyleSheet, View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { colors, radius, space } from './theme.js';

/** Dark on light with a quiet zone, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 168 }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCodeSvg value={value} size={size} color={colors.ink} backgroundColor={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: space.pad,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
