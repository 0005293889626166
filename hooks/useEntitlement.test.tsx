import { useSessionStore } from '@/stores/sessionStore';
import { TEST_USER } from '@/test/support/testServices';
import { renderHook } from '@testing-library/react-native';

import { LockNavigatorContext } from './useAppLock';
import { useIsPremium } from './useEntitlement';

test('a subscriber is premium on the lock screen too, which has no Paywall to open', () => {
  useSessionStore.setState({ user: { ...TEST_USER, isPremium: true, premiumExpiresAt: '2999-01-01T00:00:00.000Z' } });
  const wrapper = ({ children }) => <LockNavigatorContext value={true}>{children}</LockNavigatorContext>;
  expect(renderHook(useIsPremium, { wrapper }).result.current).toBe(true);
});
