import { useEffect } from 'react';
import { getServices } from '@/services/registry';
import { useNavigation } from '@react-navigation/native';

const STORAGE_KEY = 'pendingInviteCode';

/** Stored on the device, because the app may be closed while the user fetches their sign-up code. */
export const storePendingInvite = (code: string) => getServices().storage.setItem(STORAGE_KEY, code);

/** Opens Join, once, for an invite link that was opened before sign-in. */
export const usePendingInvite = (): void => {
  const navigation = useNavigation();
  useEffect(() => {
    const openPendingInvite = async () => {
      const { storage } = getServices();
      const code = await storage.getItem(STORAGE_KEY);
      if (code === null) return;
      await storage.removeItems([STORAGE_KEY]);
      navigation.navigate('Join', { code });
    };
    void openPendingInvite();
  }, [navigation]);
};
