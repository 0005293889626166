import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { LabeledValueBar } from '@/components/writing/ValueBar';
import {
  type JournalEmotion,
  type JournalEntryData,
  type JournalTextField,
  MAX_EMOTION_INTENSITY
} from '@leeward/domain';

import { getEmotionColor, getEmotionLabel } from '../emotionAppearance';

const EmotionBar = ({ name, intensity }: JournalEmotion) => {
  const { t } = useTranslation('journal');
  return (
    <View accessible>
      <LabeledValueBar
        label={getEmotionLabel(t, name)}
        value={intensity}
        valueText={t('intensityValue', { intensity })}
        maximumValue={MAX_EMOTION_INTENSITY}
        color={getEmotionColor(name)}
      />
    </View>
  );
};

export const EntryContent = ({ entry }: { entry: JournalEntryData }) => {
  const { t } = useTranslation(['journal', 'common']);
  const { emotions, reactionPattern: pattern } = entry;

  const renderText = (field: JournalTextField, variant: 'body' | 'quote') =>
    entry[field].trim() !== '' && (
      <Section title={t(`fields.${field}`)}>
        <Text selectable variant={variant} className="-mt-1">
          {entry[field].trim()}
        </Text>
      </Section>
    );

  return (
    <View className="grow gap-4 pb-2">
      {emotions.length > 0 && (
        <Card className="gap-3">
          {emotions.map((emotion, index) => (
            <EmotionBar key={index} {...emotion} />
          ))}
        </Card>
      )}
      {renderText('situation', 'body')}
      {pattern && (
        <Section title={t('fields.reactionPattern')}>
          <View className="flex-row">
            <Tag color={pattern} label={`${t(`common:patterns.${pattern}`)} · ${t(`patternHints.${pattern}`)}`} />
          </View>
        </Section>
      )}
      {renderText('reaction', 'body')}
      {renderText('insight', 'quote')}
      {renderText('differentlyNote', 'quote')}
    </View>
  );
};
