import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { LocalRecord } from '@/sync/types';

import { EarlierVersionItem } from './EarlierVersionItem';
import { RecordPreview } from './RecordPreview';

export const ConflictCard = (record: LocalRecord) => {
  const { t } = useTranslation('sync');
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="strong" className="shrink">
          {t(`kinds.${record.kind}`)}
        </Text>
        <Tag label={t('versions.current')} isCompact />
      </View>
      <RecordPreview kind={record.kind} id={record.id} data={record.data} />
      {record.earlierVersions.map((version) => (
        <EarlierVersionItem key={version.id} record={record} version={version} />
      ))}
    </Card>
  );
};
