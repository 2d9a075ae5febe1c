import { StyleSheet } from 'react-native';

import { space } from '../ui/theme.js';

export const listStyles = StyleSheet.create({
  sections: { paddingHorizontal: space.pad, paddingBottom: space.tight },
  content: { flexGrow: 1, gap: space.gap, padding: space.pad, paddingTop: space.hair },
  header: { gap: space.gap },
});
