import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

import type { ViewportControls } from './useViewport';

const WHEEL_ZOOM_RATE = 0.002;
const TRACKPAD_PINCH_ZOOM_RATE = 0.01;

export const useWheelZoom = (viewRef: RefObject<View | null>, zoomViewport: ViewportControls['zoomViewport']): void => {
  useEffect(() => {
    // In react-native-web, the ref of a View is its DOM element.
    const element = viewRef.current as unknown as HTMLElement;
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      // Browsers report a trackpad's pinch as a wheel event with ctrlKey set and a small deltaY.
      const rate = event.ctrlKey ? TRACKPAD_PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
      zoomViewport(Math.exp(-event.deltaY * rate), { x: event.clientX - left, y: event.clientY - top });
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [viewRef, zoomViewport]);
};
