import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useKeepAwake } from 'expo-keep-awake';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { applyOpacity } from '@/constants/tokens';
import type { BreathCue } from '@leeward/domain';

import { useBreathPacer } from './useBreathPacer';

/** Scales with empty and with full lungs, from the outer ring to the core. */
const RINGS = [
  { opacity: 0.09, scales: [0.66, 1] },
  { opacity: 0.16, scales: [0.57, 0.83] },
  { opacity: 1, scales: [0.48, 0.66] }
];
/** Below this size the label does not fit in the core, so it goes below the rings. */
const COMPACT_SIZE = 240;
const COMPACT_RING_SCALE = 0.8;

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
  const isCompact = size < COMPACT_SIZE * useFontScale();
  const ringSize = isCompact ? size * COMPACT_RING_SCALE : size;
  const label = phase && t(`phases.${phase}`);

  return (
    <>
      {isPlaying && <KeepAwake />}
      <View className="items-center justify-center" style={{ width: ringSize, height: ringSize }}>
        {RINGS.map((ring) => (
          <Ring key={ring.opacity} {...ring} size={ringSize} fullness={fullness} />
        ))}
        {!isCompact && (
          <Text variant="heading" color="night">
            {label}
          </Text>
        )}
        <Text variant={isCompact ? 'heading' : 'body'} color="night">
          {remainingSec}
        </Text>
      </View>
      {isCompact && (
        <Text variant="strong" className="min-h-[1.375rem]">
          {label}
        </Text>
      )}
    </>
  );
};
