import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { NEED_APPEARANCE } from '@/components/first-aid/needAppearance';
import { RowCard } from '@/components/ui/RowCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { FirstAidNeed } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

export const NeedSuggestion = ({ need }: { need: FirstAidNeed }) => {
  const { t } = useTranslation(['help', 'firstAid']);
  const navigation = useNavigation();
  const { icon, color } = NEED_APPEARANCE[need];
  const title = t(`firstAid:needs.${need}`);
  const subtitle = t('needFinder.suggestion');

  useAnnouncement(`${subtitle}: ${title}`);

  const openNeed = () => {
    Keyboard.dismiss();
    navigation.navigate('FirstAidNeed', { need });
  };

  return <RowCard tint={color} icon={icon} color={color} title={title} subtitle={subtitle} onPress={openNeed} />;
};
