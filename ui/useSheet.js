import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * Returns `[value, openSheet, closeSheet]`, where `value` is null while the sheet is closed. It closes
 * when the screen loses focus, because a Sheet renders above the navigator and would cover a reveal.
 */
export function useSheet() {
  const [value, setValue] = useState(null);
  const openSheet = useCallback((nextValue = true) => setValue(nextValue), []);
  const closeSheet = useCallback(() => setValue(null), []);
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));
  return [value, openSheet, closeSheet];
}
