import type { ComponentType } from 'react';
import type { RootStackParamList } from '@/types/navigation';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PUBLIC_SCREENS } from './public/screens';
import { ScreenFrame } from './ScreenFrame';

type StackScreen = { name: keyof RootStackParamList; component: ComponentType };

const Stack = createNativeStackNavigator<RootStackParamList>();
const UNFRAMED_ROUTES: (keyof RootStackParamList)[] = ['Tabs', 'Player'];

const renderScreen = (screen: StackScreen) => <Stack.Screen key={screen.name} {...screen} />;

/** A stack of `screens` and the public screens. It opens on the first of `screens`. */
export const ScreenStack = ({ screens }: { screens: StackScreen[] }) => (
  <Stack.Navigator
    // On iOS 26 the default back swipe starts anywhere, also on a slider.
    screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    screenLayout={({ route, children }) =>
      UNFRAMED_ROUTES.includes(route.name) ? children : <ScreenFrame>{children}</ScreenFrame>
    }
  >
    {screens.map(renderScreen)}
    {/* The key closes open public screens when a session starts or ends. */}
    <Stack.Group navigationKey={screens[0]?.name}>{PUBLIC_SCREENS.map(renderScreen)}</Stack.Group>
  </Stack.Navigator>
);
