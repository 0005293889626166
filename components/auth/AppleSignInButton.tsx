import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import appleIcon from '@iconify-icons/mdi/apple';

import { useAppleSignIn } from './useAppleSignIn';

export const AppleSignInButton = () => {
  const { t } = useTranslation('auth');
  const { isAvailable, signIn } = useAppleSignIn();
  if (!isAvailable) return null;
  return (
    <>
      <Button
        variant="light"
        icon={appleIcon}
        label={t('welcome.signInWithApple')}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      <ErrorNotice error={signIn.error} />
    </>
  );
};
