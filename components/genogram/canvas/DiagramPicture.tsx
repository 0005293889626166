import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, COLORS, RADII } from '@/constants/tokens';
import { createDiagramLines, type Genogram, getDiagramBounds } from '@leeward/domain';
import { Canvas, createPicture, Group, Picture, RoundedRect } from '@shopify/react-native-skia';

import { createScene } from '../drawing/createScene';
import { paintScene } from '../drawing/paintScene';
import type { LayOutText } from '../drawing/types';

import type { ViewportControls } from './useViewport';

type Props = {
  genogram: Genogram;
  selectedId: string | undefined;
  highlightedIds: Set<string> | undefined;
  transform: ViewportControls['transform'];
  layOutText: LayOutText;
};

/** Records the diagram once for each edit. A frame of a pan or zoom only replays it under a new transform. */
export const DiagramPicture = ({ genogram, selectedId, highlightedIds, transform, layOutText }: Props) => {
  const picture = useMemo(() => {
    const lines = createDiagramLines(genogram);
    const scene = createScene(genogram.people, lines, highlightedIds);
    return createPicture((canvas) => paintScene(canvas, scene, layOutText), getDiagramBounds(genogram.people, lines));
  }, [genogram, highlightedIds, layOutText]);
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
