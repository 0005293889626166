import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { applyOpacity, COLORS, RADII } from '@/constants/tokens';
import { createDiagramLines, type Genogram, getDiagramBounds } from '@leeward/domain';
import { Canvas, createPicture, Group, Picture, RoundedRect } from '@shopify/react-native-skia';

import { createScene } from '../drawing/createScene';
import { paintScene } from '../drawing/paintScene';
import type { LayOutText } from '../drawing/types';

import { useOverview } from './useOverview';
import type { ViewportControls } from './useViewport';

// Room for strokes and halos at the edge.
const MARGIN = 16;

type Props = {
  genogram: Genogram;
  selectedId: string | undefined;
  highlightedIds: Set<string> | undefined;
  transform: ViewportControls['transform'];
  scale: ViewportControls['scale'];
  layOutText: LayOutText;
};

/** Records the diagram once for each edit. A frame of a pan or zoom only replays it under a new transform. */
export const DiagramPicture = ({ genogram, selectedId, highlightedIds, transform, scale, layOutText }: Props) => {
  const diagram = useMemo(() => {
    const lines = createDiagramLines(genogram);
    const scene = createScene(genogram.people, lines, highlightedIds);
    const { x, y, width, height } = getDiagramBounds(genogram.people, lines);
    const bounds = { x: x - MARGIN, y: y - MARGIN, width: width + 2 * MARGIN, height: height + 2 * MARGIN };
    return { bounds, picture: createPicture((canvas) => paintScene(canvas, scene, layOutText), bounds) };
  }, [genogram, highlightedIds, layOutText]);
  const vectorPicture = diagram.picture;
  const { picture: overviewPicture, maxScale } = useOverview(diagram) ?? { picture: vectorPicture, maxScale: 0 };
  const picture = useDerivedValue(() => (scale.get() < maxScale ? overviewPicture : vectorPicture));
  const selectedPerson = genogram.people.find(({ id }) => id === selectedId);
  const selectionFrame = selectedPerson && { ...getDiagramBounds([selectedPerson]), r: RADII.control };

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
        {selectionFrame && <RoundedRect {...selectionFrame} color={applyOpacity('sea', 0.1)} />}
        {selectionFrame && <RoundedRect {...selectionFrame} color={COLORS.sea} style="stroke" strokeWidth={2} />}
      </Group>
    </Canvas>
  );
};
