import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/tokens';
import { useTimeline } from '@/hooks/useTimeline';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import { type ContentItem, findStartedCueIndex, type Timeline } from '@leeward/domain';

import { CoverHalo } from './CoverHalo';
import { LiveCaption } from './LiveCaption';
import { PlayerLayout } from './PlayerLayout';
import { VideoSurface } from './playerViews';
import { SquareStage } from './SquareStage';

/** Darkens the video behind the text. */
const SCRIM_STOPS = [
  { offset: 0, color: COLORS.night, opacity: 0.7 },
  { offset: 0.25, color: COLORS.night, opacity: 0 },
  { offset: 0.55, color: COLORS.night, opacity: 0 },
  { offset: 0.78, color: COLORS.night, opacity: 0.92 }
];

const StepHeading = ({ steps }: Pick<Timeline, 'steps'>) => {
  const { t } = useTranslation('player');
  const stepIndex = usePlaybackStore(({ positionSec }) => Math.max(0, findStartedCueIndex(steps, positionSec)));
  const step = steps[stepIndex];
  if (!step) return null;
  return (
    <>
      <Text variant="overline" color="sea">
        {t('step', { number: stepIndex + 1, total: steps.length })}
      </Text>
      <Text variant="heading">{step.title}</Text>
    </>
  );
};

export const VideoPlayerView = ({ item }: { item: ContentItem }) => {
  const { timeline } = useTimeline(item);
  // The video has no frame to show until it first plays.
  const isBeforeStart = usePlaybackStore(({ status, positionSec }) => status !== 'playing' && positionSec === 0);
  const background = (
    <>
      <VideoSurface />
      <Gradient stops={SCRIM_STOPS} />
    </>
  );
  return (
    <PlayerLayout item={item} background={background}>
      <View className="grow gap-1">
        <StepHeading steps={timeline.steps} />
        {isBeforeStart && <SquareStage renderContent={(size) => <CoverHalo coverUrl={item.coverUrl} size={size} />} />}
      </View>
      <LiveCaption captions={timeline.captions} isOverVideo />
    </PlayerLayout>
  );
};
