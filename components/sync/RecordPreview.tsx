import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecords';
import type { GenogramRelationData, RecordData, RecordReference, RecordWrite } from '@leeward/domain';

import { describeRecord } from './describeRecord';

type Props = RecordReference & {
  data: RecordData | null;
  /** The fields that differ from this data are marked. */
  comparedData?: RecordData;
};

const RelationPreview = ({ fromId, toId }: GenogramRelationData) => {
  const { t } = useTranslation('sync');
  const first = useRecord('genogramPerson', fromId).record?.data.name || t('unnamedPerson');
  const second = useRecord('genogramPerson', toId).record?.data.name || t('unnamedPerson');
  return <Text>{t('relationPeople', { first, second })}</Text>;
};

export const RecordPreview = ({ kind, id, data, comparedData }: Props) => {
  const { t } = useTranslation('sync');
  if (data && 'fromId' in data) return <RelationPreview {...data} />;

  const comparedFields = comparedData && describeRecord({ kind, id, data: comparedData } as RecordWrite);
  return describeRecord({ kind, id, data } as RecordWrite).map(({ key, label, text }) => (
    <View key={key}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" className="shrink">
          {label}
        </Text>
        {comparedFields?.every((field) => field.key !== key || field.text !== text) && (
          <Tag label={t('versions.differs')} color="lamp" isCompact />
        )}
      </View>
      <Text selectable>{text}</Text>
    </View>
  ));
};
