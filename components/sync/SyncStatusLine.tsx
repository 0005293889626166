import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useNavigation } from '@react-navigation/native';

import { summarizeStatus } from './summarizeStatus';

export const SyncStatusLine = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { icon, color, text } = summarizeStatus(status);
  const reviewCount = status.recoveredDraftCount + status.conflictCount;

  return (
    <Pressable
      role="button"
      accessibilityHint={t('status.hint')}
      onPress={() => navigation.navigate('Sync')}
      className="min-h-touch max-w-full shrink flex-row items-center gap-2 self-start active:opacity-70"
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="small" className="shrink">
        {text}
        {reviewCount > 0 && (
          <Text variant="smallStrong" color="lamp">{` · ${t('status.toReview', { count: reviewCount })}`}</Text>
        )}
      </Text>
    </Pressable>
  );
};
