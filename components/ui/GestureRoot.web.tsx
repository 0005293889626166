import type { ReactNode } from 'react';
import { View } from 'react-native';

// In a browser gestures attach to DOM elements and need no root, so the library stays out of the first script.
export const GestureRoot = ({ children }: { children: ReactNode }) => <View className="flex-1">{children}</View>;
