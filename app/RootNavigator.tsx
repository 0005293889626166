import type { ComponentType } from 'react';
import { useIsSignedIn } from '@/hooks/useSession';
import type { RootStackParamList } from '@/types/navigation';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AUTH_SCREENS } from './auth/screens';
import { MAIN_SCREENS } from './main/screens';
import { PUBLIC_SCREENS } from './public/screens';
import { WELCOME_SCREENS } from './welcome/screens';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator<RootStackParamList>();
const UNFRAMED_ROUTES: (keyof RootStackParamList)[] = ['Tabs', 'Player'];

const renderScreens = (screens: { name: keyof RootStackParamList; component: ComponentType }[]) =>
  screens.map((screen) => <Stack.Screen key={screen.name} {...screen} />);

/** The one guard: without a session the private screens are not registered at all. */
export const RootNavigator = () => {
  const isSignedIn = useIsSignedIn();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        UNFRAMED_ROUTES.includes(route.name) ? children : <ScreenFrame>{children}</ScreenFrame>
      }
    >
      {renderScreens(isSignedIn ? MAIN_SCREENS : [...WELCOME_SCREENS, ...AUTH_SCREENS])}
      <Stack.Group navigationKey={isSignedIn ? 'user' : 'guest'}>{renderScreens(PUBLIC_SCREENS)}</Stack.Group>
    </Stack.Navigator>
  );
};
