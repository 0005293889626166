import { deleteAccount, fetchUserData, revokeSession, updateProfile } from '@/api/account';
import { getServices } from '@/services/registry';
import { endSession, updateSessionUser } from '@/stores/sessionStore';
import type { ProfileChanges } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

import { syncNow } from './useSyncStatus';

export const saveProfile = async (changes: ProfileChanges): Promise<void> =>
  updateSessionUser(await updateProfile(changes));

export const useSignOut = () =>
  useMutation({
    mutationFn: () => {
      // Signing out must work offline. The token is then deleted here and expires on the server.
      revokeSession().catch(() => undefined);
      return endSession('signed_out');
    }
  });

export const useDeleteAccount = () =>
  useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await endSession('account_deleted');
    }
  });

export const useExportUserData = () =>
  useMutation({
    mutationFn: async () => {
      await syncNow();
      const content = JSON.stringify(await fetchUserData(), null, 2);
      await getServices().fileSharing.shareFile({
        fileName: 'leeward-data.json',
        mimeType: 'application/json',
        content
      });
    }
  });
