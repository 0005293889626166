import { useState } from 'react';
import { type AccessibilityActionEvent, type NativeSyntheticEvent, View } from 'react-native';
import { type ColorName, COLORS, MIN_TOUCH_SIZE } from '@/constants/tokens';
import NativeSlider from '@react-native-community/slider';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_DIRECTIONS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

type Props = {
  label: string;
  /** What a screen reader says after the label, such as "6 of 10". */
  valueText: string;
  /** An integer from 0 to `maximumValue`. */
  value: number;
  maximumValue: number;
  /** The change for one screen reader swipe or arrow key. */
  increment?: number;
  color?: ColorName;
  onChange: (value: number) => void;
  /** Called after the last `onChange` of a drag, a swipe or a key press. */
  onCommit?: (value: number) => void;
};

export const Slider = ({
  label,
  valueText,
  value,
  maximumValue,
  increment = 1,
  color = 'sea',
  onChange,
  onCommit
}: Props) => {
  // A `value` that changes during a drag would pull the thumb from under the finger.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  const commitValue = (finalValue: number) => {
    setDragStartValue(null);
    onChange(finalValue);
    onCommit?.(finalValue);
  };
  const stepValue = (direction: number) =>
    commitValue(Math.min(maximumValue, Math.max(0, value + direction * increment)));

  const stepHandlers = {
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      stepValue(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) => {
      const direction = KEY_DIRECTIONS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      stepValue(direction);
    }
  };

  // The library's own element announces a percentage and ignores the keyboard, so the wrapper is the accessible one.
  return (
    <View
      accessible
      // iOS sets the adjustable trait for this prop only, not for role="slider".
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximumValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      {...stepHandlers}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          step={1}
          value={dragStartValue ?? value}
          maximumValue={maximumValue}
          thumbTintColor={COLORS[color]}
          minimumTrackTintColor={COLORS[color]}
          maximumTrackTintColor={COLORS.raised}
          style={{ height: MIN_TOUCH_SIZE }}
          onSlidingStart={() => setDragStartValue(value)}
          onValueChange={(draggedValue) => dragStartValue !== null && onChange(draggedValue)}
          onSlidingComplete={commitValue}
        />
      </View>
    </View>
  );
};
