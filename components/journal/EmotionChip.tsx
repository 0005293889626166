import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';

import { getEmotionColor, getEmotionLabel } from './emotionAppearance';

type Props = { name: string; role: 'checkbox' | 'radio'; isSelected: boolean; onPress: (name: string) => void };

export const EmotionChip = ({ name, onPress, ...chipProps }: Props) => {
  const { t } = useTranslation('journal');
  return (
    <Chip
      {...chipProps}
      label={getEmotionLabel(t, name)}
      selectedColor={getEmotionColor(name)}
      onPress={() => onPress(name)}
    />
  );
};
