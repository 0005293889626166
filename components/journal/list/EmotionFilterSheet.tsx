import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChips } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { countEmotions, type JournalEntry } from '@leeward/domain';

import { getEmotionColor, getEmotionLabel } from '../emotionAppearance';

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
      <RadioChips
        label={t('list.filterByEmotion')}
        options={[undefined, ...emotionCounts.map(({ name }) => name)]}
        value={selectedName}
        getOptionLabel={(name) => (name ? getEmotionLabel(t, name) : t('list.anyEmotion'))}
        getOptionColor={(name) => (name ? getEmotionColor(name) : 'sea')}
        onChange={onSelect}
      />
    </Sheet>
  );
};
