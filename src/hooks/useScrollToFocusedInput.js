import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '../theme';

/** Returns the props of a `ScrollView` that the keyboard shrinks, to keep its focused input visible. */
export function useScrollToFocusedInput() {
  const ref = useRef(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    function scrollToInput(_x, y, _width, height) {
      const offset = y + height + spacing.md - viewportHeight.current;
      ref.current?.scrollTo({ y: Math.max(0, Math.min(y, offset)) });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        ref.current.getInnerViewRef(),
        scrollToInput,
      ),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref,
    onLayout(event) {
      viewportHeight.current = event.nativeEvent.layout.height;
    },
  };
}
