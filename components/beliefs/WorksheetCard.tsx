import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import { type BeliefWorksheet, getResumeStepIndex, getWorksheetTimestamp, WORKSHEET_STEPS } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

export const WorksheetCard = ({ worksheet }: { worksheet: BeliefWorksheet }) => {
  const { t } = useTranslation('beliefs');
  const navigation = useNavigation();
  const { data } = worksheet;
  const isDone = data.status === 'done';

  return (
    <Card className="gap-1.5" onPress={() => navigation.navigate('BeliefWorksheet', { worksheetId: worksheet.id })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline">{formatDate(getWorksheetTimestamp(worksheet))}</Text>
        {isDone ? (
          <Tag isCompact label={`${data.strengthBefore} → ${data.strengthAfter ?? data.strengthBefore}`} />
        ) : (
          <Tag isCompact color="lamp" label={t('draft')} />
        )}
      </View>
      <Text color={isDone ? 'mist' : 'ink'} numberOfLines={2}>
        {data.thought.trim() || t('untitled')}
      </Text>
      {isDone ? (
        <Text variant="quote" numberOfLines={4}>
          {data.alternative}
        </Text>
      ) : (
        <Text variant="smallStrong" color="lamp">
          {t('resume', { step: getResumeStepIndex(data) + 1, total: WORKSHEET_STEPS.length })}
        </Text>
      )}
    </Card>
  );
};
