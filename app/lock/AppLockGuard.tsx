import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LockScreen } from '@/components/lock/LockScreen';
import { NAVIGATION_THEME } from '@/constants/themes';
import { LockNavigatorContext, useIsHiddenByLock } from '@/hooks/useAppLock';
import { NavigationContainer } from '@react-navigation/native';

import { ScreenStack } from '../ScreenStack';

/** While the app is locked, hides `children` without unmounting them, so that unlocking returns to the same state. */
export const AppLockGuard = ({ children }: { children: ReactNode }) => {
  const isLocked = useIsHiddenByLock();
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        pointerEvents={isLocked ? 'none' : 'auto'}
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}
      >
        {children}
      </View>
      {isLocked && (
        <View className="absolute inset-0 bg-night">
          <LockNavigatorContext value={true}>
            <NavigationContainer theme={NAVIGATION_THEME}>
              <ScreenStack screens={[{ name: 'Lock', component: LockScreen }]} />
            </NavigationContainer>
          </LockNavigatorContext>
        </View>
      )}
    </>
  );
};
