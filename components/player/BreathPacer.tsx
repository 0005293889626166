import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useKeepAwake } from 'expo-keep-awake';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/constants/tokens';
import type { BreathCue } from '@leeward/domain';

import { useBreathPacer } from './useBreathPacer';

/** Scales with empty and with full lungs, from the outer ring to the core. */
const RINGS = [
  { opacity: 0.09, scales: [0.66, 1] },
  { opacity: 0.16, scales: [0.57, 0.83] },
  { opacity: 1, scales: [0.48, 0.66] }
];
/** Below this size the label does not fit in the core, so it is drawn as a pill of its own. */
const COMPACT_SIZE = 260;

type RingProps = (typeof RINGS)[number] & { size: number; fullness: SharedValue<number> };

const Ring = ({ opacity, scales, size, fullness }: RingProps) => {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(fullness.get(), [0, 1], scales) }]
  }));
  const backgroundColor = applyOpacity('sea', opacity);
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: size, height: size, borderRadius: size / 2, backgroundColor },
        animatedStyle
      ]}
    />
  );
};

// A phone delivers no haptics once its screen locks.
const KeepAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

type Props = { cues: BreathCue[]; size: number };

export const BreathPacer = ({ cues, size }: Props) => {
  const { t } = useTranslation('player');
  const { phase, remainingSec, fullness, isPlaying } = useBreathPacer(cues);
  const isCompact = size < COMPACT_SIZE;

  return (
    <>
      {isPlaying && <KeepAwake />}
      {RINGS.map((ring) => (
        <Ring key={ring.opacity} {...ring} size={size} fullness={fullness} />
      ))}
      {phase && (
        <View className="items-center">
          <Text variant={isCompact ? 'smallStrong' : 'heading'} color="night" className="rounded-full bg-sea px-2">
            {t(`phases.${phase}`)}
          </Text>
          <Text variant={isCompact ? 'small' : 'body'} color="night">
            {remainingSec}
          </Text>
        </View>
      )}
    </>
  );
};
