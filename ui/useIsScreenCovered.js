import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/**
 * True from the enclosing screen's next 'blur' event until its 'focus' event. Unlike `useIsFocused`,
 * it ignores the state at mount, so a covered screen can still confirm its own removal.
 */
export function useIsScreenCovered() {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);
  return isCovered;
}
