import { NightScene } from '@/components/ui/NightScene';
import type { SKY_COLORS } from '@/constants/tokens';
import { useTimeline } from '@/hooks/useTimeline';
import type { ContentItem, ContentType } from '@leeward/domain';

import { BreathPacer } from './BreathPacer';
import { CoverHalo } from './CoverHalo';
import { LiveCaption } from './LiveCaption';
import { PlayerLayout } from './PlayerLayout';
import { SquareStage } from './SquareStage';

const SKIES: Partial<Record<ContentType, keyof typeof SKY_COLORS>> = {
  meditation: 'violet',
  regulation: 'ember',
  sound: 'dusk',
  story: 'dusk'
};

export const AudioPlayerView = ({ item }: { item: ContentItem }) => {
  const { timeline } = useTimeline(item);
  const hasPacer = timeline.breathCues.length > 0;
  const background = <NightScene sky={SKIES[item.type] ?? 'deep'} hillsHeightPercent={28} hasGround />;

  return (
    <PlayerLayout item={item} background={background} hasPacer={hasPacer}>
      <SquareStage
        renderContent={(size) =>
          hasPacer ? (
            <BreathPacer cues={timeline.breathCues} size={size} />
          ) : (
            <CoverHalo coverUrl={item.coverUrl} size={size} />
          )
        }
      />
      {item.type !== 'sound' && <LiveCaption captions={timeline.captions} />}
    </PlayerLayout>
  );
};
