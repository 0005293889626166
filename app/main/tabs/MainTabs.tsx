import { HomeTab } from '@/components/home/HomeTab';
import { usePendingInvite } from '@/hooks/usePendingInvite';
import type { TabParamList } from '@/types/navigation';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { createDeferredScreens } from '../../createDeferredComponent';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const DEFERRED_TABS = createDeferredScreens(['Library', 'Journal']);

export const MainTabs = () => {
  usePendingInvite();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeTab} />
      {DEFERRED_TABS.map((tab) => (
        <Tabs.Screen key={tab.name} {...tab} />
      ))}
    </Tabs.Navigator>
  );
};
