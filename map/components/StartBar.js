import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useRecorder } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Row } from '../../ui/Row.js';
import { modes, space } from '../../ui/theme.js';

export function StartBar({ onStart }) {
  const navigation = useNavigation();
  const activeMode = useRecorder((state) => state.mode);

  return (
    <View style={styles.bar}>
      {activeMode ? (
        <Button
          title={activeMode === 'bike' ? t('Back to your ride') : t('Back to your walk')}
          icon={modes[activeMode].icon}
          variant="go"
          onPress={() => navigation.navigate('Live')}
        />
      ) : (
        <Row isWrapping gap={space.tight}>
          <Button
            title={t('Walk')}
            icon={modes.walk.icon}
            variant="go"
            onPress={() => onStart('walk')}
            style={styles.startButton}
          />
          <Button
            title={t('Bike')}
            icon={modes.bike.icon}
            onPress={() => onStart('bike')}
            style={styles.startButton}
          />
          <Button
            title={t('Plan')}
            label={t('Plan an outing')}
            icon="route"
            variant="secondary"
            onPress={() => navigation.navigate('PlanOuting')}
            style={styles.planButton}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.pad, paddingBottom: space.gap },
  startButton: { flexGrow: 2, paddingHorizontal: space.tight },
  planButton: { flexGrow: 1, paddingHorizontal: space.tight },
});
