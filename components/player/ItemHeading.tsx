import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { ContentItem } from '@leeward/domain';

export const ItemHeading = ({ item }: { item: ContentItem }) => {
  const { t } = useTranslation(['player', 'common']);
  const locale = useLocale();
  return (
    <View className="gap-0.5">
      {/* A video's title is in the header, which leaves more of the picture visible. */}
      {item.type !== 'video' && (
        <>
          <Text variant="overline" color="sea">
            {t(`common:contentTypes.${item.type}`)}
          </Text>
          <Text role="heading" variant="title">
            {item.title}
          </Text>
        </>
      )}
      {item.type === 'sound' && <Text variant="small">{item.description}</Text>}
      {item.audioLocale && item.audioLocale !== locale && (
        <Text variant="small">{t(`audioLanguage.${item.audioLocale}`)}</Text>
      )}
    </View>
  );
};
