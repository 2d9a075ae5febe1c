import { useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// Keeps the hint or error below the input visible.
const INPUT_BOTTOM_MARGIN = 48;

/**
 * Returns props for a ScrollView inside a KeyboardAvoidingView. When the keyboard shrinks it, Android
 * scrolls the focused input into view and iOS does not.
 */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;

    function scrollToInput(left, top, width, height) {
      const viewport = viewportRef.current;
      const minOffsetY = top + height + INPUT_BOTTOM_MARGIN - viewport.height;
      if (minOffsetY > viewport.offsetY) scrollViewRef.current.scrollTo({ y: minOffsetY });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      // `measureLayout` does not call back for an input outside `scrollView`.
      if (scrollView)
        TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
