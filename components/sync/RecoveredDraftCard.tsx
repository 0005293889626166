import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showSaveError } from '@/hooks/showSaveError';
import { getRecoveryActions, type RecoveredDraft } from '@/hooks/useSyncRecovery';
import { showToast } from '@/stores/toastStore';

import { DiscardButton } from './DiscardButton';
import { RecordPreview } from './RecordPreview';

export const RecoveredDraftCard = ({ kind, id, data }: RecoveredDraft) => {
  const { t } = useTranslation('sync');

  const restoreDraft = () =>
    getRecoveryActions()
      .restoreRecoveredDraft({ kind, id })
      .then(() => showToast({ message: t('recovered.restored') }), showSaveError);

  return (
    <Card className="gap-2.5">
      <Text variant="strong">{t(`kinds.${kind}`)}</Text>
      <RecordPreview kind={kind} id={id} data={data} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          isCompact
          label={t('recovered.restore')}
          onPress={restoreDraft}
          className="shrink"
        />
        <DiscardButton subject="recovered" onDiscard={() => getRecoveryActions().discardRecoveredDraft({ kind, id })} />
      </View>
    </Card>
  );
};
