import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';

/** A slider that also shows its label and its value. */
export const RatingSlider = (props: ComponentProps<typeof Slider>) => (
  <View>
    <View aria-hidden className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="strong" className="shrink">
        {props.label}
      </Text>
      <Text variant="smallStrong" color={props.color}>
        {props.valueText}
      </Text>
    </View>
    <Slider {...props} />
  </View>
);
