import { useMemo, useState } from 'react';
import { showSaveError } from '@/hooks/showSaveError';
import { createMoveEdit, isEqualJson, previewEdit, snapPosition } from '@leeward/domain';

import type { GenogramEditor } from '../useGenogramEditor';

import type { PersonPosition } from './useCanvasGesture';

/** Previews a drag, so that the lines follow the person, and stores it as one edit on release. */
export const usePersonDrag = ({ genogram, applyEdit }: GenogramEditor) => {
  const [dragPosition, setDragPosition] = useState<PersonPosition>();
  const previewedGenogram = useMemo(
    () => (dragPosition ? previewEdit(genogram, createMoveEdit(dragPosition.id, dragPosition)) : genogram),
    [genogram, dragPosition]
  );

  const dragPerson = (position: PersonPosition) => {
    const snapped = { id: position.id, ...snapPosition(position) };
    setDragPosition((current) => (isEqualJson(current, snapped) ? current : snapped));
  };

  const dropPerson = async (position: PersonPosition | undefined) => {
    if (position) await applyEdit(createMoveEdit(position.id, snapPosition(position))).catch(showSaveError);
    setDragPosition(undefined);
  };

  return { previewedGenogram, dragPerson, dropPerson };
};
