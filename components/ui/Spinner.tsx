import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/tokens';

export const Spinner = () => {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('loading')} size="large" color={COLORS.sea} />
    </View>
  );
};
