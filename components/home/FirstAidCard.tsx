import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import lifebuoyIcon from '@iconify-icons/mdi/lifebuoy';
import { useNavigation } from '@react-navigation/native';

export const FirstAidCard = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Card tint="lamp" onPress={() => navigation.navigate('FirstAid')} className="flex-row items-center gap-3">
      <Icon icon={lifebuoyIcon} color="lamp" size={32} />
      <View className="flex-1">
        <Text variant="heading">{t('firstAid.title')}</Text>
        <Text variant="small">{t('firstAid.subtitle')}</Text>
      </View>
      <Icon icon={chevronRightIcon} color="lamp" />
    </Card>
  );
};
