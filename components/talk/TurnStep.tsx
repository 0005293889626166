import { useTranslation } from 'react-i18next';
import { LabeledCard } from '@/components/ui/LabeledCard';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Text } from '@/components/ui/Text';

import type { Participant } from './useTalkState';

type PromptKind = 'speaking' | 'listening' | 'reflecting' | 'confirming';

const PromptCard = ({ participant: { name, pattern }, kind }: { participant: Participant; kind: PromptKind }) => {
  const { t } = useTranslation('compass');
  return (
    <LabeledCard label={t('talk.promptFor', { name })} labelColor={pattern === 'unsure' ? 'mist' : pattern}>
      <Text>{t(`talk.patterns.${pattern}.${kind}`)}</Text>
    </LabeledCard>
  );
};

type Props = { kind: 'speak' | 'reflect'; speaker: Participant; listener: Participant };

export const TurnStep = ({ kind, speaker, listener }: Props) => {
  const { t } = useTranslation('compass');
  const names = { speaker: speaker.name, listener: listener.name };
  return (
    <>
      <SceneBanner
        sky={kind === 'speak' ? 'ember' : 'violet'}
        title={t(`talk.${kind}.title`, names)}
        message={t(`talk.${kind}.message`)}
      />
      <LabeledCard label={t('tips.phrase')} tint="sea">
        <Text variant="quote">{t('quotation', { text: t(`talk.${kind}.phrase`) })}</Text>
      </LabeledCard>
      {kind === 'speak' ? (
        <>
          <PromptCard participant={speaker} kind="speaking" />
          <PromptCard participant={listener} kind="listening" />
        </>
      ) : (
        <>
          <PromptCard participant={listener} kind="reflecting" />
          <PromptCard participant={speaker} kind="confirming" />
        </>
      )}
    </>
  );
};
