import { type ComponentProps, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { NightScene } from '@/components/ui/NightScene';
import { PersonFigure } from '@/components/ui/PersonFigure';
import { COLORS } from '@/constants/tokens';

type Artwork = Pick<ComponentProps<typeof NightScene>, 'sky' | 'moon'> & { motif: ReactNode };

const LINE = { fill: 'none', stroke: COLORS.moon, strokeWidth: 2.5, strokeLinecap: 'round' } as const;

const GROUND_Y = 124;

const ARTWORK_BY_COURSE_ID: Record<string, Artwork> = {
  'resolving-conflict': {
    sky: 'ember',
    motif: (
      <>
        <Path
          {...LINE}
          d="M84 96C118 98 146 70 138 42C132 22 106 30 112 54C120 86 176 84 174 56C173 42 155 44 158 60C163 86 204 96 236 96"
        />
        <PersonFigure x={76} y={GROUND_Y} color="fight" tilt={4} />
        <PersonFigure x={244} y={GROUND_Y} color="freeze" tilt={-4} />
      </>
    )
  },
  'listening-and-repair': {
    sky: 'sea',
    motif: (
      <>
        <Path {...LINE} d="M130 56A14 14 0 0 1 130 72" />
        <Path {...LINE} opacity={0.8} d="M143 48A28 28 0 0 1 143 80" />
        <Path {...LINE} opacity={0.6} d="M156 40A42 42 0 0 1 156 88" />
        <Path {...LINE} opacity={0.4} d="M169 32A56 56 0 0 1 169 96" />
        <PersonFigure x={102} y={GROUND_Y} color="lamp" tilt={3} />
        <PersonFigure x={220} y={GROUND_Y} color="sea" tilt={-10} />
      </>
    )
  },
  'loving-boundaries': {
    sky: 'violet',
    moon: { xPercent: 50, yPercent: 32, radius: 12 },
    motif: (
      <>
        <Path {...LINE} d="M132 120V78M188 120V78M132 92Q160 66 188 92M146 120V83M160 120V79M174 120V83M132 108H188" />
        <PersonFigure x={90} y={GROUND_Y} color="fawn" tilt={2} />
        <PersonFigure x={230} y={GROUND_Y} color="lamp" tilt={-2} />
      </>
    )
  }
};

const DEFAULT_ARTWORK: Artwork = {
  sky: 'dusk',
  moon: { xPercent: 74, yPercent: 30, radius: 12 },
  motif: (
    <>
      <PersonFigure x={134} y={GROUND_Y} color="sea" tilt={6} />
      <PersonFigure x={186} y={GROUND_Y} color="fawn" tilt={-6} />
    </>
  )
};

export const CourseArtwork = memo(function CourseArtwork({ courseId = '' }: { courseId?: string }) {
  const { motif, ...scene } = ARTWORK_BY_COURSE_ID[courseId] ?? DEFAULT_ARTWORK;
  return (
    <View aria-hidden className="h-32 overflow-hidden">
      <NightScene {...scene} hillsHeightPercent={38} />
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox="0 0 320 120" preserveAspectRatio="xMidYMax meet">
          {motif}
        </Svg>
      </View>
    </View>
  );
});
