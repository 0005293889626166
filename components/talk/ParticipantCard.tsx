import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { RadioChips } from '@/components/ui/RadioGroup';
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
      <Text variant="small">{t('talk.participants.question')}</Text>
      <RadioChips
        label={label}
        options={PATTERN_CHOICES}
        value={participant.pattern}
        getOptionLabel={(pattern) => t(`talk.patterns.${pattern}.choice`)}
        getOptionColor={(pattern) => (pattern === 'unsure' ? 'mist' : pattern)}
        onChange={(pattern) => onChange({ ...participant, pattern })}
      />
    </Card>
  );
};
