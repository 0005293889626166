import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import supportIcon from '@iconify-icons/mdi/hand-heart-outline';
import { mentionsCrisis } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { useDebouncedMatch } from './useDebouncedMatch';

/** Links to Help while `text` mentions suicide or self-harm. A match is never stored, logged or sent. */
export const CrisisBanner = ({ text }: { text: string }) => {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const isVisible = useDebouncedMatch(text, mentionsCrisis);
  useAnnouncement(isVisible ? `${t('banner.title')}. ${t('banner.message')}` : undefined);

  if (!isVisible) return null;

  const openHelp = () => {
    Keyboard.dismiss();
    navigation.navigate('Help');
  };

  return (
    <View role="alert" className="pb-2">
      <Pressable
        role="button"
        accessibilityHint={t('banner.hint')}
        onPress={openHelp}
        className="flex-row items-center gap-3 rounded-control border border-lamp/50 bg-lamp/10 py-2 pl-3.5 pr-2 active:opacity-70"
      >
        <Icon icon={supportIcon} color="lamp" />
        <View className="flex-1">
          <Text variant="smallStrong" color="lamp">
            {t('banner.title')}
          </Text>
          <Text variant="small" color="ink">
            {t('banner.message')}
          </Text>
        </View>
        <Icon icon={chevronRightIcon} color="lamp" />
      </Pressable>
    </View>
  );
};
