import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/tokens';
import { useTimeline } from '@/hooks/useTimeline';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import { type ContentItem, findStartedCueIndex, type Timeline } from '@leeward/domain';

import { LiveCaption } from './LiveCaption';
import { PlayerLayout } from './PlayerLayout';
import { VideoSurface } from './playerViews';

/** Darkens the video behind the text. */
const Scrim = () => {
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={COLORS.night} stopOpacity={0.7} />
            <Stop offset="0.25" stopColor={COLORS.night} stopOpacity={0} />
            <Stop offset="0.55" stopColor={COLORS.night} stopOpacity={0} />
            <Stop offset="0.78" stopColor={COLORS.night} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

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
  const background = (
    <>
      <VideoSurface />
      <Scrim />
    </>
  );
  return (
    <PlayerLayout item={item} background={background}>
      <View className="grow gap-1">
        <StepHeading steps={timeline.steps} />
      </View>
      <LiveCaption captions={timeline.captions} isOverVideo />
    </PlayerLayout>
  );
};
