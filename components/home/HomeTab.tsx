import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TodayCard } from '@/components/chest/TodayCard';
import { LastEntrySection } from '@/components/journal/LastEntrySection';
import { ScreenScrollView } from '@/components/ui/Screen';

import { ExploreTiles } from './ExploreTiles';
import { FirstAidCard } from './FirstAidCard';
import { HomeHeader } from './HomeHeader';
import { MyTechniques } from './MyTechniques';

export const HomeTab = () => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <ScreenScrollView>
        <HomeHeader />
        <TodayCard />
        <FirstAidCard />
        <MyTechniques />
        <LastEntrySection />
        <ExploreTiles />
      </ScreenScrollView>
    </View>
  );
};
