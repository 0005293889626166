import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EMOTION_FAMILIES, EMOTIONS_BY_FAMILY } from '@leeward/domain';

import { FAMILY_COLORS } from '../emotionAppearance';

import { EmotionChips } from './EmotionChips';

type Props = { selectedNames: string[]; onToggle: (name: string) => void; onClose: () => void };

export const EmotionVocabularySheet = ({ selectedNames, onToggle, onClose }: Props) => {
  const { t } = useTranslation(['journal', 'common']);
  return (
    <Sheet isOpen title={t('editor.allEmotions')} onClose={onClose}>
      {EMOTION_FAMILIES.map((family) => (
        <View key={family} className="gap-1">
          <Text role="heading" aria-level={3} variant="overline" color={FAMILY_COLORS[family]}>
            {t(`families.${family}`)}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <EmotionChips names={EMOTIONS_BY_FAMILY[family]} selectedNames={selectedNames} onToggle={onToggle} />
          </View>
        </View>
      ))}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
};
