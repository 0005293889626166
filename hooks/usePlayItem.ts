import { use } from 'react';
import { useDownloadStore } from '@/stores/downloadStore';
import { useNetworkStore } from '@/stores/networkStore';
import { usePlayRequestStore } from '@/stores/playback/playbackStore';
import type { ContentItem, FirstAidNeed } from '@leeward/domain';
import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';

import { useIsPremium } from './useEntitlement';

/** Offline, a download in another language or from an older recording is better than none. */
const getPlayableVersion = (item: ContentItem): ContentItem => {
  const download = useDownloadStore.getState().downloads[item.id];
  const isSubstitute = download && download.item.mediaKey !== item.mediaKey && !useNetworkStore.getState().isOnline;
  return isSubstitute ? download.item : item;
};

/** Returns a function that plays an item and opens the Player. A locked item opens the Paywall and plays after a purchase. */
export const usePlayItem = () => {
  const navigation = useNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const isPremium = useIsPremium();

  return (item: ContentItem, firstAidNeed: FirstAidNeed | null = null) => {
    if (item.isPremium && !isPremium) {
      usePlayRequestStore.setState({ lockedRequest: { item, routeKey: navigationContainer?.getCurrentRoute()?.key } });
      navigation.navigate('Paywall');
      return;
    }
    usePlayRequestStore.setState({ request: { item: getPlayableVersion(item), firstAidNeed } });
    navigation.navigate('Player', { itemId: item.id });
  };
};
