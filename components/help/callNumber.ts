import { Linking } from 'react-native';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/stores/toastStore';
import { createPhoneUrl } from '@leeward/domain';

/** Opens the dialler. On a device without one, such as a tablet, shows the number to dial elsewhere. */
export const callNumber = (number: string): void => {
  const showFailure = () => showToast({ message: i18n.t('call.failed', { ns: 'help', number }) });
  const phoneUrl = createPhoneUrl(number);
  if (phoneUrl) Linking.openURL(phoneUrl).catch(showFailure);
  else showFailure();
};
