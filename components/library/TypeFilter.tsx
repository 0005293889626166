import { useTranslation } from 'react-i18next';
import type { ChipProps } from '@/components/ui/Chip';
import { ChipBar } from '@/components/ui/ChipBar';
import { PLAYABLE_TYPES, type PlayableType } from '@leeward/domain';

type Props = { selectedType: PlayableType | null; onSelect: (type: PlayableType | null) => void };

export const TypeFilter = ({ selectedType, onSelect }: Props) => {
  const { t } = useTranslation(['library', 'common']);
  const chips = [null, ...PLAYABLE_TYPES].map<ChipProps>((type) => ({
    role: 'radio',
    label: type ? t(`common:contentTypes.${type}`) : t('allTypes'),
    isSelected: type === selectedType,
    onPress: () => onSelect(type)
  }));
  return <ChipBar role="radiogroup" label={t('filterByType')} chips={chips} />;
};
