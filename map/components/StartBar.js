import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useRecorder } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { modes, space } from '../../ui/theme.js';

export function StartBar({ onStart }) {
  const navigation = useNavigation();
  const activeMode = modes[useRecorder((state) => state.mode)];

  return (
    <View style={styles.bar}>
      {activeMode ? (
        <Button
          title={`Back to your ${activeMode.noun}`}
          icon={activeMode.icon}
          variant="go"
          onPress={() => navigation.navigate('Live')}
        />
      ) : (
        <ButtonRow>
          <Button
            title="Walk"
            icon={modes.walk.icon}
            variant="go"
            onPress={() => onStart('walk')}
          />
          <Button title="Bike" icon={modes.bike.icon} onPress={() => onStart('bike')} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.pad, paddingBottom: space.gap },
});
