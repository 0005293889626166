import { useEffect, useRef } from 'react';
import { Keyboard, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollView, TextInput } from 'react-native';

const INPUT_MARGIN = 12;

/** Scrolls the focused input into view when the keyboard opens, which iOS does not do for a multiline input. */
export const useKeyboardAwareScroll = () => {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) return;
      const inputRect = input.getBoundingClientRect();
      const viewportRect = viewport.getBoundingClientRect();
      const overlap = inputRect.bottom + INPUT_MARGIN - viewportRect.bottom;
      // The first line stays visible if the input is taller than the viewport.
      const distance = Math.min(overlap, inputRect.top - viewportRect.top);
      if (distance > 0) scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + distance });
    });
    return () => subscription.remove();
  }, []);

  const trackScrollOffset = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };

  return { scrollRef, scrollOffsetRef, trackScrollOffset };
};
