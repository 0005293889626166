import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { useAppLockStore } from '@/stores/appLockStore';

/** Hides a Modal's content in the app switcher. The native blur of iOS covers only the root view. */
export const AppSwitcherCover = () => {
  const isLockEnabled = useAppLockStore((lock) => lock.isEnabled);
  const [appState, setAppState] = useState('active');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  if (!isLockEnabled || appState === 'active') return null;
  return <View testID="app-switcher-cover" className="absolute inset-0 bg-night" />;
};
