import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showSaveError } from '@/hooks/showSaveError';
import { getRecoveryActions } from '@/hooks/useSyncRecovery';
import { showToast } from '@/stores/toastStore';
import type { LocalRecord } from '@/sync/types';
import { formatDate } from '@/utils/dates';
import type { EarlierVersion, RecordData } from '@leeward/domain';

import { DiscardButton } from './DiscardButton';
import { RecordPreview } from './RecordPreview';

type Props = {
  record: LocalRecord;
  version: EarlierVersion;
  isRestoreDisabled?: boolean;
  onRestore?: (data: RecordData) => void;
};

export const EarlierVersionItem = ({ record, version, isRestoreDisabled, onRestore }: Props) => {
  const { t } = useTranslation('sync');

  const restoreVersion = async () => {
    const data = await getRecoveryActions().restoreVersion(record, version.id);
    if (!data) return;
    onRestore?.(data);
    showToast({ message: t('versions.restored') });
  };

  return (
    <View className="gap-2.5 rounded-control border border-line bg-night p-3">
      <Text variant="smallStrong">
        {t('versions.writtenOn', { date: formatDate(version.updatedAt, 'fullWithTime') })}
      </Text>
      <RecordPreview kind={record.kind} id={record.id} data={version.data} comparedData={record.data} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          isCompact
          label={t('versions.restore')}
          isDisabled={isRestoreDisabled}
          onPress={() => restoreVersion().catch(showSaveError)}
        />
        <DiscardButton subject="versions" onDiscard={() => getRecoveryActions().discardVersion(record, version.id)} />
      </View>
    </View>
  );
};
