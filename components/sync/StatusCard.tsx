import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { syncNow, useSyncStatus } from '@/hooks/useSyncStatus';
import { formatDate } from '@/utils/dates';

import { summarizeStatus } from './summarizeStatus';

export const StatusCard = () => {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const { phase, lastSyncedAt } = status;
  const { icon, color, text } = summarizeStatus(status);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={icon} color={color} size={48} />
        <View className="flex-1" aria-live="polite">
          <Text variant="strong">{text}</Text>
          {lastSyncedAt && (
            <Text variant="small">{t('lastSynced', { date: formatDate(lastSyncedAt, 'fullWithTime') })}</Text>
          )}
        </View>
      </View>
      {(phase === 'offline' || phase === 'failed') && <Text variant="small">{t(`explanations.${phase}`)}</Text>}
      {phase !== 'offline' && (
        <Button variant="secondary" isCompact label={t('syncNow')} isLoading={phase === 'syncing'} onPress={syncNow} />
      )}
    </Card>
  );
};
