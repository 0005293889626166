import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type FirstAidNeed, mentionsCrisis, suggestFirstAidNeed } from '@leeward/domain';

import { CrisisBanner } from './CrisisBanner';
import { NeedSuggestion } from './NeedSuggestion';
import { useDebouncedMatch } from './useDebouncedMatch';

const classifyText = (text: string): { need: FirstAidNeed | null; isCrisis: boolean; isBlank: boolean } => ({
  need: suggestFirstAidNeed(text),
  isCrisis: mentionsCrisis(text),
  isBlank: text.trim() === ''
});

/** Suggests a first-aid need from free text, which exists only in this component's state. */
export const NeedFinder = () => {
  const { t } = useTranslation('help');
  const [text, setText] = useState('');
  const { need, isCrisis, isBlank } = useDebouncedMatch(text, classifyText);

  return (
    <Section title={t('needFinder.title')}>
      <View>
        {/* Above the field, where the keyboard cannot cover it. The minimum height keeps the field from moving. */}
        <View className="min-h-20">
          <View role="status" className={need || !isCrisis ? 'pb-2' : undefined}>
            {need && <NeedSuggestion need={need} />}
            {!need && !isCrisis && <Text color="mist">{t(isBlank ? 'needFinder.hint' : 'needFinder.noMatch')}</Text>}
          </View>
          <CrisisBanner text={text} />
        </View>
        <TextField
          label={t('needFinder.label')}
          isLabelHidden
          placeholder={t('needFinder.placeholder')}
          value={text}
          onChangeText={setText}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
    </Section>
  );
};
