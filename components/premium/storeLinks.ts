import { Linking, Platform } from 'react-native';
import { showToast } from '@/stores/toastStore';
import { getErrorMessage } from '@/utils/errorMessages';

/** The terms that the device's app store applies to a subscription. */
export const getTermsUrl = (): string | undefined =>
  Platform.select({
    ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    android: 'https://play.google.com/about/play-terms/'
  });

/** Keyed by the store of the purchase, which need not be this device's. */
export const SUBSCRIPTION_PAGE_URLS: Record<string, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions'
};

export const openStoreLink = (url: string): void =>
  void Linking.openURL(url).catch((error: unknown) => showToast({ message: getErrorMessage(error), isError: true }));
