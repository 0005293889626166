import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { subscribeToDate } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';
import cogIcon from '@iconify-icons/mdi/cog-outline';
import { useNavigation } from '@react-navigation/native';

const getHourStartMs = () => new Date().setMinutes(0, 0, 0);

const getDayPeriod = (hour: number) => {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
};

export const HomeHeader = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const now = new Date(useSyncExternalStore(subscribeToDate, getHourStartMs));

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
