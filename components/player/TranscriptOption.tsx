import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { LabeledCard } from '@/components/ui/LabeledCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTimeline } from '@/hooks/useTimeline';
import { pausePlayback } from '@/stores/playback/engine';
import { type ContentItem, createTranscript, type TranscriptBlock } from '@leeward/domain';

const Block = ({ block }: { block: TranscriptBlock }) => {
  const { t } = useTranslation('player');
  switch (block.kind) {
    case 'heading':
      return (
        <Text role="heading" aria-level={3} variant="strong" color="sea" className="mt-2">
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <Text>{block.text}</Text>;
    case 'breathing':
      return (
        <LabeledCard tint="sea" label={t('transcript.breaths', { count: block.repeatCount })}>
          {block.phases.map(({ phase, seconds }, index) => (
            <Text key={index}>{t('transcript.phase', { phase: t(`phases.${phase}`), count: seconds })}</Text>
          ))}
        </LabeledCard>
      );
  }
};

const Transcript = ({ item }: { item: ContentItem }) => {
  const { timeline, query } = useTimeline(item);
  const blocks = createTranscript(timeline);
  return (
    <>
      <Text color="mist">{item.description}</Text>
      {blocks.map((block) => (
        <Block key={block.kind + block.startSec} block={block} />
      ))}
      {blocks.length === 0 && !query.data && <QueryFallback query={query} />}
    </>
  );
};

export const TranscriptOption = ({ item }: { item: ContentItem }) => {
  const { t } = useTranslation('player');
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => {
    pausePlayback();
    setIsOpen(true);
  };
  return (
    <>
      <Chip label={t('transcript.open')} onPress={openSheet} />
      <Sheet isOpen={isOpen} title={item.title} onClose={() => setIsOpen(false)}>
        <Transcript item={item} />
      </Sheet>
    </>
  );
};
