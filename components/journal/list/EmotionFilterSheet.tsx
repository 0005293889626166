import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { countEmotions, type JournalEntry } from '@leeward/domain';

import { EmotionChip } from '../EmotionChip';

type Props = {
  entries: JournalEntry[];
  selectedName: string | undefined;
  onSelect: (name: string | undefined) => void;
  onClose: () => void;
};

/** Offers the emotions that occur in the journal, most frequent first. */
export const EmotionFilterSheet = ({ entries, selectedName, onSelect, onClose }: Props) => {
  const { t } = useTranslation('journal');
  const emotionCounts = useMemo(() => countEmotions(entries), [entries]);
  return (
    <Sheet isOpen title={t('list.filterByEmotion')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('list.filterByEmotion')} className="flex-row flex-wrap gap-x-2">
        <Chip
          role="radio"
          label={t('list.anyEmotion')}
          isSelected={!selectedName}
          onPress={() => onSelect(undefined)}
        />
        {emotionCounts.map(({ name }) => (
          <EmotionChip key={name} role="radio" name={name} isSelected={name === selectedName} onPress={onSelect} />
        ))}
      </View>
    </Sheet>
  );
};
