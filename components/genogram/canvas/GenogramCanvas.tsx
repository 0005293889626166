import { type Ref, useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getDiagramBounds, type Size } from '@leeward/domain';

import { describeGenogram } from '../descriptions';
import type { LayOutText } from '../drawing/types';
import type { GenogramEditor } from '../useGenogramEditor';

import { DiagramPicture } from './DiagramPicture';
import { useCanvasGesture } from './useCanvasGesture';
import { useFramedViewport } from './useFramedViewport';
import { usePersonDrag } from './usePersonDrag';
import { useWheelZoom } from './useWheelZoom';

export type CanvasHandle = { fitToView: () => void; zoomIn: () => void };

type Props = {
  ref: Ref<CanvasHandle>;
  editor: GenogramEditor;
  /** The part of the canvas that the controls do not cover, from its top left corner. */
  visibleSize: Size;
  highlightedIds: Set<string> | undefined;
  layOutText: LayOutText;
  onTap: (personId: string | undefined) => void;
};

export const GenogramCanvas = ({ ref, editor, visibleSize, highlightedIds, layOutText, onTap }: Props) => {
  const { t } = useTranslation('genogram');
  const { genogram, selectedPerson } = editor;
  const viewRef = useRef<View>(null);
  // Only these fields are copied to the UI thread.
  const positions = useMemo(() => genogram.people.map(({ id, x, y }) => ({ id, x, y })), [genogram]);
  const viewport = useFramedViewport(genogram, selectedPerson, getDiagramBounds(positions), visibleSize);
  const { previewedGenogram, dragPerson, dropPerson } = usePersonDrag(editor);
  const gesture = useCanvasGesture({ positions, viewport, onTap, onDrag: dragPerson, onDrop: dropPerson });
  useWheelZoom(viewRef, viewport.zoomViewport);
  useImperativeHandle(ref, () => ({ fitToView: viewport.fitToView, zoomIn: () => viewport.zoomIn(selectedPerson) }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={viewRef}
        accessible
        role="img"
        aria-label={t('canvas.label', { summary: describeGenogram(genogram) })}
        collapsable={false}
        className="absolute inset-0"
      >
        <DiagramPicture
          genogram={previewedGenogram}
          selectedId={selectedPerson?.id}
          highlightedIds={highlightedIds}
          transform={viewport.transform}
          scale={viewport.scale}
          layOutText={layOutText}
        />
      </View>
    </GestureDetector>
  );
};
