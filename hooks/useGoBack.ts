import { useCallback } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useIsSignedIn } from './useSession';

/** Returns a function that leaves the screen, also when a link opened it and there is no history. */
export const useGoBack = () => {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(isSignedIn ? 'Tabs' : 'Welcome'));
  }, [navigation, isSignedIn]);
};
