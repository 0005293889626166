import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { NightScene } from '@/components/ui/NightScene';
import { Text } from '@/components/ui/Text';
import lifebuoyIcon from '@iconify-icons/mdi/lifebuoy';
import { useNavigation } from '@react-navigation/native';

const MOON = { xPercent: 66, yPercent: 52, radius: 34 };

type Props = { message: string; sceneAction?: ReactNode; children: ReactNode; footer: ReactNode };

/** The layout of Welcome and of the lock screen. Both keep first aid one tap away. */
export const LandingLayout = ({ message, sceneAction, children, footer }: Props) => {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView contentContainerClassName="grow">
      <View className="min-h-44 grow items-start px-1" style={{ paddingTop: insets.top + 4 }}>
        <NightScene moon={MOON} hasGround />
        {sceneAction}
      </View>
      <View className="-mt-3 gap-3 px-5 pb-6">
        <Text role="heading" variant="display">
          {t('common:appName')}
        </Text>
        <Text className="mb-1">{message}</Text>
        {children}
        <Button
          variant="lamp"
          icon={lifebuoyIcon}
          label={t('welcome.firstAid')}
          onPress={() => navigation.navigate('FirstAid')}
        />
        {footer}
      </View>
    </ScrollView>
  );
};
