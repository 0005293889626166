import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import cogIcon from '@iconify-icons/mdi/cog-outline';
import { useNavigation } from '@react-navigation/native';

const getDayPeriod = (hour: number) => {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
};

export const HomeHeader = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setNow(new Date()));
    return () => subscription.remove();
  }, []);

  return (
    <View className="-mr-2.5 mt-3 flex-row items-center">
      <View className="flex-1">
        <Text variant="small">{formatDate(now, 'weekdayAndDay')}</Text>
        <Text role="heading" variant="title">
          {t(`greeting.${getDayPeriod(now.getHours())}`)}
        </Text>
      </View>
      <IconButton icon={cogIcon} color="mist" label={t('settings')} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
};
