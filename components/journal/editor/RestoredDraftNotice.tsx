import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { DiscardDialog } from '@/components/writing/DiscardDialog';

export const RestoredDraftNotice = ({ onDiscard }: { onDiscard: () => void }) => {
  const { t } = useTranslation('journal');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-control bg-surface pl-4">
      <Text variant="small" className="min-w-[8rem] flex-1 py-2">
        {t('editor.draftRestored')}
      </Text>
      <Button variant="text" isCompact label={t('editor.discardDraft')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <DiscardDialog onDiscard={onDiscard} onClose={() => setIsConfirming(false)} />}
    </View>
  );
};
