import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Slider } from '@/components/ui/Slider';

import { ValueLabel } from './ValueLabel';

/** A slider that also shows its label and its value. */
export const RatingSlider = (props: ComponentProps<typeof Slider>) => (
  <View>
    <View aria-hidden>
      <ValueLabel {...props} />
    </View>
    <Slider {...props} />
  </View>
);
