import type { ComponentProps } from 'react';
import { MessageCard } from '@/components/ui/MessageCard';
import { Spinner } from '@/components/ui/Spinner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** The empty card of a list of records. During a device's first sync it would suggest that the writing is gone. */
export const NoRecordsCard = (props: ComponentProps<typeof MessageCard>) => {
  const { lastSyncedAt, phase } = useSyncStatus();
  return lastSyncedAt === null && phase === 'syncing' ? <Spinner /> : <MessageCard {...props} />;
};
