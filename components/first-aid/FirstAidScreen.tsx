import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeedFinder } from '@/components/help/NeedFinder';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { Tile } from '@/components/ui/Tile';
import { useContentItems } from '@/hooks/useContent';
import { FIRST_AID_NEEDS } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { NEED_APPEARANCE } from './needAppearance';
import { TalkToSomeoneCard } from './TalkToSomeoneCard';

export const FirstAidScreen = () => {
  const { t } = useTranslation('firstAid');
  const navigation = useNavigation();
  // Prefetches the items, so that the next screen opens with its whole list.
  useContentItems();

  return (
    <Screen title={t('title')}>
      <PageHeading title={t('question')} />
      <View className="flex-row flex-wrap gap-3">
        {FIRST_AID_NEEDS.map((need) => (
          <Tile
            key={need}
            {...NEED_APPEARANCE[need]}
            title={t(`needs.${need}`)}
            onPress={() => navigation.navigate('FirstAidNeed', { need })}
          />
        ))}
      </View>
      <TalkToSomeoneCard />
      <NeedFinder />
    </Screen>
  );
};
