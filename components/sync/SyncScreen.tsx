import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useSyncRecovery } from '@/hooks/useSyncRecovery';

import { ConflictCard } from './ConflictCard';
import { RecoveredDraftCard } from './RecoveredDraftCard';
import { RecoverySection } from './RecoverySection';
import { RefusedChangeCard } from './RefusedChangeCard';
import { StatusCard } from './StatusCard';
import { SyncGuide } from './SyncGuide';

export const SyncScreen = () => {
  const { t } = useTranslation('sync');
  const { refusedChanges, recoveredDrafts, conflictedRecords } = useSyncRecovery();
  return (
    <Screen title={t('title')}>
      <StatusCard />
      <RecoverySection subject="refused" items={refusedChanges} ItemCard={RefusedChangeCard} />
      <RecoverySection subject="recovered" items={recoveredDrafts} ItemCard={RecoveredDraftCard} />
      <RecoverySection subject="versions" items={conflictedRecords} ItemCard={ConflictCard} />
      <SyncGuide />
    </Screen>
  );
};
