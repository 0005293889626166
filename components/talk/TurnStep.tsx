import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Text } from '@/components/ui/Text';

import type { Participant } from './useTalkState';

type PromptKind = 'speaking' | 'listening' | 'reflecting' | 'confirming';

const PromptCard = ({ participant: { name, pattern }, kind }: { participant: Participant; kind: PromptKind }) => {
  const { t } = useTranslation('compass');
  return (
    <Card className="gap-1">
      <Text variant="overline" color={pattern === 'unsure' ? 'mist' : pattern}>
        {t('talk.promptFor', { name })}
      </Text>
      <Text>{t(`talk.patterns.${pattern}.${kind}`)}</Text>
    </Card>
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
      <Card tint="sea" className="gap-1.5">
        <Text variant="overline" color="sea">
          {t('tips.phrase')}
        </Text>
        <Text variant="quote">{t('quotation', { text: t(`talk.${kind}.phrase`) })}</Text>
      </Card>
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
