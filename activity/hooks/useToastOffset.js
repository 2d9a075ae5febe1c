import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../services/hooks/context.js';
import { space } from '../../ui/theme.js';

/** Keeps toasts below a view at the top of the focused screen. Returns that view's `onLayout`. */
export function useToastOffset() {
  const { store } = useServices().uiEvents;
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      store.setState({ toastOffset: height + space.tight });
      return () => store.setState({ toastOffset: 0 });
    }, [store, height]),
  );

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
