import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import compassIcon from '@iconify-icons/mdi/compass-outline';
import familyTreeIcon from '@iconify-icons/mdi/family-tree';
import forumIcon from '@iconify-icons/mdi/forum-outline';
import lightbulbIcon from '@iconify-icons/mdi/head-lightbulb-outline';
import schoolIcon from '@iconify-icons/mdi/school-outline';
import chestIcon from '@iconify-icons/mdi/treasure-chest';
import { useNavigation } from '@react-navigation/native';

const TILES = [
  { route: 'Beliefs', icon: lightbulbIcon, color: 'fawn' },
  { route: 'Compass', icon: compassIcon, color: 'sea' },
  { route: 'Talk', icon: forumIcon, color: 'fight' },
  { route: 'Genogram', icon: familyTreeIcon, color: 'freeze' },
  { route: 'Courses', icon: schoolIcon, color: 'sea' },
  { route: 'Chest', icon: chestIcon, color: 'lamp' }
] as const;

export const ExploreTiles = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Section title={t('explore')}>
      <View className="flex-row flex-wrap gap-3">
        {TILES.map(({ route, icon, color }) => (
          <Tile
            key={route}
            icon={icon}
            color={color}
            title={t(`tiles.${route}.title`)}
            subtitle={t(`tiles.${route}.subtitle`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Section>
  );
};
