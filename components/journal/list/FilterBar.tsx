import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChipProps } from '@/components/ui/Chip';
import { ChipBar } from '@/components/ui/ChipBar';
import filterIcon from '@iconify-icons/mdi/filter-variant';
import { PATTERNS } from '@leeward/domain';

import { getEmotionColor, getEmotionLabel } from '../emotionAppearance';

import { EmotionFilterSheet } from './EmotionFilterSheet';
import type { EntryListState } from './useEntryListState';

export const FilterBar = ({ list: { entries, filter, updateFilter } }: { list: EntryListState }) => {
  const { t } = useTranslation('journal');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectEmotion = (emotion: string | undefined) => {
    setIsSheetOpen(false);
    updateFilter({ emotion });
  };

  const emotionChip: ChipProps = {
    icon: filterIcon,
    label: filter.emotion ? getEmotionLabel(t, filter.emotion) : t('list.emotionFilter'),
    isSelected: filter.emotion !== undefined,
    selectedColor: filter.emotion ? getEmotionColor(filter.emotion) : undefined,
    onPress: () => setIsSheetOpen(true)
  };
  const patternChips = PATTERNS.map<ChipProps>((pattern) => ({
    role: 'checkbox',
    label: t(`patterns.${pattern}`, { ns: 'common' }),
    isSelected: pattern === filter.pattern,
    selectedColor: pattern,
    onPress: () => updateFilter({ pattern: pattern === filter.pattern ? undefined : pattern })
  }));

  return (
    <>
      <ChipBar label={t('list.filters')} chips={[emotionChip, ...patternChips]} />
      {isSheetOpen && (
        <EmotionFilterSheet
          entries={entries}
          selectedName={filter.emotion}
          onSelect={selectEmotion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
