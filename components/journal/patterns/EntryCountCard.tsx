import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type EntryBucket, splitPeriod } from '@leeward/domain';

import { describeCountChange, formatDay, formatDayRange } from './patternTexts';
import type { PatternSectionProps } from './types';

// Divides 30, 90 and 365 days evenly, and leaves each bar wide enough for a thumb on the smallest phone.
const BAR_COUNT = 5;
const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

export const EntryCountCard = ({ period, onSelect }: PatternSectionProps) => {
  const { t } = useTranslation('journal');
  const buckets = splitPeriod(period, BAR_COUNT);
  const highestCount = Math.max(...buckets.map(({ entries }) => entries.length));

  const selectBucket = (bucket: EntryBucket) => {
    // The last bucket also holds the entries dated after today.
    const lastDay = bucket.lastDay === period.lastDay ? Infinity : bucket.lastDay;
    onSelect({ title: formatDayRange(bucket), filter: { dayRange: { firstDay: bucket.firstDay, lastDay } } });
  };

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading">
          {t('entryCount', { count: period.entries.length })}
        </Text>
        {period.previousEntries && (
          <Text variant="small">{describeCountChange(t, period.entries.length - period.previousEntries.length)}</Text>
        )}
      </View>
      <View className="-mx-1 flex-row">
        {buckets.map((bucket) => {
          const count = bucket.entries.length;
          return (
            <Pressable
              key={bucket.firstDay}
              role="button"
              aria-label={`${formatDayRange(bucket)}, ${t('entryCount', { count })}`}
              disabled={count === 0}
              onPress={() => selectBucket(bucket)}
              className="flex-1 items-center justify-end gap-1 active:opacity-70"
            >
              {count > 0 && <Text variant="smallStrong">{count}</Text>}
              <View
                className={count > 0 ? 'w-3/4 rounded-lg bg-sea' : 'w-3/4 rounded-lg bg-raised'}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (count / highestCount) * MAX_BAR_HEIGHT) }}
              />
              <Text variant="caption" className="text-center">
                {formatDay(bucket.firstDay)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
};
