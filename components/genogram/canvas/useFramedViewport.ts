import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Genogram, type GenogramPerson, getDiagramBounds, type Rectangle, type Size } from '@leeward/domain';

import { useViewport } from './useViewport';
import { getCenteredViewport, getFittedViewport, getRevealingViewport, type Viewport } from './viewport';

const MIN_LEGIBLE_SCALE = 0.45;
const READING_SCALE = 0.7;

/** A viewport that follows the edits: it frames the family when it grows, and keeps the selected person visible. */
export const useFramedViewport = (
  { people }: Genogram,
  selectedPerson: GenogramPerson | undefined,
  bounds: Rectangle,
  view: Size
) => {
  const fittedViewport = getFittedViewport(bounds, view);
  const isLegibleWhenFitted = fittedViewport.scale >= MIN_LEGIBLE_SCALE;
  const focusPerson = selectedPerson ?? people.find(({ isSelf }) => isSelf);
  const defaultViewport =
    isLegibleWhenFitted || !focusPerson ? fittedViewport : getCenteredViewport(focusPerson, READING_SCALE, view);
  const controls = useViewport(bounds, view, defaultViewport);

  // A counter, so that the fit uses the bounds of the render that follows an edit.
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const personCount = people.length;
  const previousCounts = useRef({ fitRequestCount, personCount });

  const getTargetViewport = (): Viewport | undefined => {
    if (fitRequestCount !== previousCounts.current.fitRequestCount) return fittedViewport;
    if (personCount > previousCounts.current.personCount) return defaultViewport;
    if (personCount < previousCounts.current.personCount && isLegibleWhenFitted) return fittedViewport;
    if (!selectedPerson) return undefined;
    const current = controls.getViewport();
    const revealing = getRevealingViewport(current, getDiagramBounds([selectedPerson]), view);
    if (revealing.x === current.x && revealing.y === current.y) return undefined;
    return isLegibleWhenFitted ? fittedViewport : revealing;
  };

  const updateViewport = useEffectEvent(() => {
    const target = getTargetViewport();
    previousCounts.current = { fitRequestCount, personCount };
    if (target) controls.animateViewport(target);
  });
  useEffect(() => updateViewport(), [fitRequestCount, personCount, selectedPerson?.id, view.height]);

  return { ...controls, fitToView: () => setFitRequestCount((count) => count + 1) };
};
