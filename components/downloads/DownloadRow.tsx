import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ContentCover } from '@/components/content/ContentCover';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { usePlayItem } from '@/hooks/usePlayItem';
import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import type { ContentItem } from '@leeward/domain';

import { formatMegabytes } from './formatMegabytes';

type Props = { item: ContentItem; byteCount: number; onRemove: () => void };

export const DownloadRow = ({ item, byteCount, onRemove }: Props) => {
  const { t } = useTranslation(['downloads', 'common']);
  const playItem = usePlayItem();
  return (
    <Card hasPadding={false} className="flex-row items-center pr-2">
      <Pressable
        role="button"
        onPress={() => playItem(item)}
        className="flex-1 flex-row items-center gap-3 p-2.5 active:opacity-70"
      >
        <ContentCover coverUrl={item.coverUrl} />
        <View className="flex-1">
          <Text variant="strong">{item.title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="small" color="mist">
              {t(`common:contentTypes.${item.type}`)} · {formatMegabytes(byteCount)}
            </Text>
            {item.isPremium && <Tag isCompact color="lamp" label={t('common:premium')} />}
          </View>
        </View>
      </Pressable>
      <IconButton icon={trashIcon} color="mist" label={t('removeItem', { title: item.title })} onPress={onRemove} />
    </Card>
  );
};
