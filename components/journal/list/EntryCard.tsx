import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import { getEntryExcerpt, getEntryMoment, type JournalEntry } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { formatEmotion, getEmotionColor } from '../emotionAppearance';
import { formatEntryDatePart, formatEntryTime } from '../entryDates';

type Props = JournalEntry & { query?: string };

export const EntryCard = memo(function EntryCard({ id, data, query }: Props) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const excerpt = getEntryExcerpt(data, query);
  const patternLabel = data.reactionPattern && t(`patterns.${data.reactionPattern}`, { ns: 'common' });
  const labelParts = [
    formatDate(getEntryMoment(data), 'fullWithTime'),
    ...data.emotions.map((emotion) => formatEmotion(t, emotion)),
    patternLabel,
    excerpt
  ];

  return (
    <Card
      hasPadding={false}
      label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('JournalEditor', { entryId: id })}
      className="flex-row gap-3 py-3.5 pl-3 pr-4"
    >
      <View className="min-w-[2.5rem] items-center">
        <Text variant="overline">{formatEntryDatePart(data, 'ddd')}</Text>
        <Text variant="heading">{formatEntryDatePart(data, 'D')}</Text>
      </View>
      <View className="flex-1 gap-2">
        {excerpt ? <Text numberOfLines={3}>{excerpt}</Text> : null}
        {data.emotions.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {data.emotions.map((emotion, index) => (
              <Tag key={index} isCompact label={formatEmotion(t, emotion)} color={getEmotionColor(emotion.name)} />
            ))}
          </View>
        )}
        <Text variant="caption">{[formatEntryTime(data), patternLabel].filter(Boolean).join(' · ')}</Text>
      </View>
    </Card>
  );
});
