import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import headphonesIcon from '@iconify-icons/mdi/headphones';
import homeIcon from '@iconify-icons/mdi/home-variant';
import notebookIcon from '@iconify-icons/mdi/notebook-outline';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { createDeferredComponent } from '../../createDeferredComponent';

const MiniPlayer = createDeferredComponent('MiniPlayer');

const TABS = [
  { name: 'Home', labelKey: 'tabs.home', icon: homeIcon },
  { name: 'Library', labelKey: 'tabs.library', icon: headphonesIcon },
  { name: 'Journal', labelKey: 'tabs.journal', icon: notebookIcon }
] as const;

// The library's tab bar has a fixed height, which clips large text.
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <MiniPlayer />
      <View role="tablist" className="flex-row border-t border-sea/40">
        {TABS.map(({ name, labelKey, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'sea' : 'mist';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center py-2 active:opacity-60"
            >
              <Icon icon={icon} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};
