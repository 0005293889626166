import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with dividers between them. */
export const ListGroup = ({ children }: { children: ReactNode }) => (
  <Card hasPadding={false}>
    {/* The negative margin moves the first row's divider outside the card, which clips it. */}
    <View className="-mt-px">
      {Children.map(children, (row) => row && <View className="border-t border-line">{row}</View>)}
    </View>
  </Card>
);
