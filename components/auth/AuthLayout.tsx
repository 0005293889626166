import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/BackButton';
import { NightScene } from '@/components/ui/NightScene';
import { Text } from '@/components/ui/Text';
import { usePreventRemove } from '@react-navigation/native';

const MOON = { xPercent: 72, yPercent: 40, radius: 22 };

type Props = { title: string; onBack?: () => void; children: ReactNode };

/** A form in a bottom panel over the night scene. The scene shrinks when the keyboard opens. */
export const AuthLayout = ({ title, onBack, children }: Props) => {
  const insets = useSafeAreaInsets();
  // The system's Back does the same as the button, so it keeps what was typed in the previous step.
  usePreventRemove(onBack !== undefined, () => onBack?.());
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <View className="grow items-start px-2 pb-14" style={{ paddingTop: insets.top + 8 }}>
        <NightScene moon={MOON} hillsHeightPercent={40} />
        <BackButton onPress={onBack} />
      </View>
      <View className="-mt-7 gap-4 rounded-t-[28px] bg-night px-5 py-6">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </View>
    </ScrollView>
  );
};
