import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectionAsync } from 'expo-haptics';
import { useField } from 'formik';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { PageHeading } from '@/components/ui/PageHeading';
import { RatingSlider } from '@/components/writing/RatingSlider';
import plusIcon from '@iconify-icons/mdi/plus';
import {
  COMMON_EMOTIONS,
  DEFAULT_EMOTION_INTENSITY,
  type JournalEmotion,
  MAX_EMOTION_INTENSITY
} from '@leeward/domain';

import { getEmotionColor, getEmotionLabel } from '../emotionAppearance';

import { EmotionChips } from './EmotionChips';
import { EmotionVocabularySheet } from './EmotionVocabularySheet';

export const EmotionsField = ({ isNewEntry }: { isNewEntry: boolean }) => {
  const { t } = useTranslation('journal');
  const [{ value: emotions }, , { setValue: setEmotions }] = useField<JournalEmotion[]>('emotions');
  const [isVocabularyOpen, setIsVocabularyOpen] = useState(false);
  const selectedNames = emotions.map(({ name }) => name);
  const offeredNames = [...new Set([...COMMON_EMOTIONS, ...selectedNames])];

  const toggleEmotion = (name: string) => {
    void selectionAsync();
    void setEmotions(
      selectedNames.includes(name)
        ? emotions.filter((emotion) => emotion.name !== name)
        : [...emotions, { name, intensity: DEFAULT_EMOTION_INTENSITY }]
    );
  };
  const setIntensity = (name: string, intensity: number) =>
    void setEmotions(emotions.map((emotion) => (emotion.name === name ? { name, intensity } : emotion)));

  return (
    <View className="gap-2">
      <PageHeading
        title={t(isNewEntry ? 'editor.question' : 'editor.pastQuestion')}
        subtitle={isNewEntry ? t('editor.hint') : undefined}
      />
      <View role="group" aria-label={t('fields.emotions')} className="flex-row flex-wrap gap-x-2">
        <EmotionChips names={offeredNames} selectedNames={selectedNames} onToggle={toggleEmotion} />
        <Chip icon={plusIcon} label={t('editor.moreEmotions')} onPress={() => setIsVocabularyOpen(true)} />
      </View>
      {emotions.length > 0 && (
        <Card hasPadding={false} className="px-4 pb-1 pt-3">
          {emotions.map(({ name, intensity }) => (
            <RatingSlider
              key={name}
              label={getEmotionLabel(t, name)}
              valueText={t('intensityValue', { intensity })}
              value={intensity}
              maximumValue={MAX_EMOTION_INTENSITY}
              color={getEmotionColor(name)}
              onChange={(value) => setIntensity(name, value)}
            />
          ))}
        </Card>
      )}
      {isVocabularyOpen && (
        <EmotionVocabularySheet
          selectedNames={selectedNames}
          onToggle={toggleEmotion}
          onClose={() => setIsVocabularyOpen(false)}
        />
      )}
    </View>
  );
};
