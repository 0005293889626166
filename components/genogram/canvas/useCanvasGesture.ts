import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { COLUMN_WIDTH, findNearestTarget, type Point, SYMBOL_RADIUS } from '@leeward/domain';

import type { ViewportControls } from './useViewport';

export type PersonPosition = Point & { id: string };

type Options = {
  positions: PersonPosition[];
  viewport: ViewportControls;
  onTap: (personId: string | undefined) => void;
  onDrag: (position: PersonPosition) => void;
  /** `position` is undefined if the system cancelled the drag. */
  onDrop: (position: PersonPosition | undefined) => void;
};

// A tap may hit the name too. A drag must start on the symbol, so that a pan rarely moves somebody.
const TAP_RADIUS = COLUMN_WIDTH / 2;
const DRAG_RADIUS = SYMBOL_RADIUS + 8;
const TAP_SLOP = 8;

export const useCanvasGesture = ({ positions, viewport, onTap, onDrag, onDrop }: Options) => {
  const { getViewport, getDiagramPoint, panViewport, startMomentum, zoomViewport } = viewport;
  /** The dragged person's id, and the offset from the finger to their center. */
  const dragOffset = useSharedValue<PersonPosition | undefined>(undefined);
  const focalPoint = useSharedValue<Point>({ x: 0, y: 0 });

  const getDragPosition = (viewPoint: Point): PersonPosition | undefined => {
    'worklet';
    const offset = dragOffset.get();
    const point = getDiagramPoint(viewPoint);
    return offset && { id: offset.id, x: point.x + offset.x, y: point.y + offset.y };
  };

  const tap = Gesture.Tap()
    .withTestId('genogram-tap')
    .maxDistance(TAP_SLOP)
    .onEnd((event) => {
      const radius = Math.max(TAP_RADIUS, MIN_TOUCH_SIZE / 2 / getViewport().scale);
      scheduleOnRN(onTap, findNearestTarget(positions, getDiagramPoint(event), radius)?.id);
    });

  const pan = Gesture.Pan()
    .withTestId('genogram-pan')
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin((event) => {
      // Stops the momentum of the previous pan.
      panViewport(0, 0);
      const point = getDiagramPoint(event);
      const target = findNearestTarget(positions, point, DRAG_RADIUS);
      dragOffset.set(target && { id: target.id, x: target.x - point.x, y: target.y - point.y });
    })
    .onChange((event) => {
      const position = getDragPosition(event);
      if (position) scheduleOnRN(onDrag, position);
      else panViewport(event.changeX, event.changeY);
    })
    .onEnd((event, isCompleted) => {
      const position = getDragPosition(event);
      if (position) scheduleOnRN(onDrop, isCompleted ? position : undefined);
      else startMomentum(event.velocityX, event.velocityY);
    });

  const pinch = Gesture.Pinch()
    .withTestId('genogram-pinch')
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches < 2 || !dragOffset.get()) return;
      dragOffset.set(undefined);
      scheduleOnRN(onDrop, undefined);
    })
    // The event's own focalX and focalY are relative to the view on phones, but to the page in a browser.
    .onTouchesMove(({ allTouches }) => {
      const [first, second] = allTouches;
      if (first && second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => zoomViewport(scaleChange, focalPoint.get()));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
};
