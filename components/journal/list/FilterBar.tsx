import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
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

  return (
    <View role="group" aria-label={t('list.filters')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1.5"
      >
        <Chip
          icon={filterIcon}
          label={filter.emotion ? getEmotionLabel(t, filter.emotion) : t('list.emotionFilter')}
          isSelected={filter.emotion !== undefined}
          selectedColor={filter.emotion ? getEmotionColor(filter.emotion) : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        {PATTERNS.map((pattern) => (
          <Chip
            key={pattern}
            role="checkbox"
            label={t(`patterns.${pattern}`, { ns: 'common' })}
            isSelected={pattern === filter.pattern}
            selectedColor={pattern}
            onPress={() => updateFilter({ pattern: pattern === filter.pattern ? undefined : pattern })}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <EmotionFilterSheet
          entries={entries}
          selectedName={filter.emotion}
          onSelect={selectEmotion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};
