import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

const MAX_SIZE = 300;

type Props = { renderContent: (size: number) => ReactNode };

/** Takes the free height of the screen and centers the largest square that fits in it. */
export const SquareStage = ({ renderContent }: Props) => {
  const [size, setSize] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize(Math.min(layout.width, layout.height, MAX_SIZE));

  return (
    <View className="min-h-[132px] grow" onLayout={handleLayout}>
      <View className="absolute inset-0 items-center justify-center">{renderContent(size)}</View>
    </View>
  );
};
