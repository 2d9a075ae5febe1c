import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { Text } from '../../ui/Text.js';
import { TOUCH } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';

export function SkipButton({ title = t('Skip'), label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="label" color="link" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
