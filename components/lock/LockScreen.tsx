import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { LandingLayout } from '@/components/welcome/LandingLayout';
import { unlockApp } from '@/stores/appLockStore';
import unlockIcon from '@iconify-icons/mdi/lock-open-outline';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

// Without this handler, Android's Back would reach the hidden navigator and close the user's screen.
const exitOnBack = () => {
  BackHandler.exitApp();
  return true;
};

export const LockScreen = () => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { mutate: requestUnlock, error } = useMutation({ mutationFn: unlockApp });

  useFocusEffect(useCallback(() => BackHandler.addEventListener('hardwareBackPress', exitOnBack).remove, []));

  // Prompts once. A cancelled prompt makes the app active again, which must not start another.
  useEffect(() => {
    if (AppState.currentState === 'active') return requestUnlock();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      requestUnlock();
    });
    return () => subscription.remove();
  }, [requestUnlock]);

  return (
    <LandingLayout
      message={t('lock.message')}
      footer={<Button variant="text" isCompact label={t('rows.help')} onPress={() => navigation.navigate('Help')} />}
    >
      <ErrorNotice error={error} />
      <Button icon={unlockIcon} label={t('lock.unlock')} onPress={requestUnlock} />
    </LandingLayout>
  );
};
