import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getServices } from '@/services/registry';
import { setAppLockEnabled, useAppLockStore } from '@/stores/appLockStore';
import { showErrorToast, showToast } from '@/stores/toastStore';
import lockIcon from '@iconify-icons/mdi/lock-outline';

export const AppLockRow = () => {
  const { t } = useTranslation('settings');
  const isEnabled = useAppLockStore((lock) => lock.isEnabled);

  const changeLock = async (isOn: boolean) => {
    if (isOn && !(await getServices().deviceLock?.isEnrolled())) {
      showToast({ message: t('lock.needsPasscode'), isError: true });
    } else await setAppLockEnabled(isOn);
  };

  return (
    <SwitchRow
      icon={lockIcon}
      title={t('lock.title')}
      subtitle={t('lock.subtitle')}
      isOn={isEnabled}
      onChange={(isOn) => changeLock(isOn).catch(showErrorToast)}
    />
  );
};
