import { useTranslation } from 'react-i18next';
import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNavigation } from '@react-navigation/native';

import { LandingLayout } from './LandingLayout';

export const WelcomeScreen = () => {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  return (
    <LandingLayout
      message={t('welcome.purpose')}
      sceneAction={
        <Button
          variant="text"
          isCompact
          label={t('welcome.howItWorks')}
          onPress={() => navigation.navigate('Introduction')}
        />
      }
      footer={
        <Text variant="small" className="text-center">
          {t('common:disclaimer')}
        </Text>
      }
    >
      <Button label={t('welcome.continueWithEmail')} onPress={() => navigation.navigate('SignIn')} />
      <AppleSignInButton />
    </LandingLayout>
  );
};
