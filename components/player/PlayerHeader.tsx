import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFavourite } from '@/hooks/useFavourite';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { useIsSignedIn } from '@/hooks/useSession';
import heartIcon from '@iconify-icons/mdi/heart';
import heartOutlineIcon from '@iconify-icons/mdi/heart-outline';
import type { ContentItem } from '@leeward/domain';

const FavouriteButton = ({ itemId }: { itemId: string }) => {
  const { t } = useTranslation('player');
  const { isFavourite, toggleFavourite } = useFavourite(itemId);
  const { itemsById } = usePracticeItems();
  // The Chest lists catalogue items, and a lesson's video is not one.
  if (!itemsById.has(itemId)) return null;
  return (
    <IconButton
      icon={isFavourite ? heartIcon : heartOutlineIcon}
      color={isFavourite ? 'fight' : 'ink'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={toggleFavourite}
    />
  );
};

export const PlayerHeader = ({ item }: { item: ContentItem }) => {
  const isSignedIn = useIsSignedIn();
  return (
    <View className="flex-row items-center gap-1 px-2 py-2">
      <BackButton />
      <View className="flex-1">
        {item.type === 'video' && (
          <Text role="heading" variant="header" numberOfLines={2}>
            {item.title}
          </Text>
        )}
      </View>
      {isSignedIn && <FavouriteButton itemId={item.id} />}
      {isSignedIn && <DownloadButton item={item} />}
    </View>
  );
};
