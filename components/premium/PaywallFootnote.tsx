import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNavigation } from '@react-navigation/native';

import { getTermsUrl, openStoreLink } from './storeLinks';

export const PaywallFootnote = () => {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const termsUrl = getTermsUrl();
  return (
    <View className="mt-auto border-t border-line pt-3">
      <Text variant="caption" className="text-center">
        {t('alwaysFree')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button variant="text" isCompact label={t('privacy')} onPress={() => navigation.navigate('Privacy')} />
        {termsUrl ? (
          <Button variant="text" isCompact label={t('termsOfUse')} onPress={() => openStoreLink(termsUrl)} />
        ) : null}
      </View>
    </View>
  );
};
