import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { PLAYABLE_TYPES, type PlayableType } from '@leeward/domain';

type Props = { selectedType: PlayableType | null; onSelect: (type: PlayableType | null) => void };

export const TypeFilter = ({ selectedType, onSelect }: Props) => {
  const { t } = useTranslation(['library', 'common']);
  return (
    <View role="radiogroup" aria-label={t('filterByType')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1.5"
      >
        {[null, ...PLAYABLE_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={type ? t(`common:contentTypes.${type}`) : t('allTypes')}
            isSelected={type === selectedType}
            onPress={() => onSelect(type)}
          />
        ))}
      </ScrollView>
    </View>
  );
};
