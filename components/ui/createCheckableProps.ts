import type { NativeSyntheticEvent } from 'react-native';

/** Returns the props that make a Pressable a radio or a checkbox. */
export const createCheckableProps = (role: 'radio' | 'checkbox', isChecked: boolean, onPress: () => void) => ({
  role,
  'aria-checked': isChecked,
  onPress: () => onPress(),
  // react-native-web handles Space only for the button role.
  onKeyDown: (event: NativeSyntheticEvent<{ key: string; repeat?: boolean }>) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) onPress();
  }
});
