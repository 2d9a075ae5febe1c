import { StyleSheet, View } from 'react-native';

import { Logo } from '../ui/Logo.js';

export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
