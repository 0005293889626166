import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { GenogramHighlight } from '@leeward/domain';

import { describeHighlight } from './descriptions';

type Props = {
  highlights: GenogramHighlight[];
  selectedKey: string | undefined;
  onSelect: (key: string | undefined) => void;
};

export const HighlightBar = ({ highlights, selectedKey, onSelect }: Props) => {
  const { t } = useTranslation('genogram');
  if (highlights.length === 0) return null;
  return (
    <View role="group" aria-label={t('highlight')}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-5"
        data={highlights}
        ListHeaderComponent={
          <Text variant="overline" color="mist">
            {t('highlight')}
          </Text>
        }
        renderItem={({ item }) => (
          <Chip
            role="checkbox"
            label={`${describeHighlight(item)} · ${item.personIds.size}`}
            isSelected={item.key === selectedKey}
            selectedColor="moon"
            onPress={() => onSelect(item.key === selectedKey ? undefined : item.key)}
          />
        )}
      />
    </View>
  );
};
