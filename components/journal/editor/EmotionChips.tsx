import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';

import { getEmotionColor, getEmotionLabel } from '../emotionAppearance';

type Props = { names: readonly string[]; selectedNames: string[]; onToggle: (name: string) => void };

export const EmotionChips = ({ names, selectedNames, onToggle }: Props) => {
  const { t } = useTranslation('journal');
  return names.map((name) => (
    <Chip
      key={name}
      role="checkbox"
      label={getEmotionLabel(t, name)}
      isSelected={selectedNames.includes(name)}
      selectedColor={getEmotionColor(name)}
      onPress={() => onToggle(name)}
    />
  ));
};
