import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { Button } from '@/components/ui/Button';
import { NightScene } from '@/components/ui/NightScene';
import { Text } from '@/components/ui/Text';
import lifebuoyIcon from '@iconify-icons/mdi/lifebuoy';
import { useNavigation } from '@react-navigation/native';

const MOON = { xPercent: 64, yPercent: 46, radius: 36 };

export const WelcomeScreen = () => {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView contentContainerClassName="grow">
      <View className="min-h-44 grow items-start px-1" style={{ paddingTop: insets.top + 4 }}>
        <NightScene moon={MOON} hasGround />
        <Button
          variant="text"
          isCompact
          label={t('welcome.howItWorks')}
          onPress={() => navigation.navigate('Introduction')}
        />
      </View>
      <View className="-mt-3 gap-3 px-5 pb-6">
        <Text role="heading" variant="display">
          {t('common:appName')}
        </Text>
        <Text className="mb-1">{t('welcome.purpose')}</Text>
        <Button label={t('welcome.continueWithEmail')} onPress={() => navigation.navigate('SignIn')} />
        <AppleSignInButton />
        <Button
          variant="lamp"
          icon={lifebuoyIcon}
          label={t('welcome.firstAid')}
          onPress={() => navigation.navigate('FirstAid')}
        />
        <Text variant="small" color="mist" className="text-center">
          {t('common:disclaimer')}
        </Text>
      </View>
    </ScrollView>
  );
};
