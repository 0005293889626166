import { clamp, useDerivedValue, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import type { Point, Rectangle, Size } from '@leeward/domain';

import { getCenteredViewport, getFittedViewport, getPanLimits, type Viewport } from './viewport';

const MAX_SCALE = 2;
const MIN_SCALE = 0.3;
const ZOOM_STEP = 1.6;

export type ViewportControls = ReturnType<typeof useViewport>;

/** Keeps the viewport in shared values, so that panning and zooming run on the UI thread without a React render. */
export const useViewport = (bounds: Rectangle, view: Size, initialViewport: Viewport) => {
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const scale = useSharedValue(initialViewport.scale);
  const transform = useDerivedValue(() => [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }]);
  const minScale = Math.min(MIN_SCALE, getFittedViewport(bounds, view).scale);

  const getViewport = (): Viewport => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const getDiagramPoint = (viewPoint: Point): Point => {
    'worklet';
    return { x: (viewPoint.x - x.get()) / scale.get(), y: (viewPoint.y - y.get()) / scale.get() };
  };

  const panViewport = (deltaX: number, deltaY: number) => {
    'worklet';
    const limits = getPanLimits(bounds, scale.get(), view);
    x.set(clamp(x.get() + deltaX, limits.x[0], limits.x[1]));
    y.set(clamp(y.get() + deltaY, limits.y[0], limits.y[1]));
  };

  const startMomentum = (velocityX: number, velocityY: number) => {
    'worklet';
    const limits = getPanLimits(bounds, scale.get(), view);
    x.set(withDecay({ velocity: velocityX, clamp: limits.x }));
    y.set(withDecay({ velocity: velocityY, clamp: limits.y }));
  };

  /** The diagram point under `focalPoint` stays there. */
  const zoomViewport = (factor: number, focalPoint: Point) => {
    'worklet';
    const anchor = getDiagramPoint(focalPoint);
    const nextScale = clamp(scale.get() * factor, minScale, MAX_SCALE);
    scale.set(nextScale);
    panViewport(focalPoint.x - anchor.x * nextScale - x.get(), focalPoint.y - anchor.y * nextScale - y.get());
  };

  const animateViewport = (target: Viewport) => {
    x.set(withTiming(target.x));
    y.set(withTiming(target.y));
    scale.set(withTiming(target.scale));
  };

  const zoomIn = (center: Point = getDiagramPoint({ x: view.width / 2, y: view.height / 2 })) =>
    animateViewport(getCenteredViewport(center, Math.min(MAX_SCALE, scale.get() * ZOOM_STEP), view));

  return {
    transform,
    scale,
    getViewport,
    getDiagramPoint,
    panViewport,
    startMomentum,
    zoomViewport,
    zoomIn,
    animateViewport
  };
};
