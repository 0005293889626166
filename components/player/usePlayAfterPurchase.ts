import { use, useEffect, useEffectEvent } from 'react';
import { useIsPremium } from '@/hooks/useEntitlement';
import { usePlayItem } from '@/hooks/usePlayItem';
import { usePlayRequestStore } from '@/stores/playback/playbackStore';
import { NavigationContainerRefContext } from '@react-navigation/native';

/** Plays the item that opened the Paywall if the user returns from it with a subscription. */
export const usePlayAfterPurchase = (): void => {
  const navigationContainer = use(NavigationContainerRefContext);
  const isPremium = useIsPremium();
  const playItem = usePlayItem();

  const handleNavigation = useEffectEvent(() => {
    const { lockedRequest } = usePlayRequestStore.getState();
    if (!lockedRequest || lockedRequest.routeKey !== navigationContainer?.getCurrentRoute()?.key) return;
    usePlayRequestStore.setState({ lockedRequest: null });
    if (isPremium) playItem(lockedRequest.item);
  });

  useEffect(() => navigationContainer?.addListener('state', () => handleNavigation()), [navigationContainer]);
};
