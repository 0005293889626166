import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NightScene } from '@/components/ui/NightScene';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { SKY_COLORS } from '@/constants/tokens';

const MOON = { xPercent: 82, yPercent: 36, radius: 15 };

type Props = { label: string; text: string; sky: keyof typeof SKY_COLORS; action: ReactNode };

export const InspirationCard = ({ label, text, sky, action }: Props) => {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-[150px] gap-2 overflow-hidden rounded-card bg-surface p-4 pt-5">
      <NightScene sky={sky} moon={isLargeText ? undefined : MOON} hillsHeightPercent={44} />
      <Text variant="overline" color="lamp">
        {label}
      </Text>
      <Text variant="quote" className={isLargeText ? 'mb-6' : 'w-[76%]'}>
        {text}
      </Text>
      <View className="absolute bottom-0.5 right-1">{action}</View>
    </View>
  );
};
