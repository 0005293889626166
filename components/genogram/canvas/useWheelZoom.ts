import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { ViewportControls } from './useViewport';

/** Phones have no wheel events: a trackpad's pinch arrives as a pinch gesture. */
export const useWheelZoom = (_viewRef: RefObject<View | null>, _zoomBy: ViewportControls['zoomViewport']): void => {};
