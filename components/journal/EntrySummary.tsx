import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { getEntryExcerpt, type JournalEntryData } from '@leeward/domain';

import { formatEmotion } from './emotionAppearance';
import { formatEntryDay } from './entryDates';

/** Two lines. An entry without text leads with its emotions, or else with its reaction pattern. */
export const EntrySummary = ({ entry }: { entry: JournalEntryData }) => {
  const { t } = useTranslation('journal');
  const today = useToday();
  const [headline, ...details] = [
    getEntryExcerpt(entry),
    entry.emotions.map((emotion) => formatEmotion(t, emotion)).join(', '),
    entry.reactionPattern && t(`patterns.${entry.reactionPattern}`, { ns: 'common' })
  ].filter(Boolean);

  return (
    <>
      <Text variant="strong" numberOfLines={1}>
        {headline}
      </Text>
      <Text variant="small" numberOfLines={1}>
        {[formatEntryDay(entry, today), ...details].join(' · ')}
      </Text>
    </>
  );
};
