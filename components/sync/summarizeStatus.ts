import type { SyncStatus } from '@/hooks/useSyncStatus';
import { i18n } from '@/locales/i18n';
import alertIcon from '@iconify-icons/mdi/alert-circle-outline';
import syncedIcon from '@iconify-icons/mdi/cloud-check-outline';
import offlineIcon from '@iconify-icons/mdi/cloud-off-outline';
import syncingIcon from '@iconify-icons/mdi/cloud-sync-outline';

/** Returns the one line that describes the state of the synchronization. */
export const summarizeStatus = ({ phase, unsentCount, refusedCount, lastSyncedAt }: SyncStatus) => {
  const t = i18n.getFixedT(null, 'sync');
  if (refusedCount > 0) {
    return { icon: alertIcon, color: 'lamp', text: t('status.refused', { count: refusedCount }) } as const;
  }
  if (phase === 'offline' || phase === 'failed') {
    const text = unsentCount > 0 ? t('status.waiting', { count: unsentCount }) : t(`status.${phase}`);
    return { icon: offlineIcon, color: 'mist', text } as const;
  }
  if (unsentCount > 0 || phase === 'syncing' || lastSyncedAt === null) {
    return { icon: syncingIcon, color: 'mist', text: t('status.syncing') } as const;
  }
  return { icon: syncedIcon, color: 'sea', text: t('status.synced') } as const;
};
