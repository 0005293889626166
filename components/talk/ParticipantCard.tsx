import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PATTERNS } from '@leeward/domain';

import type { Participant } from './useTalkState';

const PATTERN_CHOICES = [...PATTERNS, 'unsure'] as const;

type Props = { label: string; participant: Participant; onChange: (participant: Participant) => void };

export const ParticipantCard = ({ label, participant, onChange }: Props) => {
  const { t } = useTranslation('compass');
  return (
    <Card className="gap-2">
      <TextField
        label={label}
        placeholder={t('talk.participants.name')}
        autoComplete="off"
        value={participant.name}
        onChangeText={(name) => onChange({ ...participant, name })}
      />
      <Text variant="small" color="mist">
        {t('talk.participants.question')}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {PATTERN_CHOICES.map((pattern) => (
          <Chip
            key={pattern}
            role="radio"
            label={t(`talk.patterns.${pattern}.choice`)}
            isSelected={participant.pattern === pattern}
            selectedColor={pattern === 'unsure' ? 'mist' : pattern}
            onPress={() => onChange({ ...participant, pattern })}
          />
        ))}
      </View>
    </Card>
  );
};
