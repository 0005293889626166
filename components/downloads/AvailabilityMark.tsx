import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { useIsItemStored, useNeedsConnection } from '@/hooks/useDownloads';
import storedIcon from '@iconify-icons/mdi/arrow-down-circle';
import type { ContentItem } from '@leeward/domain';

export const AvailabilityMark = ({ item }: { item: ContentItem }) => {
  const { t } = useTranslation(['downloads', 'common']);
  const isItemStored = useIsItemStored();
  const needsConnection = useNeedsConnection(item);

  if (needsConnection) return <Tag isCompact color="mist" label={t('common:needsConnection')} />;
  if (!isItemStored(item)) return null;
  return (
    <View role="img" aria-label={t('availableOffline')}>
      <Icon icon={storedIcon} color="mist" size={15} />
    </View>
  );
};
