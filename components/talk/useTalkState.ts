import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pattern } from '@leeward/domain';

export type Participant = { name: string; pattern: Pattern | 'unsure' };
type ParticipantKey = 'first' | 'second';

export const TALK_STEPS = [
  { kind: 'participants' },
  { kind: 'pause' },
  { kind: 'speak', speaker: 'first', listener: 'second' },
  { kind: 'reflect', speaker: 'first', listener: 'second' },
  { kind: 'speak', speaker: 'second', listener: 'first' },
  { kind: 'reflect', speaker: 'second', listener: 'first' },
  { kind: 'agreement' }
] as const;

const NEW_PARTICIPANT: Participant = { name: '', pattern: 'unsure' };

/** The state lives in memory only: two people share this screen, and nothing about the other one is stored. */
export const useTalkState = () => {
  const { t } = useTranslation('compass');
  const [stepIndex, setStepIndex] = useState(0);
  const [participants, setParticipants] = useState({ first: NEW_PARTICIPANT, second: NEW_PARTICIPANT });
  const [agreement, setAgreement] = useState('');

  return {
    step: TALK_STEPS[stepIndex] ?? TALK_STEPS[0],
    stepIndex,
    setStepIndex,
    participants,
    setParticipant: (key: ParticipantKey, participant: Participant) =>
      setParticipants({ ...participants, [key]: participant }),
    getNamedParticipant: (key: ParticipantKey): Participant => ({
      ...participants[key],
      name: participants[key].name.trim() || t(`talk.participants.${key}`)
    }),
    agreement,
    setAgreement
  };
};
